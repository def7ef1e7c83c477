"""PKCE for Notion, which has none: only the app that started a sign-in can redeem its code."""

import base64
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.orm import Session

from pinrow.errors import ApiError, ErrorCode
from pinrow.hashing import compute_sha256
from pinrow.oauth.models import NotionAuthorizationRecord

AUTHORIZATION_LIFETIME = timedelta(minutes=15)
IS_UNEXPIRED = NotionAuthorizationRecord.expires_at > func.now()


def create_state(session: Session, user_id: UUID, code_challenge: str) -> str:
    state = secrets.token_urlsafe()
    session.add(
        NotionAuthorizationRecord(
            state_hash=compute_sha256(state),
            user_id=user_id,
            code_challenge=code_challenge,
            expires_at=datetime.now(UTC) + AUTHORIZATION_LIFETIME,
        )
    )
    return state


def create_ticket(session: Session, state: str, code: str) -> str | None:
    """Store `code` under a new ticket. Return None if `state` is unknown, used or expired."""
    ticket = secrets.token_urlsafe()
    authorization = session.scalar(
        update(NotionAuthorizationRecord)
        .filter_by(state_hash=compute_sha256(state), ticket_hash=None)
        .where(IS_UNEXPIRED)
        .values(code=code, ticket_hash=compute_sha256(ticket))
        .returning(NotionAuthorizationRecord)
    )
    return None if authorization is None else ticket


def redeem_ticket(session: Session, user_id: UUID, ticket: str, code_verifier: str) -> str:
    """Consume `ticket` and return Notion's authorization code."""
    code = session.scalar(
        delete(NotionAuthorizationRecord)
        .filter_by(
            ticket_hash=compute_sha256(ticket),
            user_id=user_id,
            code_challenge=compute_code_challenge(code_verifier),
        )
        .where(IS_UNEXPIRED)
        .returning(NotionAuthorizationRecord.code)
    )
    if code is None:
        message = "ticket is unknown or expired, or does not match codeVerifier"
        raise ApiError(ErrorCode.INVALID_TICKET, message)
    return code


def compute_code_challenge(code_verifier: str) -> str:
    return base64.urlsafe_b64encode(compute_sha256(code_verifier)).decode().rstrip("=")
