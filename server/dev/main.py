"""The development entry: `uvicorn dev.main:app`. Never deploy it: it serves every reset code."""

import email_validator
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes import FakeMailer, verify_fake_receipt
from pinrow.app import create_app
from pinrow.errors import ApiError, ErrorCode
from pinrow.mail import Mail
from pinrow.settings import Settings

# End-to-end tests sign up hundreds of users from one address.
MAX_ATTEMPT_COUNT = 1_000_000

# Accept addresses in the reserved `.test` domain.
email_validator.TEST_ENVIRONMENT = True

mailer = FakeMailer()
settings = Settings(
    max_attempts_per_address=MAX_ATTEMPT_COUNT, max_attempts_per_email=MAX_ATTEMPT_COUNT
)
app = create_app(settings, mailer, verify_fake_receipt)
app.add_middleware(
    CORSMiddleware,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["ETag", "Retry-After"],
)


@app.get("/dev/mail", include_in_schema=False)
async def get_last_mail(to: str) -> Mail:
    mail = mailer.last_mail_by_recipient.get(to.lower())
    if mail is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No mail was sent to {to}")
    return mail
