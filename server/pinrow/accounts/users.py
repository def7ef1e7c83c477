from uuid import UUID

from pwdlib import PasswordHash
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinrow.accounts.models import UserRecord
from pinrow.accounts.schemas import SignInRequest, SignUpRequest, User
from pinrow.billing.plans import get_plan_limits
from pinrow.errors import ApiError, ErrorCode, UnauthenticatedError

password_hasher = PasswordHash.recommended()


def create_user(session: Session, request: SignUpRequest) -> UserRecord:
    user = session.scalar(
        insert(UserRecord)
        .values(
            auth_subject=request.email,
            password_hash=password_hasher.hash(request.password),
            display_name=request.display_name,
        )
        .on_conflict_do_nothing()
        .returning(UserRecord)
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "An account with this email already exists")
    return user


def lock_user_by_email(session: Session, email: str) -> UserRecord | None:
    """The lock keeps a sign-in with the old password from outliving a concurrent reset."""
    query = select(UserRecord).filter_by(auth_subject=email).with_for_update(key_share=True)
    return session.scalar(query)


def get_user(session: Session, user_id: UUID, *, lock: bool = False) -> UserRecord:
    user = session.get(UserRecord, user_id, with_for_update={"key_share": True} if lock else None)
    if user is None:
        # The account was deleted after this request was authenticated.
        raise UnauthenticatedError
    return user


def verify_credentials(session: Session, request: SignInRequest) -> UserRecord:
    user = lock_user_by_email(session, request.email)
    if user is None:
        # Hashing makes an unknown email take as long as a wrong password.
        password_hasher.hash(request.password)
    elif password_hasher.verify(request.password, user.password_hash):
        return user
    raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")


def serialize_user(user: UserRecord) -> User:
    return User(
        id=user.id,
        email=user.auth_subject,
        display_name=user.display_name,
        premium=user.has_active_premium,
        premium_until=user.premium_until,
        limits=get_plan_limits(user.has_active_premium),
    )
