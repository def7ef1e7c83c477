import re
from datetime import UTC, datetime, timedelta

import pytest

from pinrow.sharing import invites
from pinrow.sharing.models import InviteRecord
from tests.api_user import get_error, send_concurrently

INVITE_REQUESTS = [("GET", ""), ("POST", "/join")]


@pytest.fixture
def invite_path(owner, project_path):
    return owner.create_invite(project_path)


def test_invite_code_has_22_characters(invite_path):
    assert re.fullmatch(r"/invites/[\w-]{22}", invite_path)


def test_invite_lasts_seven_days(owner, project_path):
    invite = owner.post(f"{project_path}/invites", {"role": "viewer"}).json()

    duration = datetime.fromisoformat(invite["expiresAt"]) - datetime.now(UTC)
    assert round(duration / timedelta(days=1)) == 7


def test_invite_cannot_grant_ownership(owner, project_path):
    assert owner.post(f"{project_path}/invites", {"role": "owner"}).status_code == 422


def test_invite_list_omits_expired_and_revoked(owner, project_path, invite_path, expire_rows):
    expire_rows(InviteRecord.expires_at)
    owner.delete(owner.create_invite(project_path))
    open_invite = owner.post(f"{project_path}/invites", {"role": "editor"}).json()

    assert owner.get(f"{project_path}/invites").json() == [open_invite]


def test_open_invite_count_is_limited(owner, project_path, invite_path, monkeypatch):
    monkeypatch.setattr(invites, "MAX_OPEN_INVITE_COUNT", 1)

    response = owner.post(f"{project_path}/invites", {"role": "viewer"})

    assert get_error(response) == (422, "limit_exceeded")


def test_member_count_is_limited(user, viewer, invite_path, monkeypatch):
    monkeypatch.setattr(invites, "MAX_MEMBER_COUNT", 2)

    assert get_error(user.post(f"{invite_path}/join")) == (422, "limit_exceeded")


def test_preview_describes_project(user, project_path, invite_path):
    assert user.get(invite_path).json() == {
        "projectId": project_path.removeprefix("/projects/"),
        "projectName": "Home",
        "ownerName": "Owner",
        "provider": "gsheets",
        "widgetCount": 1,
        "role": "viewer",
        "isMember": False,
    }


def test_preview_reports_membership(viewer, invite_path):
    assert viewer.get(invite_path).json()["isMember"] is True


@pytest.mark.parametrize("role", ["viewer", "editor"])
def test_join_adds_project_with_invite_role(owner, user, project_path, role):
    project = user.post(f"{owner.create_invite(project_path, role)}/join").json()

    assert project["role"] == role
    assert user.get("/projects").json() == [project]


@pytest.mark.parametrize("invite_role", ["viewer", "editor"])
@pytest.mark.parametrize("member_role", ["viewer", "editor", "owner"])
def test_join_by_member_changes_nothing(request, owner, project_path, member_role, invite_role):
    member = request.getfixturevalue(member_role)
    invite_path = owner.create_invite(project_path, invite_role)
    expected = member.get(project_path).json()

    assert member.post(f"{invite_path}/join").json() == expected


def test_concurrent_joins_add_one_member(user, project_path, invite_path):
    statuses = send_concurrently(lambda: user.post(f"{invite_path}/join"), 5)

    assert statuses == [200] * 5
    assert user.get(project_path).json()["memberCount"] == 2


@pytest.mark.parametrize(("method", "suffix"), INVITE_REQUESTS)
def test_expired_invite_returns_410(user, invite_path, expire_rows, method, suffix):
    expire_rows(InviteRecord.expires_at)

    assert get_error(user.request(method, invite_path + suffix)) == (410, "invite_expired")


@pytest.mark.parametrize(("method", "suffix"), INVITE_REQUESTS)
def test_revoked_invite_returns_410(owner, user, invite_path, method, suffix):
    owner.delete(invite_path)

    assert get_error(user.request(method, invite_path + suffix)) == (410, "invite_revoked")


@pytest.mark.parametrize(("method", "suffix"), INVITE_REQUESTS)
def test_unknown_invite_returns_404(user, method, suffix):
    assert get_error(user.request(method, f"/invites/unknown{suffix}")) == (404, "invite_not_found")


def test_members_are_listed_in_join_order(editor, viewer, project_path):
    members = viewer.get(f"{project_path}/members").json()

    assert [member["displayName"] for member in members] == ["Owner", "Editor", "Viewer"]


def test_removed_member_loses_access(owner, viewer, project_path):
    owner.delete(f"{project_path}/members/{viewer.id}")

    assert get_error(viewer.get(project_path)) == (404, "project_not_found")


def test_removal_revokes_open_invites(owner, viewer, project_path, invite_path):
    owner.delete(f"{project_path}/members/{viewer.id}")

    assert get_error(viewer.post(f"{invite_path}/join")) == (410, "invite_revoked")


def test_demoted_editor_cannot_rejoin_as_editor(owner, editor, project_path):
    editor_invite_path = owner.create_invite(project_path, "editor")
    owner.request("PATCH", f"{project_path}/members/{editor.id}", {"role": "viewer"})
    editor.delete(f"{project_path}/members/{editor.id}")

    assert get_error(editor.post(f"{editor_invite_path}/join")) == (410, "invite_revoked")


def test_demotion_keeps_viewer_invites_open(owner, editor, user, project_path, invite_path):
    owner.request("PATCH", f"{project_path}/members/{editor.id}", {"role": "viewer"})

    assert user.get(invite_path).status_code == 200


def test_member_can_leave(viewer, project_path):
    viewer.delete(f"{project_path}/members/{viewer.id}")

    assert viewer.get("/projects").json() == []


def test_leaving_keeps_invites_open(user, viewer, project_path, invite_path):
    viewer.delete(f"{project_path}/members/{viewer.id}")

    assert user.get(invite_path).status_code == 200


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_owner_membership_is_immutable(owner, project_path, method):
    response = owner.request(method, f"{project_path}/members/{owner.id}", {"role": "viewer"})

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_unknown_member_returns_404(owner, user, project_path, method):
    response = owner.request(method, f"{project_path}/members/{user.id}", {"role": "viewer"})

    assert get_error(response) == (404, "member_not_found")
