import pytest
from sqlalchemy import event, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tests.api_user import get_error, send_concurrently
from tests.factories import build_configuration


@pytest.fixture
def failing_commit():
    def raise_error(session):
        raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(Session, "before_commit", raise_error)
    yield
    event.remove(Session, "before_commit", raise_error)


def test_unknown_path_is_not_reported_as_removed_project(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_returns_405(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content", [b"{", b"\xff", b"[" * 100_000], ids=["truncated", "not UTF-8", "deeply nested"]
)
def test_malformed_json_returns_422(client, content):
    response = client.post(
        "/auth/session", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "validation_failed")


def test_failed_commit_is_not_acknowledged(owner, failing_commit):
    assert get_error(owner.put_new_project(build_configuration())) == (503, "service_unavailable")


def test_closed_connections_are_replaced(client, session):
    client.get("/health")

    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user"
            " AND pid <> pg_backend_pid()"
        )
    )

    assert client.get("/health").status_code == 200


def test_more_requests_than_worker_threads_all_complete(user):
    assert set(send_concurrently(lambda: user.get("/me"), 100)) == {200}
