import enum
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import (
    URL,
    DateTime,
    Engine,
    Enum,
    MetaData,
    NullPool,
    Text,
    create_engine,
    make_url,
    text,
)
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(enum.StrEnum, values_callable=list_enum_values),
    }


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        # A request counts rate-limited attempts on a second connection.
        max_overflow=pool_size,
        # Replaces the connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        # Keeps users' data and codes out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_maintenance_engine(database_url: str) -> Engine:
    """Connect to the `postgres` database of the same server, to create or drop a database."""
    url = parse_database_url(database_url).set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)


def create_database(database_url: str) -> bool:
    """Create the database that `database_url` names. Return False if it already exists."""
    name = parse_database_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must name a database")
    with create_maintenance_engine(database_url).connect() as connection:
        if connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            return False
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(
            f"CREATE DATABASE {quoted_name} ENCODING UTF8 TEMPLATE template0"
        )
    return True
