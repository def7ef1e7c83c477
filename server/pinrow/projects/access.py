"""Membership checks. Each locks the project's row until the transaction ends.

The lock orders concurrent writes, and keeps a read that spans several tables from seeing half of
a save.
"""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import select
from sqlalchemy.orm import Session

from pinrow.accounts.dependencies import CurrentUserId
from pinrow.context import DatabaseSession
from pinrow.errors import ApiError, ErrorCode
from pinrow.projects.enums import Role
from pinrow.projects.models import ProjectRecord
from pinrow.projects.revisions import IS_REVISION_STALE, advance_revision
from pinrow.sharing.models import MembershipRecord


@dataclass(frozen=True)
class ProjectAccess:
    project: ProjectRecord
    user_id: UUID
    role: Role

    def require_role(self, *roles: Role) -> None:
        if self.role not in roles:
            message = f"Requires role {' or '.join(roles)}; the caller's role is {self.role}"
            raise ApiError(ErrorCode.FORBIDDEN, message)


def lock_projects(
    session: Session, user_id: UUID, project_id: UUID | None = None
) -> list[ProjectAccess]:
    """Lock the user's projects, or only `project_id`. Return them in the order of joining."""
    is_member = MembershipRecord.user_id == user_id
    # Locking in id order prevents deadlocks between users who share several projects.
    lock_query = (
        select(ProjectRecord.id)
        .join(MembershipRecord)
        .where(is_member)
        .order_by(ProjectRecord.id)
        .with_for_update(of=ProjectRecord)
    )
    if project_id is not None:
        lock_query = lock_query.where(ProjectRecord.id == project_id)
    locked_ids = session.scalars(lock_query).all()

    # Only a second statement sees the role changes that were committed during the wait.
    rows = session.execute(
        select(ProjectRecord, MembershipRecord.role, IS_REVISION_STALE)
        .join(MembershipRecord)
        .where(is_member, ProjectRecord.id.in_(locked_ids))
        .order_by(MembershipRecord.joined_at)
    ).all()
    for project, _, is_stale in rows:
        if is_stale:
            advance_revision(session, project)
    return [ProjectAccess(project, user_id, role) for project, role, _ in rows]


def lock_project(session: Session, user_id: UUID, project_id: UUID) -> ProjectAccess:
    accesses = lock_projects(session, user_id, project_id)
    if not accesses:
        raise ApiError(ErrorCode.PROJECT_NOT_FOUND, f"The caller has no project {project_id}")
    return accesses[0]


ProjectId = Annotated[UUID, Path(alias="id")]


def get_member_access(
    project_id: ProjectId, user_id: CurrentUserId, session: DatabaseSession
) -> ProjectAccess:
    return lock_project(session, user_id, project_id)


MemberAccess = Annotated[ProjectAccess, Depends(get_member_access)]


async def get_editor_access(access: MemberAccess) -> ProjectAccess:
    access.require_role(Role.OWNER, Role.EDITOR)
    return access


async def get_owner_access(access: MemberAccess) -> ProjectAccess:
    access.require_role(Role.OWNER)
    return access


EditorAccess = Annotated[ProjectAccess, Depends(get_editor_access)]
OwnerAccess = Annotated[ProjectAccess, Depends(get_owner_access)]
