from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from pinrow.accounts.models import UserRecord
from pinrow.app import create_app
from pinrow.billing.models import PurchaseRecord
from pinrow.billing.receipts import reject_receipt
from tests.api_user import get_error


def redeem_receipt(user, offer):
    return user.post("/me/purchases", {"receipt": f"fake-receipt:{offer}:1"})


@pytest.mark.parametrize(("offer", "day_count"), [("monthly", 30), ("yearly", 365)])
def test_subscription_grants_its_period(user, offer, day_count):
    account = redeem_receipt(user, offer).json()

    duration = datetime.fromisoformat(account["premiumUntil"]) - datetime.now(UTC)
    assert (account["premium"], round(duration / timedelta(days=1))) == (True, day_count)


def test_lifetime_purchase_removes_end_date(user):
    redeem_receipt(user, "monthly")

    account = redeem_receipt(user, "lifetime").json()

    assert (account["premium"], account["premiumUntil"]) == (True, None)


@pytest.mark.parametrize("first_offer", ["yearly", "lifetime"])
def test_purchase_never_shortens_premium(user, first_offer):
    expected = redeem_receipt(user, first_offer).json()

    assert redeem_receipt(user, "monthly").json() == expected


def test_expired_receipt_does_not_renew_premium(user, expire_rows):
    redeem_receipt(user, "monthly")
    expire_rows(PurchaseRecord.expires_at)
    expire_rows(UserRecord.premium_until)

    assert redeem_receipt(user, "monthly").json()["premium"] is False


def test_receipt_belongs_to_one_account(user, owner):
    redeem_receipt(owner, "monthly")

    assert get_error(redeem_receipt(user, "monthly")) == (409, "receipt_in_use")


def test_production_verifier_refuses_fake_receipt(user, settings, mailer):
    with TestClient(create_app(settings, mailer, reject_receipt)) as client:
        user.client = client

        assert get_error(redeem_receipt(user, "lifetime")) == (400, "invalid_receipt")
