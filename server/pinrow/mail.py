import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None: ...


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", env_ignore_empty=True)

    host: str
    sender: str
    port: int = 587
    starttls: bool = True
    username: str | None = None
    password: SecretStr = SecretStr("")


@dataclass(frozen=True)
class SmtpMailer:
    settings: SmtpSettings

    def send_mail(self, mail: Mail) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        # Gmail refuses a message without this header, and not every relay adds it.
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.body)

        with smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS) as smtp:
            if settings.starttls:
                smtp.starttls(context=ssl.create_default_context())
            if settings.username is not None:
                smtp.login(settings.username, settings.password.get_secret_value())
            smtp.send_message(message)
