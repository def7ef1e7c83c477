import pytest

from dev.databases import SERVER_DIRECTORY
from pinrow.accounts.models import SessionRecord
from pinrow.cli import main
from pinrow.sharing.models import InviteRecord
from pinrow.snapshots.models import SnapshotRecord
from tests.factories import build_snapshot


@pytest.fixture(autouse=True)
def set_database_url(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)


@pytest.fixture
def stored_snapshot(owner, project_path):
    owner.create_invite(project_path)
    owner.post(f"{project_path}/snapshot", build_snapshot()).raise_for_status()


@pytest.mark.parametrize(
    ("options", "expected_end"),
    [([], None), (["--until", "2099-01-31"], "2099-01-31T23:59:59.999Z")],
)
def test_grant_premium_sets_period(user, options, expected_end):
    main(["grant-premium", user.email.upper(), *options])

    account = user.get("/me").json()
    assert (account["premium"], account["premiumUntil"]) == (True, expected_end)


def test_grant_premium_fails_for_unknown_email():
    with pytest.raises(SystemExit, match="No account has the email"):
        main(["grant-premium", "unknown@example.com"])


def test_create_database_keeps_existing_database(user):
    main(["create-database"])

    assert user.get("/me").status_code == 200


def test_committed_openapi_document_is_current(capsys):
    main(["export-openapi"])

    assert capsys.readouterr().out == (SERVER_DIRECTORY / "openapi.json").read_text()


def test_purge_keeps_unexpired_data(stored_snapshot, dump_database):
    expected = dump_database()

    main(["purge-expired"])

    assert dump_database() == expected


def test_purge_deletes_expired_sessions(user, expire_rows, count_rows):
    expire_rows(SessionRecord.expires_at)

    main(["purge-expired"])

    assert count_rows(SessionRecord) == 0


def test_purge_deletes_snapshot_after_last_invite_expires(stored_snapshot, expire_rows, count_rows):
    expire_rows(InviteRecord.expires_at)

    main(["purge-expired"])

    assert count_rows(SnapshotRecord) == 0
