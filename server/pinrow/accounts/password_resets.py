import secrets
import string
from datetime import UTC, datetime, timedelta

from sqlalchemy.orm import Session

from pinrow.accounts.models import PasswordResetRecord, UserRecord
from pinrow.accounts.schemas import RESET_CODE_LENGTH, PasswordResetConfirmation
from pinrow.accounts.sessions import revoke_all_tokens
from pinrow.accounts.users import lock_user_by_email, password_hasher
from pinrow.errors import ApiError, ErrorCode
from pinrow.hashing import compute_sha256
from pinrow.mail import Mail
from pinrow.translations import Translation

CODE_LIFETIME_MINUTES = 30


def create_reset_mail(session: Session, email: str, translation: Translation) -> Mail | None:
    """Replace the account's reset code. Return None if no account has `email`."""
    user = lock_user_by_email(session, email)
    if user is None:
        return None
    code = "".join(secrets.choice(string.digits) for _ in range(RESET_CODE_LENGTH))
    expires_at = datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES)
    session.merge(
        PasswordResetRecord(user_id=user.id, code_hash=compute_sha256(code), expires_at=expires_at)
    )
    body = translation.reset_body.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    return Mail(recipient=email, subject=translation.reset_subject, body=body)


def reset_password(session: Session, confirmation: PasswordResetConfirmation) -> UserRecord:
    """Set the new password, and end every session of the account."""
    user = lock_user_by_email(session, confirmation.email)
    reset = session.get(PasswordResetRecord, user.id) if user else None
    if user is None or reset is None or not is_code_valid(reset, confirmation.code):
        raise ApiError(ErrorCode.INVALID_RESET_CODE, "code is incorrect or expired")
    session.delete(reset)
    user.password_hash = password_hasher.hash(confirmation.password)
    revoke_all_tokens(session, user.id)
    return user


def is_code_valid(reset: PasswordResetRecord, code: str) -> bool:
    is_match = secrets.compare_digest(reset.code_hash, compute_sha256(code.strip()))
    return is_match and reset.expires_at > datetime.now(UTC)
