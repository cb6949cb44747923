"""A bounded transfer load that remembers what the server acknowledged."""

from concurrent.futures import ThreadPoolExecutor
from itertools import count

import httpx2

from cauce.ledger.models import MovementType, movements
from tests.support.clients import generate_key, get_result
from tests.support.factories import create_holder
from tests.support.transfers import get_recipient_token, send_to_token

SENDER_COUNT = 8
TRANSFERS_PER_SENDER = 12
TRANSFER_COUNT = SENDER_COUNT * TRANSFERS_PER_SENDER
AMOUNT_CENTS = 100


class TransferLoad:
    """Each sender pays one recipient. Every run sends the same idempotency keys."""

    def __init__(self, server):
        self._server = server
        self.recipient = create_holder(server)
        self._token = get_recipient_token(self.recipient)
        senders = [create_holder(server, 10_000) for _ in range(SENDER_COUNT)]
        self._requests = [(sender, generate_key()) for sender in senders * TRANSFERS_PER_SENDER]

    def send_transfers(self, inject_fault=None):
        """Return a response per transfer, or None if its connection failed.

        `inject_fault` runs after a quarter of the transfers, with others in flight.
        """
        response_numbers = count(1)

        def send_transfer(request):
            sender, key = request
            try:
                response = send_to_token(sender, self._token, AMOUNT_CENTS, key=key)
            except httpx2.TransportError:
                return None
            if next(response_numbers) == TRANSFER_COUNT // 4 and inject_fault:
                inject_fault()
            return response

        with ThreadPoolExecutor(SENDER_COUNT) as executor:
            return list(executor.map(send_transfer, self._requests))

    def get_stored_ids(self):
        rows = self._server.fetch_rows(movements)
        return {row.id for row in rows if row.type == MovementType.TRANSFER_OUT}

    def assert_retries_post_each_transfer_once(self):
        movement_ids = {get_result(response)["id"] for response in self.send_transfers()}

        assert movement_ids == self.get_stored_ids()
        assert self.recipient.get_balances()[0] == TRANSFER_COUNT * AMOUNT_CENTS
        assert self._server.list_violations() == []


def get_acknowledged_ids(responses):
    return {response.json()["id"] for response in responses if response and response.is_success}
