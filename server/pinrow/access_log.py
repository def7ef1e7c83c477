import logging
import re

SECRET_PATTERN = re.compile(r"(?<=\?)\S+|(?<=/invites/)[^/\s?]+")


def redact_secrets(record: logging.LogRecord) -> bool:
    """Remove query strings, which carry OAuth codes, and invite codes from a Uvicorn record."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            SECRET_PATTERN.sub("[redacted]", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True
