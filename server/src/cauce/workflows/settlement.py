"""What the ledger owes each external account, or is owed by it, for one day."""

import csv
import io
import re
from datetime import date
from decimal import Decimal

from sqlalchemy import bindparam, case, func, select

from cauce.benefits.models import benefit_deposits
from cauce.bills.models import billers
from cauce.clock import get_day_end, get_day_start
from cauce.database import Transaction
from cauce.gift_cards.models import gift_card_brands
from cauce.ledger.models import ledger_entries, movements
from cauce.partners.models import partners
from cauce.users.models import users

HEADER = ["date", "account", "name", "operations", "payable", "receivable", "net_payable"]
# Where the separator is a semicolon, a spreadsheet starts a cell after each one, even in quotes.
FORMULA_START_PATTERN = re.compile(r"(^|[;\t\r\n])(?=[\s\"]*[=+\-@])")

_entries = ledger_entries.c
_SELECT_TOTALS = (
    select(
        _entries.external_account,
        func.min(_entries.movement_id).label("sample_movement_id"),
        func.count().label("operation_count"),
        func.sum(case((_entries.amount_cents > 0, _entries.amount_cents), else_=0)),
        func.sum(case((_entries.amount_cents < 0, -_entries.amount_cents), else_=0)),
    )
    .where(
        _entries.external_account.is_not(None),
        _entries.created_at >= bindparam("start"),
        _entries.created_at < bindparam("end"),
    )
    .group_by(_entries.external_account)
    .order_by(_entries.external_account)
)
_SELECT_NAME_BY_KIND = {
    kind: select(table.c.name).where(table.c.id == bindparam("id"))
    for kind, table in (
        ("partner", partners),
        ("biller", billers),
        ("gift_card_brand", gift_card_brands),
    )
} | {
    # A program has no table, so it takes its name from one of the day's deposits.
    "program": select(benefit_deposits.c.program)
    .join_from(movements, users, users.c.id == movements.c.account_id)
    .join(benefit_deposits, benefit_deposits.c.curp == users.c.curp)
    .where(
        movements.c.id == bindparam("movement_id"),
        benefit_deposits.c.program_key == bindparam("id"),
    )
}


def build_settlement_csv(transaction: Transaction, day: date) -> str:
    """Return one row per external account with entries on `day`, with amounts in pesos."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER)
    period = {"start": get_day_start(day), "end": get_day_end(day)}
    rows = transaction.execute(_SELECT_TOTALS, period).all()
    for account, movement_id, operation_count, payable_cents, receivable_cents in rows:
        texts = (account, _find_name(transaction, account, movement_id) or account)
        amounts = (payable_cents, receivable_cents, payable_cents - receivable_cents)
        writer.writerow(
            [
                day,
                *(FORMULA_START_PATTERN.sub(r"\1'", text) for text in texts),
                operation_count,
                *(Decimal(cents).scaleb(-2) for cents in amounts),
            ]
        )
    return output.getvalue()


def _find_name(transaction: Transaction, account: str, movement_id: str) -> str | None:
    kind, _, owner_id = account.partition(":")
    if kind not in _SELECT_NAME_BY_KIND:
        return None
    parameters = {"id": owner_id, "movement_id": movement_id}
    return transaction.execute(_SELECT_NAME_BY_KIND[kind], parameters).scalar()
