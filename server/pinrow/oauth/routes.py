from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import HTMLResponse, RedirectResponse

from pinrow.accounts.dependencies import CurrentUserId, DetachedUserId, get_detached_user_id
from pinrow.context import Context, DatabaseSession, open_transaction
from pinrow.oauth import authorizations, notion, schemas
from pinrow.oauth.return_page import build_return_url, render_return_page
from pinrow.translations import RequestTranslation

router = APIRouter(tags=["oauth"])


@router.get("/oauth/airtable/callback", response_class=HTMLResponse)
async def show_airtable_callback(
    request: Request, translation: RequestTranslation, context: Context
) -> HTMLResponse:
    """A page whose button passes the query to the app. Airtable forbids an onward redirect."""
    return_url = build_return_url(context.settings, dict(request.query_params))
    return render_return_page(return_url, translation)


@router.post("/oauth/notion/authorizations", status_code=201)
def create_notion_authorization(
    body: schemas.NotionAuthorizationRequest,
    user_id: CurrentUserId,
    context: Context,
    session: DatabaseSession,
) -> schemas.NotionAuthorization:
    state = authorizations.create_state(session, user_id, body.code_challenge)
    authorization_url = notion.build_authorization_url(context.settings, state)
    return schemas.NotionAuthorization(authorization_url=authorization_url, state=state)


@router.get(notion.CALLBACK_PATH, status_code=302, response_class=RedirectResponse)
def handle_notion_callback(
    context: Context,
    session: DatabaseSession,
    state: schemas.OAuthValue = "",
    code: schemas.OAuthValue = "",
    error: schemas.OAuthValue = "",
) -> str:
    """Redirect to the app with `state`, and either `ticket` or `error`."""
    if error or not code:
        result = {"error": error or "invalid_request"}
    elif ticket := authorizations.create_ticket(session, state, code):
        result = {"ticket": ticket}
    else:
        result = {"error": "invalid_state"}
    return build_return_url(context.settings, {**result, "state": state})


@router.post("/oauth/notion/token")
async def exchange_notion_ticket(
    body: schemas.NotionTokenRequest, user_id: DetachedUserId, context: Context
) -> schemas.NotionTokens:
    async with open_transaction(context) as session:
        code = await run_in_threadpool(
            authorizations.redeem_ticket, session, user_id, body.ticket, body.code_verifier
        )
    return await notion.exchange_code(context, code)


@router.post("/oauth/notion/refresh", dependencies=[Depends(get_detached_user_id)])
async def refresh_notion_tokens(
    body: schemas.NotionRefreshRequest, context: Context
) -> schemas.NotionTokens:
    """Only `provider_grant_refused` means that the user must sign in to Notion again."""
    return await notion.refresh_tokens(context, body.refresh_token)


@router.post("/oauth/notion/revoke", status_code=204, dependencies=[Depends(get_detached_user_id)])
async def revoke_notion_token(body: schemas.NotionRevokeRequest, context: Context) -> None:
    await notion.revoke_token(context, body.access_token)
