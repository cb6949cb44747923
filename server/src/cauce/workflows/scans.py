"""Tells what a scanned or typed code is, so that the app needs only one scanner."""

from collections.abc import Callable, Sequence
from typing import Annotated

from pydantic import Field, StringConstraints

from cauce.bills.billers import resolve_bill_scan
from cauce.bills.schemas import BillScan
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.payments.schemas import StoreScan
from cauce.payments.store_qr import resolve_store_scan
from cauce.schemas import ApiModel
from cauce.transfers.recipients import resolve_recipient_scan
from cauce.transfers.schemas import RecipientScan
from cauce.withdrawals.atm_sessions import resolve_atm_scan
from cauce.withdrawals.schemas import AtmScan

# The capacity of the largest QR code.
MAX_PAYLOAD_LENGTH = 7089

Scan = Annotated[AtmScan | RecipientScan | StoreScan | BillScan, Field(discriminator="type")]
# Takes the user id and the payload. Returns None for a payload of another kind, and raises
# DomainError for an unusable one of its own kind.
Resolver = Callable[[Transaction, str, str], Scan | None]

# Tried in order, so the loosest format comes last.
RESOLVERS: Sequence[Resolver] = (
    resolve_atm_scan,
    resolve_recipient_scan,
    resolve_store_scan,
    resolve_bill_scan,
)


class ScanBody(ApiModel):
    payload: Annotated[str, StringConstraints(min_length=1, max_length=MAX_PAYLOAD_LENGTH)]


def resolve_scan(transaction: Transaction, user_id: str, payload: str) -> Scan:
    payload = payload.strip()
    # PostgreSQL cannot compare text that holds NUL, and no supported format has it.
    if "\0" not in payload:
        for resolver in RESOLVERS:
            if scan := resolver(transaction, user_id, payload):
                return scan
    is_codi = all(f'"{key}"' in payload for key in ("TYP", "ic", "CRY"))
    raise DomainError(
        ErrorCode.UNSUPPORTED_SCAN_PAYLOAD,
        "payload is not in a supported format",
        {"format": "codi"} if is_codi else None,
    )
