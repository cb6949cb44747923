"""Push messages, queued in the outbox and posted to the operator's gateway."""

from datetime import timedelta

import httpx2

from cauce.database import Transaction
from cauce.notifications.devices import list_devices
from cauce.notifications.schemas import Notification, PushMessage
from cauce.outbox.service import enqueue_message

PUSH_TOPIC = "push"
PUSH_TIMEOUT_SECONDS = 5
# Bounds the backlog of an outage; the inbox keeps the notification regardless.
PUSH_LIFETIME = timedelta(hours=1)


def enqueue_push(transaction: Transaction, user_id: str, notification: Notification) -> None:
    message = PushMessage(devices=list_devices(transaction, user_id), notification=notification)
    payload = message.model_dump_json(exclude_none=True)
    enqueue_message(transaction, PUSH_TOPIC, payload, transaction.now + PUSH_LIFETIME)


class HttpPushSender:
    def __init__(self, gateway_url: str) -> None:
        self._gateway_url = gateway_url
        self._client = httpx2.Client(
            headers={"Content-Type": "application/json"}, timeout=PUSH_TIMEOUT_SECONDS
        )

    def send_push(self, payload: str) -> None:
        """Post `payload`. Any status but 2xx causes a retry."""
        self._client.post(self._gateway_url, content=payload).raise_for_status()
