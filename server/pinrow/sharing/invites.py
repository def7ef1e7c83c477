import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pinrow.accounts.models import UserRecord
from pinrow.billing.plans import get_plan_limits
from pinrow.billing.schemas import PremiumFeature
from pinrow.errors import ApiError, ErrorCode, PremiumRequiredError
from pinrow.projects.access import ProjectAccess, lock_project
from pinrow.projects.enums import Role
from pinrow.projects.models import ProjectRecord, WidgetRecord
from pinrow.projects.revisions import advance_revision
from pinrow.sharing.models import InviteRecord, MembershipRecord
from pinrow.sharing.schemas import Invite, InvitePreview, InviteRole

INVITE_LIFETIME = timedelta(days=7)
# 16 bytes are 22 characters in URL-safe Base64.
CODE_BYTE_COUNT = 16
MAX_OPEN_INVITE_COUNT = 50
MAX_MEMBER_COUNT = 100


def create_invite(session: Session, project: ProjectRecord, role: InviteRole) -> Invite:
    if not get_plan_limits(project.is_owner_premium).can_share:
        raise PremiumRequiredError(PremiumFeature.SHARING)
    if len(list_open_invites(session, project)) >= MAX_OPEN_INVITE_COUNT:
        raise ApiError(
            ErrorCode.LIMIT_EXCEEDED, f"Project has {MAX_OPEN_INVITE_COUNT} open invites"
        )
    invite = InviteRecord(
        code=secrets.token_urlsafe(CODE_BYTE_COUNT),
        project_id=project.id,
        role=Role(role),
        expires_at=datetime.now(UTC) + INVITE_LIFETIME,
    )
    session.add(invite)
    advance_revision(session, project)
    return Invite.model_validate(invite, from_attributes=True)


def list_open_invites(session: Session, project: ProjectRecord) -> list[Invite]:
    invites = session.scalars(
        select(InviteRecord)
        .where(InviteRecord.project_id == project.id, InviteRecord.is_open)
        .order_by(InviteRecord.expires_at.desc())
    )
    return [Invite.model_validate(invite, from_attributes=True) for invite in invites]


def preview_invite(session: Session, user_id: UUID, code: str) -> InvitePreview:
    project, invite = lock_invite(session, code)
    check_invite_open(invite)
    widget_count_query = select(func.count()).where(WidgetRecord.project_id == project.id)
    return InvitePreview(
        project_id=project.id,
        project_name=project.name,
        owner_name=session.get_one(UserRecord, project.owner_id).display_name,
        provider=project.provider,
        widget_count=session.scalars(widget_count_query).one(),
        role=InviteRole(invite.role),
        is_member=is_member(session, project, user_id),
    )


def join_project(session: Session, user_id: UUID, code: str) -> ProjectAccess:
    """A member keeps their role, so an old invite cannot undo the owner's change to it."""
    project, invite = lock_invite(session, code)
    check_invite_open(invite)
    if not is_member(session, project, user_id):
        if project.member_count >= MAX_MEMBER_COUNT:
            raise ApiError(ErrorCode.LIMIT_EXCEEDED, f"Project has {MAX_MEMBER_COUNT} members")
        session.add(MembershipRecord(project_id=project.id, user_id=user_id, role=invite.role))
        advance_revision(session, project)
    return lock_project(session, user_id, project.id)


def revoke_invite(session: Session, user_id: UUID, code: str) -> None:
    project, invite = lock_invite(session, code)
    lock_project(session, user_id, project.id).require_role(Role.OWNER)
    if not invite.revoked:
        invite.revoked = True
        advance_revision(session, project)


def lock_invite(session: Session, code: str) -> tuple[ProjectRecord, InviteRecord]:
    """Lock the project before reading the invite, so that a join sees a concurrent revocation."""
    project = session.scalar(
        select(ProjectRecord)
        .join(InviteRecord)
        .where(InviteRecord.code == code)
        .with_for_update(of=ProjectRecord)
    )
    if project is None:
        raise ApiError(ErrorCode.INVITE_NOT_FOUND, "No invite has this code")
    return project, session.get_one(InviteRecord, code)


def check_invite_open(invite: InviteRecord) -> None:
    if invite.revoked:
        raise ApiError(ErrorCode.INVITE_REVOKED, "Invite was revoked")
    if not invite.is_open:
        raise ApiError(ErrorCode.INVITE_EXPIRED, f"Invite expired at {invite.expires_at}")


def is_member(session: Session, project: ProjectRecord, user_id: UUID) -> bool:
    return session.get(MembershipRecord, (project.id, user_id)) is not None
