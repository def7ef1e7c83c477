import re
from datetime import UTC, datetime, timedelta

from pinrow.billing.receipts import VerifiedPurchase
from pinrow.mail import Mail

RECEIPT_PATTERN = re.compile(r"fake-receipt:(?P<offer>monthly|yearly|lifetime):.{1,200}")
DURATION_BY_OFFER = {"monthly": timedelta(days=30), "yearly": timedelta(days=365), "lifetime": None}


def verify_fake_receipt(receipt: str) -> VerifiedPurchase | None:
    """Accept `fake-receipt:<monthly|yearly|lifetime>:<unique id>`."""
    match = RECEIPT_PATTERN.fullmatch(receipt)
    if match is None:
        return None
    duration = DURATION_BY_OFFER[match["offer"]]
    expires_at = None if duration is None else datetime.now(UTC) + duration
    return VerifiedPurchase(transaction_id=receipt, expires_at=expires_at)


class FakeMailer:
    def __init__(self) -> None:
        self.last_mail_by_recipient: dict[str, Mail] = {}

    def send_mail(self, mail: Mail) -> None:
        self.last_mail_by_recipient[mail.recipient] = mail
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)
