"""The external systems that the server calls."""

from dataclasses import dataclass

from cauce.config import Settings
from cauce.notifications.email import Mailer, SmtpMailer


@dataclass(frozen=True)
class Gateways:
    mailer: Mailer


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(mailer=SmtpMailer(settings))
