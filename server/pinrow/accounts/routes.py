from fastapi import APIRouter, BackgroundTasks, Depends
from sqlalchemy.orm import Session

from pinrow.accounts import deletion, password_resets, rate_limits, schemas, sessions, users
from pinrow.accounts.dependencies import BearerToken, ClientAddress, CurrentUserId, get_user_id
from pinrow.accounts.models import UserRecord
from pinrow.context import Context, DatabaseSession
from pinrow.translations import RequestTranslation

router = APIRouter(tags=["accounts"])


def start_session(session: Session, user: UserRecord) -> schemas.Session:
    token = sessions.create_token(session, user.id)
    return schemas.Session(token=token, user=users.serialize_user(user))


@router.post("/auth/users", status_code=201)
def sign_up(
    body: schemas.SignUpRequest, address: ClientAddress, context: Context, session: DatabaseSession
) -> schemas.Session:
    rate_limits.count_attempt(context, rate_limits.SIGN_UP, address, body.email)
    return start_session(session, users.create_user(session, body))


@router.post("/auth/session")
def sign_in(
    body: schemas.SignInRequest, address: ClientAddress, context: Context, session: DatabaseSession
) -> schemas.Session:
    rate_limits.count_attempt(context, rate_limits.SIGN_IN, address, body.email)
    return start_session(session, users.verify_credentials(session, body))


@router.delete("/auth/session", status_code=204, dependencies=[Depends(get_user_id)])
def sign_out(token: BearerToken, session: DatabaseSession) -> None:
    sessions.revoke_token(session, token)


@router.post("/auth/password-resets", status_code=204)
def request_password_reset(
    body: schemas.PasswordResetRequest,
    address: ClientAddress,
    translation: RequestTranslation,
    background_tasks: BackgroundTasks,
    context: Context,
    session: DatabaseSession,
) -> None:
    """Mail a code, in the language of `Accept-Language`. An unknown email also gets 204."""
    rate_limits.count_attempt(context, rate_limits.RESET_REQUEST, address, body.email)
    mail = password_resets.create_reset_mail(session, body.email, translation)
    if mail is not None:
        background_tasks.add_task(context.mailer.send_mail, mail)


@router.post("/auth/password-resets/confirmation")
def confirm_password_reset(
    body: schemas.PasswordResetConfirmation,
    address: ClientAddress,
    context: Context,
    session: DatabaseSession,
) -> schemas.Session:
    """Set a new password, end all of the account's sessions and start a new one."""
    rate_limits.count_attempt(context, rate_limits.RESET_CONFIRMATION, address, body.email)
    return start_session(session, password_resets.reset_password(session, body))


@router.get("/me")
def get_current_user(user_id: CurrentUserId, session: DatabaseSession) -> schemas.User:
    return users.serialize_user(users.get_user(session, user_id))


@router.patch("/me")
def update_current_user(
    body: schemas.UserUpdate, user_id: CurrentUserId, session: DatabaseSession
) -> schemas.User:
    user = users.get_user(session, user_id, lock=True)
    user.display_name = body.display_name
    return users.serialize_user(user)


@router.delete("/me", status_code=204)
def delete_current_user(user_id: CurrentUserId, session: DatabaseSession) -> None:
    deletion.delete_account(session, user_id)
