from enum import StrEnum
from uuid import UUID

from pinrow.projects.enums import Provider, Role
from pinrow.schemas import ApiModel, Timestamp


class InviteRole(StrEnum):
    EDITOR = "editor"
    VIEWER = "viewer"


class InviteRequest(ApiModel):
    role: InviteRole


class Invite(ApiModel):
    code: str
    project_id: UUID
    role: InviteRole
    expires_at: Timestamp


class InvitePreview(ApiModel):
    project_id: UUID
    project_name: str
    owner_name: str
    provider: Provider
    widget_count: int
    role: InviteRole
    is_member: bool


class MemberUpdate(ApiModel):
    role: InviteRole


class Member(ApiModel):
    user_id: UUID
    display_name: str
    role: Role
    joined_at: Timestamp
