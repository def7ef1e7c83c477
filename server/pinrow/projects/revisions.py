"""A revision identifies everything in a project response, so a 304 hides no change.

Sharing and the owner's plan also change without a request, when an invite or a subscription
expires. A project therefore stores the values of its current revision, and the next read advances
the revision if the live values differ.
"""

from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import Session

from pinrow.accounts.models import UserRecord
from pinrow.projects.models import ProjectRecord
from pinrow.sharing.models import InviteRecord, MembershipRecord
from pinrow.snapshots.service import delete_snapshot

HAS_OPEN_INVITE = exists().where(InviteRecord.project_id == ProjectRecord.id, InviteRecord.is_open)
IS_SHARED = (ProjectRecord.member_count > 1) | HAS_OPEN_INVITE
IS_OWNER_PREMIUM = (
    select(UserRecord.has_active_premium)
    .where(UserRecord.id == ProjectRecord.owner_id)
    .scalar_subquery()
)
IS_REVISION_STALE = (ProjectRecord.is_shared != IS_SHARED) | (
    ProjectRecord.is_owner_premium != IS_OWNER_PREMIUM
)

# Built once: every widget reload runs it.
CURRENT_REVISION_QUERY = (
    select(ProjectRecord.revision)
    .join(MembershipRecord)
    .where(
        ProjectRecord.id == bindparam("project_id"),
        MembershipRecord.user_id == bindparam("user_id"),
        ~IS_REVISION_STALE,
    )
)


def find_current_revision(session: Session, user_id: UUID, project_id: UUID) -> int | None:
    """Read without a lock. Return None for a stale revision, or a user who is not a member."""
    return session.scalar(CURRENT_REVISION_QUERY, {"project_id": project_id, "user_id": user_id})


def advance_revision(session: Session, project: ProjectRecord) -> None:
    """Publish a change to `project`, its members or its invites. The caller holds its lock."""
    member_count_query = select(func.count()).where(MembershipRecord.project_id == project.id)
    project.member_count = session.scalars(member_count_query).one()
    state_query = select(IS_SHARED, IS_OWNER_PREMIUM).where(ProjectRecord.id == project.id)
    project.is_shared, project.is_owner_premium = session.execute(state_query).one()
    project.revision += 1
    if not project.is_shared:
        delete_snapshot(session, project)


def format_etag(revision: int) -> str:
    return f'"{revision}"'


def matches_etag(header: str, revision: int) -> bool:
    # A proxy that compresses a response marks its ETag as weak.
    return header.removeprefix("W/").strip('"') == str(revision)
