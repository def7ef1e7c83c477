"""The base model and field types that every domain's schemas use."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


def constrain_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Limit a string's length, and refuse what PostgreSQL's text type cannot hold.

    The pattern excludes NUL. Pydantic refuses lone surrogates in any constrained string.
    """
    return StringConstraints(min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$")


def convert_to_utc(value: datetime) -> datetime:
    try:
        return value.astimezone(UTC)
    except OverflowError as error:
        raise ValueError("timestamp must be within the years 1 to 9999 in UTC") from error


def format_timestamp(value: datetime) -> str:
    """Match JavaScript's `Date.toISOString`, so that a client's timestamp round-trips."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(convert_to_utc),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
