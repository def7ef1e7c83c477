from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from pinrow.accounts.dependencies import CurrentUserId
from pinrow.context import DatabaseSession
from pinrow.projects.access import MemberAccess, OwnerAccess
from pinrow.projects.schemas import Project
from pinrow.projects.service import load_project
from pinrow.sharing import invites, members
from pinrow.sharing.schemas import Invite, InvitePreview, InviteRequest, Member, MemberUpdate

router = APIRouter(tags=["sharing"])

InviteCode = Annotated[str, Path(pattern="^[A-Za-z0-9_-]{1,64}$")]
MemberId = Annotated[UUID, Path(alias="userId")]


@router.post("/projects/{id}/invites", status_code=201)
def create_invite(body: InviteRequest, access: OwnerAccess, session: DatabaseSession) -> Invite:
    return invites.create_invite(session, access.project, body.role)


@router.get("/projects/{id}/invites")
def list_invites(access: OwnerAccess, session: DatabaseSession) -> list[Invite]:
    """The invites that are neither expired nor revoked, newest first."""
    return invites.list_open_invites(session, access.project)


@router.get("/invites/{code}")
def preview_invite(
    code: InviteCode, user_id: CurrentUserId, session: DatabaseSession
) -> InvitePreview:
    return invites.preview_invite(session, user_id, code)


@router.delete("/invites/{code}", status_code=204)
def revoke_invite(code: InviteCode, user_id: CurrentUserId, session: DatabaseSession) -> None:
    invites.revoke_invite(session, user_id, code)


@router.post("/invites/{code}/join")
def join_project(code: InviteCode, user_id: CurrentUserId, session: DatabaseSession) -> Project:
    return load_project(session, invites.join_project(session, user_id, code))


@router.get("/projects/{id}/members")
def list_members(access: MemberAccess, session: DatabaseSession) -> list[Member]:
    """The owner, then the collaborators in the order of joining."""
    return members.list_members(session, access.project)


@router.patch("/projects/{id}/members/{userId}")
def update_member(
    member_id: MemberId, body: MemberUpdate, access: OwnerAccess, session: DatabaseSession
) -> Member:
    return members.change_role(session, access.project, member_id, body.role)


@router.delete("/projects/{id}/members/{userId}", status_code=204)
def remove_member(member_id: MemberId, access: MemberAccess, session: DatabaseSession) -> None:
    """Leave the project or, as its owner, remove a member and revoke the open invites."""
    members.remove_member(session, access, member_id)
