import pytest

from pinrow.accounts.models import AttemptCounterRecord
from tests.api_user import PASSWORD, get_error, send_concurrently

RESET_PATH = "/auth/password-resets"
CONFIRMATION_PATH = "/auth/password-resets/confirmation"
BODY = {"email": "user@example.com", "password": PASSWORD, "displayName": "User", "code": "0"}


@pytest.fixture
def exhaust_attempts(client, settings):
    def send_attempts(path):
        for _ in range(settings.max_attempts_per_email):
            client.post(path, json=BODY)

    return send_attempts


@pytest.mark.parametrize("path", ["/auth/users", "/auth/session", RESET_PATH, CONFIRMATION_PATH])
def test_attempts_are_limited_per_email(client, exhaust_attempts, path):
    exhaust_attempts(path)

    response = client.post(path, json=BODY)

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_attempts_are_limited_per_address(client, settings):
    max_count = settings.max_attempts_per_address
    emails = [f"user{index}@example.com" for index in range(max_count + 1)]

    statuses = [client.post(RESET_PATH, json={"email": email}).status_code for email in emails]

    assert statuses == [204] * max_count + [429]


def test_limit_resets_after_its_window(client, exhaust_attempts, expire_rows):
    exhaust_attempts(RESET_PATH)

    expire_rows(AttemptCounterRecord.expires_at)

    assert client.post(RESET_PATH, json=BODY).status_code == 204


def test_limit_holds_under_concurrent_attempts(client, settings):
    statuses = send_concurrently(lambda: client.post(CONFIRMATION_PATH, json=BODY), 12)

    assert statuses.count(400) == settings.max_attempts_per_email
