from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pinrow.database import Base
from pinrow.projects.models import ProjectReference


class SnapshotRecord(Base):
    __tablename__ = "snapshots"

    project_id: Mapped[ProjectReference] = mapped_column(primary_key=True)
    # Serialised JSON, served without parsing. JSONB would refuse NUL and reorder the cells.
    content: Mapped[str]
    uploaded_at: Mapped[datetime]
