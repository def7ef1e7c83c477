"""Temporary databases for tests and benchmarks."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config

from pinrow.database import create_database, create_maintenance_engine, parse_database_url
from pinrow.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def create_migrated_database(database_url: str) -> None:
    create_database(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on DATABASE_URL's server, then drop it."""
    name = f"pinrow_temporary_{secrets.token_hex(6)}"
    url = parse_database_url(Settings().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    try:
        create_migrated_database(database_url)
        yield database_url
    finally:
        with create_maintenance_engine(database_url).connect() as connection:
            # WITH (FORCE) fails for a role that may not terminate a running autovacuum worker.
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name}")
