import math
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from pinrow.accounts.models import AttemptCounterRecord
from pinrow.context import AppContext
from pinrow.errors import RateLimitedError
from pinrow.hashing import compute_sha256


class RateLimit(NamedTuple):
    name: str
    window: timedelta


SIGN_UP = RateLimit("sign-up", timedelta(minutes=15))
SIGN_IN = RateLimit("sign-in", timedelta(minutes=15))
RESET_REQUEST = RateLimit("reset-request", timedelta(hours=1))
# A reset code has only a million values, so its window is long.
RESET_CONFIRMATION = RateLimit("reset-confirmation", timedelta(days=1))


def count_attempt(context: AppContext, limit: RateLimit, address: str, email: str) -> None:
    """Raise RateLimitedError once `address` or `email` has used up its attempts."""
    settings = context.settings
    increment_counter(context, limit, f"address:{address}", settings.max_attempts_per_address)
    increment_counter(context, limit, f"email:{email}", settings.max_attempts_per_email)


def increment_counter(context: AppContext, limit: RateLimit, key: str, max_count: int) -> None:
    now = datetime.now(UTC)
    window_end = now + limit.window
    is_expired = AttemptCounterRecord.expires_at <= now
    statement = (
        insert(AttemptCounterRecord)
        .values(
            key_hash=compute_sha256(f"{limit.name}:{key}"), attempt_count=1, expires_at=window_end
        )
        .on_conflict_do_update(
            index_elements=[AttemptCounterRecord.key_hash],
            set_={
                "attempt_count": case(
                    (is_expired, 1), else_=AttemptCounterRecord.attempt_count + 1
                ),
                "expires_at": case((is_expired, window_end), else_=AttemptCounterRecord.expires_at),
            },
        )
        .returning(AttemptCounterRecord)
    )
    # A separate transaction: the request's own is rolled back when the attempt fails.
    with context.session_factory.begin() as session:
        counter = session.scalars(statement).one()
    if counter.attempt_count > max_count:
        raise RateLimitedError(math.ceil((counter.expires_at - now).total_seconds()))
