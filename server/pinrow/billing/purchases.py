from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinrow.accounts.models import UserRecord
from pinrow.billing.models import PurchaseRecord
from pinrow.billing.receipts import VerifiedPurchase
from pinrow.errors import ApiError, ErrorCode


def record_purchase(session: Session, user: UserRecord, purchase: VerifiedPurchase) -> None:
    """Bind the transaction to `user` and grant its period. Repeating it changes nothing."""
    session.execute(
        insert(PurchaseRecord)
        .values(
            transaction_id=purchase.transaction_id, user_id=user.id, expires_at=purchase.expires_at
        )
        .on_conflict_do_nothing()
    )
    stored = session.get_one(PurchaseRecord, purchase.transaction_id)
    if stored.user_id != user.id:
        raise ApiError(ErrorCode.RECEIPT_IN_USE, "receipt belongs to another account")
    if is_extension(user, stored.expires_at):
        grant_premium(session, user, stored.expires_at)


def is_extension(user: UserRecord, expires_at: datetime | None) -> bool:
    if not user.premium or expires_at is None:
        return True
    return user.premium_until is not None and expires_at > user.premium_until


def grant_premium(session: Session, user: UserRecord, premium_until: datetime | None) -> None:
    user.premium = True
    user.premium_until = premium_until
    # The database computes has_active_premium, and a flush expires the loaded value.
    session.flush()
