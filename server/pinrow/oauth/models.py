from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pinrow.accounts.models import UserReference
from pinrow.database import Base


class NotionAuthorizationRecord(Base):
    """A Notion sign-in in progress. The callback sets `code` and `ticket_hash`."""

    __tablename__ = "notion_authorizations"

    state_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    code_challenge: Mapped[str]
    code: Mapped[str | None]
    ticket_hash: Mapped[bytes | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
