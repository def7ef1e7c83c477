import base64
import html
import logging
import re
from urllib.parse import parse_qsl, urlsplit

import pytest

from pinrow.oauth.models import NotionAuthorizationRecord
from tests.api_user import get_error

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
REDIRECT_URI = "https://pinrow.example/oauth/notion/callback"
BASIC_AUTHORIZATION = f"Basic {base64.b64encode(b'client-id:client-secret').decode()}"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_authorization(user):
    return user.post("/oauth/notion/authorizations", {"codeChallenge": CODE_CHALLENGE})


def get_return_query(client, **query):
    return parse_query(client.get("/oauth/notion/callback", params=query).headers["Location"])


def exchange_ticket(user, ticket, code_verifier=CODE_VERIFIER):
    return user.post("/oauth/notion/token", {"ticket": ticket, "codeVerifier": code_verifier})


@pytest.fixture
def state(user):
    return start_authorization(user).json()["state"]


@pytest.fixture
def ticket(client, state):
    return get_return_query(client, state=state, code="notion-code")["ticket"]


def test_airtable_page_passes_query_only_to_the_app(client):
    query = {"code": '"><script>&# +', "state": "1", "redirect_uri": "https://other.example"}

    page = client.get("/oauth/airtable/callback", params=query).text

    [link] = re.findall(r'href="(.*?)"', page)
    assert link.startswith("pinrow://oauth?")
    assert parse_query(html.unescape(link)) == query
    assert "<script" not in page


def test_authorization_url_has_notion_parameters(user, notion):
    authorization = start_authorization(user).json()

    assert authorization["authorizationUrl"].startswith(f"{notion.api_url}/oauth/authorize?")
    assert parse_query(authorization["authorizationUrl"]) == {
        "client_id": "client-id",
        "redirect_uri": REDIRECT_URI,
        "response_type": "code",
        "owner": "user",
        "state": authorization["state"],
    }


def test_authorization_requires_client_id(user, settings, monkeypatch):
    monkeypatch.setattr(settings, "notion_client_id", None)

    assert get_error(start_authorization(user)) == (503, "provider_not_configured")


def test_callback_returns_ticket_instead_of_code(client, state):
    response = client.get("/oauth/notion/callback", params={"state": state, "code": "notion-code"})

    assert re.fullmatch(
        rf"pinrow://oauth\?ticket=[\w-]{{43}}&state={state}", response.headers["Location"]
    )


def test_callback_passes_denial_to_the_app(client, state):
    query = {"state": state, "error": "access_denied"}

    assert get_return_query(client, **query) == query


def test_callback_refuses_unknown_state(client):
    assert get_return_query(client, state="unknown", code="code")["error"] == "invalid_state"


def test_state_is_single_use(client, state, ticket):
    assert get_return_query(client, state=state, code="other-code")["error"] == "invalid_state"


def test_exchange_relays_tokens(user, ticket):
    assert exchange_ticket(user, ticket).json() == {
        "accessToken": "notion-access-token",
        "refreshToken": "notion-refresh-token",
        "workspaceName": "Home",
        "email": "owner@example.com",
    }


def test_exchange_sends_code_with_client_credentials(user, ticket, notion):
    exchange_ticket(user, ticket)

    body = {"grant_type": "authorization_code", "code": "notion-code", "redirect_uri": REDIRECT_URI}
    assert notion.requests == [("/v1/oauth/token", BASIC_AUTHORIZATION, body)]


def test_exchange_accepts_response_without_optional_fields(user, ticket, notion):
    notion.body = {"access_token": "token", "refresh_token": None, "owner": {"workspace": True}}

    assert exchange_ticket(user, ticket).json()["email"] is None


def test_exchange_refuses_wrong_verifier(user, ticket):
    assert get_error(exchange_ticket(user, ticket, "x" * 43)) == (400, "invalid_ticket")


def test_exchange_refuses_another_user(owner, ticket):
    assert get_error(exchange_ticket(owner, ticket)) == (400, "invalid_ticket")


def test_exchange_refuses_expired_ticket(user, ticket, expire_rows):
    expire_rows(NotionAuthorizationRecord.expires_at)

    assert get_error(exchange_ticket(user, ticket)) == (400, "invalid_ticket")


def test_ticket_is_single_use(user, ticket):
    exchange_ticket(user, ticket)

    assert get_error(exchange_ticket(user, ticket)) == (400, "invalid_ticket")


def test_tokens_are_neither_stored_nor_logged(user, ticket, caplog, dump_database):
    caplog.set_level(logging.DEBUG)

    tokens = exchange_ticket(user, ticket).json()
    user.post("/oauth/notion/refresh", tokens).raise_for_status()
    user.post("/oauth/notion/revoke", tokens).raise_for_status()

    recorded_text = dump_database() + caplog.text
    assert tokens["accessToken"] not in recorded_text
    assert tokens["refreshToken"] not in recorded_text


def test_refresh_sends_refresh_grant(user, notion):
    user.post("/oauth/notion/refresh", {"refreshToken": "old"})

    body = {"grant_type": "refresh_token", "refresh_token": "old"}
    assert notion.requests == [("/v1/oauth/token", BASIC_AUTHORIZATION, body)]


def test_revoke_sends_access_token(user, notion):
    user.post("/oauth/notion/revoke", {"accessToken": "old"})

    assert notion.requests == [("/v1/oauth/revoke", BASIC_AUTHORIZATION, {"token": "old"})]


@pytest.mark.parametrize(
    ("status", "body", "expected"),
    [
        (400, {"error": "invalid_grant"}, (400, "provider_grant_refused")),
        (400, {"object": "error", "code": "invalid_grant"}, (400, "provider_grant_refused")),
        (401, {"error": "invalid_client"}, (502, "provider_unavailable")),
        (429, {"code": "rate_limited"}, (502, "provider_unavailable")),
        (502, "Bad gateway", (502, "provider_unavailable")),
        (200, {}, (502, "provider_unavailable")),
        (None, None, (502, "provider_unavailable")),
    ],
)
def test_refresh_classifies_notion_failure(user, notion, status, body, expected):
    notion.status, notion.body = status, body

    assert get_error(user.post("/oauth/notion/refresh", {"refreshToken": "old"})) == expected
