import pytest

from pinrow.accounts.models import UserRecord
from pinrow.sharing.models import InviteRecord


def cache_project(user, project_path):
    """Read the project, and return a function that repeats the read with its ETag."""
    headers = {"If-None-Match": user.get(project_path).headers["ETag"]}
    return lambda: user.get(project_path, headers)


@pytest.mark.parametrize("etag", ['"1"', 'W/"1"'])
def test_current_revision_returns_304(owner, project_path, etag):
    assert owner.get(project_path, {"If-None-Match": etag}).status_code == 304


def test_non_member_with_current_revision_gets_404(user, project_path):
    assert user.get(project_path, {"If-None-Match": '"1"'}).status_code == 404


def test_revalidation_shows_edit(owner, viewer, project_path):
    revalidate_project = cache_project(viewer, project_path)

    owner.update_project(project_path, name="Work")

    assert revalidate_project().json()["name"] == "Work"


def test_revalidation_shows_role_change(owner, viewer, project_path):
    revalidate_project = cache_project(viewer, project_path)

    owner.request("PATCH", f"{project_path}/members/{viewer.id}", {"role": "editor"})

    assert revalidate_project().json()["role"] == "editor"


def test_revalidation_shows_new_invite(owner, project_path):
    revalidate_project = cache_project(owner, project_path)

    owner.create_invite(project_path)

    assert revalidate_project().json()["isShared"] is True


def test_revalidation_shows_new_member(owner, user, project_path):
    invite_path = owner.create_invite(project_path)
    revalidate_project = cache_project(owner, project_path)

    user.post(f"{invite_path}/join")

    assert revalidate_project().json()["memberCount"] == 2


def test_revalidation_shows_invite_expiry(owner, project_path, expire_rows):
    owner.create_invite(project_path)
    revalidate_project = cache_project(owner, project_path)

    expire_rows(InviteRecord.expires_at)

    assert revalidate_project().json()["isShared"] is False


def test_revalidation_shows_purchase(user):
    revalidate_project = cache_project(user, user.create_project())

    user.post("/me/purchases", {"receipt": "fake-receipt:monthly:1"})

    assert revalidate_project().json()["limits"]["canShare"] is True


def test_revalidation_shows_premium_expiry(user, expire_rows):
    user.post("/me/purchases", {"receipt": "fake-receipt:monthly:1"})
    revalidate_project = cache_project(user, user.create_project())

    expire_rows(UserRecord.premium_until)

    assert revalidate_project().json()["limits"]["canShare"] is False


def test_expiry_advances_revision_once(owner, project_path, expire_rows):
    owner.create_invite(project_path)
    expire_rows(InviteRecord.expires_at)

    revalidate_project = cache_project(owner, project_path)

    assert revalidate_project().status_code == 304


def test_project_response_forbids_http_caching(owner, project_path):
    assert owner.get(project_path).headers["Cache-Control"] == "no-store"
