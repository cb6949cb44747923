"""The external systems that the server calls."""

from dataclasses import dataclass

from cauce.bills.gateway import BillerGateway
from cauce.config import Settings
from cauce.notifications.email import Mailer, SmtpMailer
from cauce.notifications.push import HttpPushSender


@dataclass(frozen=True)
class Gateways:
    mailer: Mailer
    push_sender: HttpPushSender | None = None
    biller: BillerGateway | None = None


def create_gateways(settings: Settings) -> Gateways:
    biller_url, biller_token = settings.biller_gateway_url, settings.biller_gateway_token
    biller = BillerGateway(str(biller_url), biller_token.get_secret_value()) if biller_url else None
    push_url = settings.push_gateway_url
    return Gateways(
        mailer=SmtpMailer(settings),
        biller=biller,
        push_sender=HttpPushSender(str(push_url)) if push_url else None,
    )
