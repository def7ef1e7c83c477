"""Calls to Notion that need the client secret. Tokens are relayed, never stored or logged."""

from typing import Annotated, TypeVar
from urllib.parse import urlencode

import httpx2
from pydantic import AliasChoices, AliasPath, BaseModel, Field, ValidationError

from pinrow.context import AppContext
from pinrow.errors import ApiError, ErrorCode
from pinrow.oauth.schemas import NotionTokens
from pinrow.settings import Settings

CALLBACK_PATH = "/oauth/notion/callback"
VERSION_HEADER = {"Notion-Version": "2026-12-01"}

Body = TypeVar("Body", bound=BaseModel)


class TokenBody(BaseModel):
    access_token: str
    refresh_token: str | None = None
    workspace_name: str | None = None
    email: Annotated[
        str | None, Field(validation_alias=AliasPath("owner", "user", "person", "email"))
    ] = None


class ErrorBody(BaseModel):
    # Notion's guide names this field `error`, and its OpenAPI schema `code`.
    error: str = Field(validation_alias=AliasChoices("error", "code"))


def build_authorization_url(settings: Settings, state: str) -> str:
    client_id, _ = get_client_credentials(settings)
    query = {
        "client_id": client_id,
        "redirect_uri": build_redirect_uri(settings),
        "response_type": "code",
        "owner": "user",
        "state": state,
    }
    return f"{settings.notion_api_url}/oauth/authorize?{urlencode(query)}"


async def exchange_code(context: AppContext, code: str) -> NotionTokens:
    redirect_uri = build_redirect_uri(context.settings)
    grant = {"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri}
    return await request_tokens(context, grant)


async def refresh_tokens(context: AppContext, refresh_token: str) -> NotionTokens:
    grant = {"grant_type": "refresh_token", "refresh_token": refresh_token}
    return await request_tokens(context, grant)


async def revoke_token(context: AppContext, access_token: str) -> None:
    await post_json(context, "/oauth/revoke", {"token": access_token})


async def request_tokens(context: AppContext, grant: dict[str, str]) -> NotionTokens:
    response = await post_json(context, "/oauth/token", grant)
    return NotionTokens(**parse_body(response, TokenBody).model_dump())


async def post_json(context: AppContext, path: str, body: dict[str, str]) -> httpx2.Response:
    url = context.settings.notion_api_url + path
    credentials = get_client_credentials(context.settings)
    try:
        response = await context.http_client.post(
            url, json=body, auth=credentials, headers=VERSION_HEADER
        )
    except httpx2.HTTPError as error:
        message = f"Request to Notion failed with {type(error).__name__}"
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, message) from None
    if response.is_success:
        return response
    # Any other failure, a wrong client secret included, says nothing about the user's grant.
    if parse_body(response, ErrorBody).error == "invalid_grant":
        raise ApiError(ErrorCode.PROVIDER_GRANT_REFUSED, "Notion returned invalid_grant")
    raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, f"Notion returned status {response.status_code}")


def parse_body(response: httpx2.Response, body_class: type[Body]) -> Body:
    try:
        return body_class.model_validate_json(response.content)
    except ValidationError:
        message = f"Notion returned an unexpected body with status {response.status_code}"
        # The cause quotes the body, which may hold a token.
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, message) from None


def get_client_credentials(settings: Settings) -> tuple[str, str]:
    if settings.notion_client_id is None or settings.notion_client_secret is None:
        message = "NOTION_CLIENT_ID and NOTION_CLIENT_SECRET must be set"
        raise ApiError(ErrorCode.PROVIDER_NOT_CONFIGURED, message)
    return settings.notion_client_id, settings.notion_client_secret.get_secret_value()


def build_redirect_uri(settings: Settings) -> str:
    return settings.public_url.rstrip("/") + CALLBACK_PATH
