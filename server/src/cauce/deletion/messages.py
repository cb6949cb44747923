"""Finds a holder's undelivered messages, whose recipients are inside the encrypted payloads."""

from sqlalchemy import bindparam, delete, or_, select

from cauce.auth.identities import Identity
from cauce.database import Transaction
from cauce.notifications.devices import list_devices
from cauce.notifications.email import EMAIL_TOPIC, OutgoingEmail
from cauce.notifications.schemas import PushMessage
from cauce.outbox.models import outbox_messages
from cauce.outbox.service import ENCRYPTION_PURPOSE
from cauce.registration.models import roster_entries
from cauce.users.models import users

_messages = outbox_messages.c
_SELECT_MESSAGES = select(_messages.id, _messages.topic, _messages.encrypted_payload)
_DELETE_MESSAGE = delete(outbox_messages).where(_messages.id == bindparam("message_id"))
_SELECT_ROSTER_EMAIL = select(roster_entries.c.email).where(
    roster_entries.c.curp == bindparam("curp")
)
# A scan, which runs only when a queued e-mail has one of the holder's addresses.
_SELECT_OTHER_OWNER = select(users.c.id).where(
    or_(users.c.email == bindparam("address"), users.c.verified_email == bindparam("address")),
    users.c.id != bindparam("user_id"),
)


def erase_queued_messages(transaction: Transaction, identity: Identity) -> None:
    roster_email = transaction.execute(_SELECT_ROSTER_EMAIL, {"curp": identity.curp}).scalar()
    addresses = {identity.email, identity.verified_email, roster_email}
    push_tokens = {device.push_token for device in list_devices(transaction, identity.user_id)}

    for message_id, topic, ciphertext in transaction.execute(_SELECT_MESSAGES).all():
        payload = transaction.keyring.decrypt(ENCRYPTION_PURPOSE, ciphertext)
        if topic == EMAIL_TOPIC:
            address = OutgoingEmail.model_validate_json(payload).recipient
            is_owned = address in addresses and not _is_shared(transaction, identity, address)
        else:
            devices = PushMessage.model_validate_json(payload).devices
            is_owned = any(device.push_token in push_tokens for device in devices)
        if is_owned:
            transaction.execute(_DELETE_MESSAGE, {"message_id": message_id})


def _is_shared(transaction: Transaction, identity: Identity, address: str) -> bool:
    """Relatives share mailboxes, and the message may be the other holder's."""
    parameters = {"address": address, "user_id": identity.user_id}
    return transaction.execute(_SELECT_OTHER_OWNER, parameters).first() is not None
