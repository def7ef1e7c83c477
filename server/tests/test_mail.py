from email import message_from_bytes, policy
from smtplib import SMTPNotSupportedError

import pytest
from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK_HOST, STARTUP_TIMEOUT_SECONDS, find_free_port
from pinrow.mail import Mail, SmtpMailer, SmtpSettings

MAIL = Mail(recipient="user@example.com", subject="Contraseña", body="Código 123456")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(
        RecordingHandler(),
        hostname=LOOPBACK_HOST,
        port=find_free_port(),
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
    )
    controller.start()
    yield controller
    controller.stop()


def create_mailer(smtp_server, **overrides):
    return SmtpMailer(
        SmtpSettings(
            host=smtp_server.hostname,
            port=smtp_server.port,
            sender="mail@pinrow.example",
            username=None,
            **overrides,
        )
    )


def test_mailer_delivers_non_ascii_text(smtp_server):
    create_mailer(smtp_server, starttls=False).send_mail(MAIL)

    [message] = smtp_server.handler.messages
    assert Mail(message["To"], message["Subject"], message.get_content().strip()) == MAIL


def test_mail_has_message_id_in_sender_domain(smtp_server):
    create_mailer(smtp_server, starttls=False).send_mail(MAIL)

    [message] = smtp_server.handler.messages
    assert message["Message-ID"].endswith("@pinrow.example>")


def test_mailer_requires_tls_by_default(smtp_server):
    with pytest.raises(SMTPNotSupportedError):
        create_mailer(smtp_server).send_mail(MAIL)
