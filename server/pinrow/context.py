"""What a request needs from the process: settings, collaborators and a database transaction."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from anyio import Semaphore
from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from httpx2 import AsyncClient
from sqlalchemy.orm import Session, sessionmaker

from pinrow.billing.receipts import ReceiptVerifier
from pinrow.mail import Mailer
from pinrow.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    mailer: Mailer
    verify_receipt: ReceiptVerifier
    http_client: AsyncClient
    session_factory: sessionmaker[Session]
    transaction_semaphore: Semaphore


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


@asynccontextmanager
async def open_transaction(context: AppContext) -> AsyncIterator[Session]:
    # Requests queue on the semaphore, not on the connection pool. Waiting on the pool occupies a
    # worker thread, and under load leaves none for the requests that hold the connections.
    async with (
        context.transaction_semaphore,
        contextmanager_in_threadpool(context.session_factory.begin()) as session,
    ):
        yield session


async def get_session(context: Context) -> AsyncIterator[Session]:
    async with open_transaction(context) as session:
        yield session


# The function scope commits before the response is sent. By default a failed commit returns 200.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
