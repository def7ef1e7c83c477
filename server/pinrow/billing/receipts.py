from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class VerifiedPurchase:
    """Each renewal has its own `transaction_id`. A null `expires_at` is a lifetime purchase."""

    transaction_id: str
    expires_at: datetime | None


# Returns None for a receipt that the store does not accept.
ReceiptVerifier = Callable[[str], VerifiedPurchase | None]


def reject_receipt(receipt: str) -> None:
    """The verifier of a deployment without a store."""
