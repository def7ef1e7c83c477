from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, column_property, mapped_column

from pinrow.database import Base

UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class UserRecord(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_subject: Mapped[str] = mapped_column(unique=True, doc="The normalised email address")
    password_hash: Mapped[str]
    display_name: Mapped[str]
    premium: Mapped[bool] = mapped_column(default=False)
    premium_until: Mapped[datetime | None] = mapped_column()

    has_active_premium: Mapped[bool] = column_property(
        premium & (premium_until.is_(None) | (premium_until > func.now()))
    )


class SessionRecord(Base):
    __tablename__ = "sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class PasswordResetRecord(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime]


class AttemptCounterRecord(Base):
    __tablename__ = "attempt_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
