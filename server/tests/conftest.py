import socket
from datetime import UTC, datetime, timedelta
from threading import Thread
from uuid import uuid4

import pytest
import uvicorn
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database
from dev.fakes import FakeMailer, verify_fake_receipt
from dev.processes import LOOPBACK_HOST
from pinrow.accounts.models import AttemptCounterRecord, UserRecord
from pinrow.accounts.sessions import create_token
from pinrow.accounts.users import password_hasher
from pinrow.app import create_app
from pinrow.database import Base, create_database_engine
from pinrow.settings import Settings
from tests.api_user import PASSWORD, ApiUser
from tests.fake_notion import FakeNotion

PASSWORD_HASH = password_hasher.hash(PASSWORD)


@pytest.fixture(scope="session")
def notion():
    with FakeNotion() as server:
        Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


@pytest.fixture(scope="session")
def settings(notion):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            public_url="https://pinrow.example",
            app_oauth_return_url="pinrow://oauth",
            notion_client_id="client-id",
            notion_client_secret=SecretStr("client-secret"),
            notion_api_url=notion.api_url,
            max_attempts_per_address=5,
            max_attempts_per_email=3,
        )


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_database_engine(settings.database_url)
    yield engine.execution_options(isolation_level="AUTOCOMMIT")
    engine.dispose()


@pytest.fixture(scope="session")
def mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def client(settings, mailer):
    app = create_app(settings, mailer, verify_fake_receipt)
    with TestClient(app, follow_redirects=False) as client:
        yield client


@pytest.fixture(scope="module")
def api_url(settings, mailer):
    """Serve the app over HTTP. Requests wait in the socket's backlog until Uvicorn has started."""
    attempt_limits = {"max_attempts_per_address": 1000, "max_attempts_per_email": 1000}
    app = create_app(settings.model_copy(update=attempt_limits), mailer, verify_fake_receipt)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, ws="none"))
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture(autouse=True)
def reset_state(session, mailer, notion):
    session.execute(delete(UserRecord))
    session.execute(delete(AttemptCounterRecord))
    mailer.last_mail_by_recipient.clear()
    notion.reset_state()


@pytest.fixture
def create_user(client, session):
    """Insert a user directly, since signing up spends most of its time on the password hash."""

    def insert_user(display_name="User", premium=False):
        email = f"{uuid4()}@example.com"
        user = UserRecord(
            auth_subject=email,
            password_hash=PASSWORD_HASH,
            display_name=display_name,
            premium=premium,
        )
        session.add(user)
        session.flush()
        token = create_token(session, user.id)
        session.flush()
        return ApiUser(client, str(user.id), email, token)

    return insert_user


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def owner(create_user):
    return create_user("Owner", premium=True)


@pytest.fixture
def project_path(owner):
    return owner.create_project()


@pytest.fixture
def create_member(create_user, owner, project_path):
    def join_project(role):
        member = create_user(role.title())
        member.post(f"{owner.create_invite(project_path, role)}/join").raise_for_status()
        return member

    return join_project


@pytest.fixture
def editor(create_member):
    return create_member("editor")


@pytest.fixture
def viewer(create_member):
    return create_member("viewer")


@pytest.fixture
def expire_rows(session):
    """Move every non-null value of a timestamp column into the past."""

    def update_column(column):
        past_time = datetime.now(UTC) - timedelta(seconds=1)
        session.execute(
            update(column.class_).where(column.is_not(None)).values({column: past_time})
        )

    return update_column


@pytest.fixture
def count_rows(session):
    return lambda record_class: session.scalar(select(func.count()).select_from(record_class))


@pytest.fixture
def dump_database(session):
    def read_tables():
        tables = Base.metadata.sorted_tables
        return str([tuple(row) for table in tables for row in session.execute(select(table))])

    return read_tables
