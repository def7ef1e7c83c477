from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session, joinedload

from pinrow.errors import ApiError, ErrorCode
from pinrow.projects.access import ProjectAccess
from pinrow.projects.enums import Role
from pinrow.projects.models import ProjectRecord
from pinrow.projects.revisions import advance_revision
from pinrow.sharing.models import InviteRecord, MembershipRecord
from pinrow.sharing.schemas import InviteRole, Member

MEMBERS_QUERY = select(MembershipRecord).options(joinedload(MembershipRecord.user))
INVITE_REVOCATION = update(InviteRecord).values(revoked=True)


def list_members(session: Session, project: ProjectRecord) -> list[Member]:
    query = MEMBERS_QUERY.filter_by(project_id=project.id).order_by(MembershipRecord.joined_at)
    return [serialize_member(membership) for membership in session.scalars(query)]


def change_role(
    session: Session, project: ProjectRecord, user_id: UUID, role: InviteRole
) -> Member:
    membership = get_collaborator(session, project, user_id)
    if membership.role == Role.EDITOR and role == InviteRole.VIEWER:
        # The member could otherwise leave, and regain the role with the code that they hold.
        session.execute(INVITE_REVOCATION.filter_by(project_id=project.id, role=Role.EDITOR))
    membership.role = Role(role)
    advance_revision(session, project)
    return serialize_member(membership)


def remove_member(session: Session, access: ProjectAccess, user_id: UUID) -> None:
    """A collaborator may remove only themselves."""
    project = access.project
    if user_id != access.user_id:
        access.require_role(Role.OWNER)
        # The removed member may still hold a code.
        session.execute(INVITE_REVOCATION.filter_by(project_id=project.id))
    session.delete(get_collaborator(session, project, user_id))
    advance_revision(session, project)


def get_collaborator(session: Session, project: ProjectRecord, user_id: UUID) -> MembershipRecord:
    membership = session.scalar(MEMBERS_QUERY.filter_by(project_id=project.id, user_id=user_id))
    if membership is None:
        raise ApiError(ErrorCode.MEMBER_NOT_FOUND, f"User {user_id} is not a member")
    if membership.role == Role.OWNER:
        raise ApiError(ErrorCode.FORBIDDEN, "The owner's membership cannot be changed")
    return membership


def serialize_member(membership: MembershipRecord) -> Member:
    return Member(
        user_id=membership.user_id,
        display_name=membership.user.display_name,
        role=membership.role,
        joined_at=membership.joined_at,
    )
