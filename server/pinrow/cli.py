"""The `pinrow` command for operators."""

import argparse
import json
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, date, datetime, time

from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from pinrow.accounts.users import lock_user_by_email
from pinrow.app import create_api
from pinrow.billing.purchases import grant_premium
from pinrow.database import create_database, create_database_engine
from pinrow.maintenance import purge_expired_data
from pinrow.settings import Settings


@contextmanager
def open_session() -> Iterator[Session]:
    engine = create_database_engine(Settings().database_url)
    try:
        with Session(engine) as session, session.begin():
            yield session
    finally:
        engine.dispose()


def run_create_database(arguments: argparse.Namespace) -> None:
    is_created = create_database(Settings().database_url)
    print("Database created" if is_created else "Database already exists")


def run_grant_premium(arguments: argparse.Namespace) -> None:
    premium_until = datetime.combine(arguments.until, time.max, UTC) if arguments.until else None
    with open_session() as session:
        user = lock_user_by_email(session, arguments.email.lower())
        if user is None:
            sys.exit(f"No account has the email {arguments.email}")
        grant_premium(session, user, premium_until)
    print(f"Granted premium to {arguments.email}; last day: {arguments.until or 'none'}")


def run_purge_expired(arguments: argparse.Namespace) -> None:
    with open_session() as session:
        purge_expired_data(session)


def run_export_openapi(arguments: argparse.Namespace) -> None:
    print(json.dumps(create_api().openapi(), indent=2))


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="pinrow")
    commands = parser.add_subparsers(required=True)

    command = commands.add_parser(
        "create-database", help="create DATABASE_URL's database if missing"
    )
    command.set_defaults(run=run_create_database)

    command = commands.add_parser("grant-premium", help="set an account's premium period")
    command.add_argument("email")
    command.add_argument(
        "--until",
        type=date.fromisoformat,
        metavar="YYYY-MM-DD",
        help="last day in UTC (default: no end)",
    )
    command.set_defaults(run=run_grant_premium)

    command = commands.add_parser("purge-expired", help="delete expired data")
    command.set_defaults(run=run_purge_expired)

    command = commands.add_parser("export-openapi", help="print the OpenAPI document")
    command.set_defaults(run=run_export_openapi)
    return parser


def main(argv: list[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    try:
        arguments.run(arguments)
    except OperationalError as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {error.orig}")
