"""The production entry: `uvicorn pinrow.main:app`."""

from pinrow.app import create_app
from pinrow.billing.receipts import reject_receipt
from pinrow.mail import SmtpMailer, SmtpSettings
from pinrow.settings import Settings

app = create_app(Settings(), SmtpMailer(SmtpSettings()), reject_receipt)
