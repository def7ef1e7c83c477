from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from pinrow.database import Base
from pinrow.projects.models import ProjectReference


class ImageRecord(Base):
    __tablename__ = "images"

    project_id: Mapped[ProjectReference] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    content: Mapped[bytes]
    expires_at: Mapped[datetime | None] = mapped_column(doc="Null while a view uses the image")
