"""Double-entry postings, and the movements that describe them to the holder."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import bindparam, insert, update

from cauce.crypto import generate_id
from cauce.database import Transaction
from cauce.folios import insert_with_folio
from cauce.ledger.accounts import LockedAccount, require_debit_allowed
from cauce.ledger.details import MovementDetails
from cauce.ledger.models import MovementStatus, MovementType, accounts, ledger_entries, movements
from cauce.ledger.notifications import notify_completion

FEE_ACCOUNT = "fees"

_INSERT_ENTRY = insert(ledger_entries)
_ADD_TO_BALANCE = (
    update(accounts)
    .where(accounts.c.id == bindparam("account_id"))
    .values(balance_cents=accounts.c.balance_cents + bindparam("amount_cents"))
)


@dataclass(frozen=True)
class NewMovement:
    type: MovementType
    amount_cents: int
    counterparty: str
    fee_cents: int = 0
    details: MovementDetails | None = None


@dataclass(frozen=True)
class Entry:
    movement_id: str
    # A holder's account, or the name of an external one such as "partner:<id>".
    account: LockedAccount | str
    # Positive adds to the account.
    amount_cents: int


def create_movement(
    transaction: Transaction, account: LockedAccount, movement: NewMovement, status: MovementStatus
) -> str:
    movement_id = generate_id()
    values = {
        "id": movement_id,
        "account_id": account.id,
        "type": movement.type,
        "amount_cents": movement.amount_cents,
        "fee_cents": movement.fee_cents,
        "counterparty": movement.counterparty,
        "details": movement.details and movement.details.model_dump(by_alias=False),
        "status": status,
        "created_at": transaction.now,
    }
    insert_with_folio(transaction, movements, values)
    if status == MovementStatus.COMPLETED:
        notify_completion(
            transaction,
            account,
            movement_id,
            movement_type=movement.type,
            total_cents=movement.amount_cents + movement.fee_cents,
            counterparty=movement.counterparty,
        )
    return movement_id


def post_entries(transaction: Transaction, entries: Sequence[Entry]) -> None:
    """Append one balanced posting. This is the only writer of balances."""
    total_cents = sum(entry.amount_cents for entry in entries)
    if total_cents != 0:
        raise ValueError(f"entries must sum to 0, got {total_cents} cents")

    posting_id = generate_id()
    rows = [
        {
            "id": generate_id(),
            "posting_id": posting_id,
            "movement_id": entry.movement_id,
            "account_id": None if isinstance(entry.account, str) else entry.account.id,
            "external_account": entry.account if isinstance(entry.account, str) else None,
            "amount_cents": entry.amount_cents,
            "created_at": transaction.now,
        }
        for entry in entries
    ]
    transaction.execute(_INSERT_ENTRY, rows)
    changes = [
        {"account_id": entry.account.id, "amount_cents": entry.amount_cents}
        for entry in entries
        if isinstance(entry.account, LockedAccount)
    ]
    transaction.execute(_ADD_TO_BALANCE, changes)


def post_credit(
    transaction: Transaction, account: LockedAccount, movement: NewMovement, source_account: str
) -> str:
    """Credit `account` from an external account and return the completed movement's id."""
    movement_id = create_movement(transaction, account, movement, MovementStatus.COMPLETED)
    post_entries(
        transaction,
        [
            Entry(movement_id, source_account, -movement.amount_cents),
            Entry(movement_id, account, movement.amount_cents),
        ],
    )
    return movement_id


def post_debit(
    transaction: Transaction,
    account: LockedAccount,
    movement: NewMovement,
    destination_account: str,
) -> str:
    """Debit the amount and the fee at once, and return the completed movement's id."""
    require_debit_allowed(transaction, account, movement.amount_cents + movement.fee_cents)
    movement_id = create_movement(transaction, account, movement, MovementStatus.COMPLETED)
    payment = Entry(movement_id, destination_account, movement.amount_cents)
    post_entries(transaction, build_debit_entries(account, payment, movement.fee_cents))
    return movement_id


def build_debit_entries(account: LockedAccount, payment: Entry, fee_cents: int) -> list[Entry]:
    """Return the posting in which `account` funds `payment` and the fee."""
    entries = [Entry(payment.movement_id, account, -payment.amount_cents - fee_cents), payment]
    if fee_cents:
        entries.append(Entry(payment.movement_id, FEE_ACCOUNT, fee_cents))
    return entries
