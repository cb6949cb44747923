"""The external systems that the server calls."""

from dataclasses import dataclass

from cauce.config import Settings
from cauce.notifications.email import Mailer, SmtpMailer
from cauce.notifications.push import HttpPushSender


@dataclass(frozen=True)
class Gateways:
    mailer: Mailer
    push_sender: HttpPushSender | None = None


def create_gateways(settings: Settings) -> Gateways:
    push_url = settings.push_gateway_url
    return Gateways(
        mailer=SmtpMailer(settings), push_sender=HttpPushSender(str(push_url)) if push_url else None
    )
