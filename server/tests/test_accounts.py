from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, update

from pinrow.accounts.models import SessionRecord
from tests.api_user import PASSWORD, get_error, send_concurrently

SIGN_UP_BODY = {"email": "New@Example.com", "password": PASSWORD, "displayName": " New user "}


def test_sign_up_starts_session(client):
    session = client.post("/auth/users", json=SIGN_UP_BODY).json()

    response = client.get("/me", headers={"Authorization": f"Bearer {session['token']}"})

    assert response.json() == session["user"]


def test_sign_up_normalises_email_and_name(client):
    user = client.post("/auth/users", json=SIGN_UP_BODY).json()["user"]

    assert (user["email"], user["displayName"]) == ("new@example.com", "New user")


def test_sign_up_with_taken_email_returns_409(client, user):
    response = client.post("/auth/users", json=SIGN_UP_BODY | {"email": user.email.upper()})

    assert get_error(response) == (409, "email_taken")


def test_concurrent_sign_ups_create_one_account(client):
    statuses = send_concurrently(lambda: client.post("/auth/users", json=SIGN_UP_BODY), 3)

    assert statuses == [201, 409, 409]


@pytest.mark.parametrize(
    "change",
    [
        {"email": "no-domain"},
        {"email": "a\x00@example.com"},
        {"email": "\ud83d@example.com"},
        {"password": "x" * 7},
        {"password": "x" * 129},
        {"password": "password\ud83d"},
        {"displayName": "  "},
        {"displayName": "x" * 81},
        {"displayName": "a\x00"},
    ],
)
def test_sign_up_with_invalid_field_returns_422(user, change):
    assert get_error(user.post("/auth/users", SIGN_UP_BODY | change)) == (422, "validation_failed")


def test_validation_error_omits_the_password(client):
    response = client.post("/auth/users", json=SIGN_UP_BODY | {"password": "hunter2"})

    assert "hunter2" not in response.text


def test_password_and_token_are_stored_hashed(client, dump_database):
    token = client.post("/auth/users", json=SIGN_UP_BODY).json()["token"]

    assert token not in dump_database()
    assert PASSWORD not in dump_database()


def test_sign_in_ignores_case_and_spaces_in_email(client, user):
    body = {"email": f" {user.email.upper()} ", "password": PASSWORD}

    assert client.post("/auth/session", json=body).json()["user"]["id"] == user.id


@pytest.mark.parametrize("change", [{"password": "wrong"}, {"email": "unknown@example.com"}])
def test_sign_in_with_wrong_credentials_returns_401(client, user, change):
    body = {"email": user.email, "password": PASSWORD} | change

    assert get_error(client.post("/auth/session", json=body)) == (401, "invalid_credentials")


def test_sign_out_revokes_token(user):
    user.delete("/auth/session")

    assert get_error(user.get("/me")) == (401, "unauthenticated")


def test_sign_out_keeps_other_sessions(client, user):
    body = {"email": user.email, "password": PASSWORD}
    other_token = client.post("/auth/session", json=body).json()["token"]

    user.delete("/auth/session")

    assert client.get("/me", headers={"Authorization": f"Bearer {other_token}"}).status_code == 200


def test_expired_session_returns_401(user, expire_rows):
    expire_rows(SessionRecord.expires_at)

    assert get_error(user.get("/me")) == (401, "unauthenticated")


def test_request_extends_session(user, session):
    now = datetime.now(UTC)
    session.execute(update(SessionRecord).values(expires_at=now + timedelta(hours=1)))

    user.get("/me")

    assert session.scalar(select(SessionRecord.expires_at)) >= now + timedelta(days=90)


def test_update_changes_display_name(user):
    user.request("PATCH", "/me", {"displayName": "Renamed"})

    assert user.get("/me").json()["displayName"] == "Renamed"


def test_account_deletion_removes_all_data(owner, project_path, dump_database):
    owner.create_invite(project_path)
    owner.post("/me/purchases", {"receipt": "fake-receipt:monthly:1"})

    owner.delete("/me")

    assert dump_database() == "[]"


def test_account_deletion_leaves_joined_projects(owner, viewer, project_path):
    viewer.delete("/me")

    assert owner.get(project_path).json()["memberCount"] == 1
