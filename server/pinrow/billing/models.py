from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pinrow.accounts.models import UserReference
from pinrow.database import Base


class PurchaseRecord(Base):
    __tablename__ = "purchases"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    expires_at: Mapped[datetime | None]
