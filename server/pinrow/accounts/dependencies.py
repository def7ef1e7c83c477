from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pinrow.accounts.sessions import authenticate_token
from pinrow.context import Context, DatabaseSession, open_transaction
from pinrow.errors import UnauthenticatedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: Credentials) -> str:
    if credentials is None:
        raise UnauthenticatedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_user_id(token: BearerToken, session: DatabaseSession) -> UUID:
    return authenticate_token(session, token)


CurrentUserId = Annotated[UUID, Depends(get_user_id)]


async def get_detached_user_id(token: BearerToken, context: Context) -> UUID:
    async with open_transaction(context) as session:
        return await run_in_threadpool(authenticate_token, session, token)


# For a route that waits on another service, and must not hold a database connection meanwhile.
DetachedUserId = Annotated[UUID, Depends(get_detached_user_id)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
