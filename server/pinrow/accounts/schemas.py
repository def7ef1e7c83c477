from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from pinrow.billing.schemas import PlanLimits
from pinrow.schemas import ApiModel, Timestamp, constrain_text

MAX_PASSWORD_LENGTH = 128
RESET_CODE_LENGTH = 6

Email = Annotated[EmailStr, AfterValidator(lambda email: email.lower())]
NewPassword = Annotated[str, constrain_text(min_length=8, max_length=MAX_PASSWORD_LENGTH)]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True), constrain_text(min_length=1, max_length=80)
]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName


class SignInRequest(ApiModel):
    email: Email
    password: Annotated[str, constrain_text(max_length=MAX_PASSWORD_LENGTH)]


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    """`code` is the six-digit code from the email, and `password` the new password."""

    email: Email
    code: Annotated[str, constrain_text(max_length=32)]
    password: NewPassword


class UserUpdate(ApiModel):
    display_name: DisplayName


class User(ApiModel):
    """While `premium` is true, a null `premiumUntil` means that it never ends."""

    id: UUID
    email: str
    display_name: str
    premium: bool
    premium_until: Timestamp | None
    limits: PlanLimits


class Session(ApiModel):
    token: str
    user: User
