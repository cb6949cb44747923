"""E-mail, queued in the outbox and sent over SMTP."""

import smtplib
import ssl
from datetime import datetime
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from pydantic import BaseModel

from cauce.config import Settings
from cauce.database import Transaction
from cauce.errors import ConfigurationError
from cauce.outbox.service import UndeliverableError, enqueue_message

EMAIL_TOPIC = "email"
SMTP_TIMEOUT_SECONDS = 10
# RFC 3463 statuses for a bad address. Any other refusal may be the relay's misconfiguration.
BAD_ADDRESS_STATUSES = (b"5.1.1", b"5.1.2", b"5.1.3", b"5.1.6")


class OutgoingEmail(BaseModel):
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_email(self, email: OutgoingEmail) -> None:
        """Send `email`. Any exception but UndeliverableError causes a retry."""


def enqueue_email(
    transaction: Transaction, email: OutgoingEmail, expires_at: datetime | None = None
) -> None:
    enqueue_message(transaction, EMAIL_TOPIC, email.model_dump_json(), expires_at)


def deliver_email(mailer: Mailer, payload: str) -> None:
    mailer.send_email(OutgoingEmail.model_validate_json(payload))


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        if settings.smtp_host is None:
            raise ConfigurationError("CAUCE_SMTP_HOST is required to serve the API")
        self._host = settings.smtp_host
        self._settings = settings

    def send_email(self, email: OutgoingEmail) -> None:
        settings = self._settings
        with smtplib.SMTP(self._host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS) as client:
            if settings.smtp_starttls:
                client.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            try:
                client.send_message(self._build_message(email))
            except smtplib.SMTPRecipientsRefused as error:
                ((_code, reply),) = error.recipients.values()
                if reply.startswith(BAD_ADDRESS_STATUSES):
                    raise UndeliverableError from error
                raise

    def _build_message(self, email: OutgoingEmail) -> EmailMessage:
        sender_domain = parseaddr(self._settings.smtp_sender)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message.set_content(email.body, cte="quoted-printable")
        return message
