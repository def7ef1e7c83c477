import re

import pytest

from pinrow.accounts.models import PasswordResetRecord
from tests.api_user import PASSWORD, get_error

NEW_PASSWORD = "another password"


@pytest.fixture
def code(user, mailer):
    user.post("/auth/password-resets", {"email": user.email})
    [code] = re.findall(r"\d{6}", mailer.last_mail_by_recipient[user.email].body)
    return code


def confirm_reset(user, code):
    body = {"email": user.email, "code": code, "password": NEW_PASSWORD}
    return user.client.post("/auth/password-resets/confirmation", json=body)


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_reset_replaces_password(client, user, code, password, expected_status):
    confirm_reset(user, code)

    response = client.post("/auth/session", json={"email": user.email, "password": password})

    assert response.status_code == expected_status


def test_reset_starts_session(client, user, code):
    token = confirm_reset(user, code).json()["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_reset_revokes_earlier_sessions(user, code):
    confirm_reset(user, code)

    assert user.get("/me").status_code == 401


def test_wrong_code_is_refused(user, code):
    assert get_error(confirm_reset(user, f"{code}0")) == (400, "invalid_reset_code")


def test_code_is_single_use(user, code):
    confirm_reset(user, code)

    assert get_error(confirm_reset(user, code)) == (400, "invalid_reset_code")


def test_expired_code_is_refused(user, code, expire_rows):
    expire_rows(PasswordResetRecord.expires_at)

    assert get_error(confirm_reset(user, code)) == (400, "invalid_reset_code")


def test_code_of_another_account_is_refused(owner, code):
    assert get_error(confirm_reset(owner, code)) == (400, "invalid_reset_code")


def test_unknown_email_gets_204_and_no_mail(client, mailer):
    response = client.post("/auth/password-resets", json={"email": "unknown@example.com"})

    assert (response.status_code, mailer.last_mail_by_recipient) == (204, {})


def test_mail_follows_accept_language(client, user, mailer):
    headers = {"Accept-Language": "fr-CA,en;q=0.8"}

    client.post("/auth/password-resets", json={"email": user.email}, headers=headers)

    assert "mot de passe" in mailer.last_mail_by_recipient[user.email].subject
