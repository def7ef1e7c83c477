from typing import Annotated

from pydantic import Field, StringConstraints

from pinrow.schemas import ApiModel, constrain_text

OAuthValue = Annotated[str, constrain_text(max_length=4096)]


class NotionAuthorizationRequest(ApiModel):
    code_challenge: Annotated[
        str,
        StringConstraints(pattern="^[A-Za-z0-9_-]{43}$"),
        Field(description="The PKCE S256 challenge"),
    ]


class NotionAuthorization(ApiModel):
    authorization_url: str
    state: str


class NotionTokenRequest(ApiModel):
    ticket: OAuthValue
    code_verifier: Annotated[str, StringConstraints(pattern="^[A-Za-z0-9._~-]{43,128}$")]


class NotionRefreshRequest(ApiModel):
    refresh_token: OAuthValue


class NotionRevokeRequest(ApiModel):
    access_token: OAuthValue


class NotionTokens(ApiModel):
    access_token: str
    refresh_token: str | None
    workspace_name: str | None
    email: str | None
