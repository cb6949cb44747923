"""Tells a holder about each change to the security of their account."""

from cauce.auth.identities import Identity
from cauce.database import Transaction
from cauce.notifications import templates
from cauce.notifications.email import enqueue_email
from cauce.notifications.models import NotificationType
from cauce.notifications.service import record_notification

_TEMPLATES = {
    NotificationType.NEW_SIGN_IN: templates.NEW_PHONE_EMAIL,
    NotificationType.PIN_CHANGED: templates.PIN_CHANGED_EMAIL,
    NotificationType.PASSWORD_CHANGED: templates.PASSWORD_CHANGED_EMAIL,
    NotificationType.EMAIL_CHANGED: templates.EMAIL_CHANGED_EMAIL,
    NotificationType.ACCOUNT_RECOVERED: templates.ACCOUNT_RECOVERED_EMAIL,
    NotificationType.ACCOUNT_FROZEN: templates.ACCOUNT_FROZEN_EMAIL,
    NotificationType.ACCOUNT_UNFROZEN: templates.ACCOUNT_UNFROZEN_EMAIL,
}


def send_alert(transaction: Transaction, identity: Identity, event: NotificationType) -> None:
    """Notify and e-mail. An unverified address may be a stranger's, so it receives nothing."""
    record_notification(transaction, identity.user_id, event)
    if identity.verified_email:
        email = _TEMPLATES[event].render_email(identity.verified_email, identity.language)
        enqueue_email(transaction, email)
