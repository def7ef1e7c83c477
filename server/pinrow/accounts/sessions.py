import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from pinrow.accounts.models import SessionRecord
from pinrow.errors import UnauthenticatedError
from pinrow.hashing import compute_sha256

SESSION_LIFETIME = timedelta(days=90)
# The expiry slides at most this often, so that most requests write nothing.
RENEWAL_INTERVAL = timedelta(days=1)

# Built once, because constructing a statement costs as much as executing it.
SESSION_QUERY = select(SessionRecord.user_id, SessionRecord.expires_at).where(
    SessionRecord.token_hash == bindparam("token_hash")
)


def create_token(session: Session, user_id: UUID) -> str:
    token = secrets.token_urlsafe()
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    session.add(
        SessionRecord(token_hash=compute_sha256(token), user_id=user_id, expires_at=expires_at)
    )
    return token


def authenticate_token(session: Session, token: str) -> UUID:
    """Return the id of the token's user, and extend the token's lifetime."""
    now = datetime.now(UTC)
    token_hash = compute_sha256(token)
    row = session.execute(SESSION_QUERY, {"token_hash": token_hash}).one_or_none()
    if row is None or row.expires_at <= now:
        raise UnauthenticatedError
    user_id, expires_at = row
    if expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        session.execute(
            update(SessionRecord)
            .filter_by(token_hash=token_hash)
            .values(expires_at=now + SESSION_LIFETIME)
        )
    return user_id


def revoke_token(session: Session, token: str) -> None:
    session.execute(delete(SessionRecord).filter_by(token_hash=compute_sha256(token)))


def revoke_all_tokens(session: Session, user_id: UUID) -> None:
    session.execute(delete(SessionRecord).filter_by(user_id=user_id))
