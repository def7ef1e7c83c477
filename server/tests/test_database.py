import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_alembic_config, create_temporary_database
from pinrow.database import Base, create_database_engine, parse_database_url


def test_migrations_match_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrations_apply_again_after_downgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        engine = create_database_engine(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        assert inspect(engine).has_table("projects")
        engine.dispose()


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_accepts_encoded_password(scheme):
    url = parse_database_url(f"{scheme}://user:p%40ss%25%2F@localhost/pinrow")

    assert (url.drivername, url.password) == ("postgresql+psycopg", "p@ss%/")
