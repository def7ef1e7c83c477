from datetime import datetime

from sqlalchemy import CheckConstraint, func
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from pinrow.accounts.models import UserRecord, UserReference
from pinrow.database import Base
from pinrow.projects.enums import Role
from pinrow.projects.models import ProjectReference


class MembershipRecord(Base):
    __tablename__ = "memberships"

    project_id: Mapped[ProjectReference] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    role: Mapped[Role]
    joined_at: Mapped[datetime] = mapped_column(server_default=func.now())

    user: Mapped[UserRecord] = relationship(lazy="raise")


class InviteRecord(Base):
    __tablename__ = "share_invites"
    __table_args__ = (CheckConstraint("role <> 'owner'", name="role"),)

    code: Mapped[str] = mapped_column(primary_key=True)
    project_id: Mapped[ProjectReference] = mapped_column(index=True)
    role: Mapped[Role]
    expires_at: Mapped[datetime] = mapped_column()
    revoked: Mapped[bool] = mapped_column(default=False)

    is_open: Mapped[bool] = column_property(~revoked & (expires_at > func.now()))
