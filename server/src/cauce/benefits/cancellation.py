from sqlalchemy import select, update

from cauce.benefits.models import DepositStatus, benefit_deposits
from cauce.database import Transaction
from cauce.errors import CauceError
from cauce.text import fold_text

_deposits = benefit_deposits.c


def cancel_deposit(transaction: Transaction, curp: str, program: str, period: str) -> int:
    """Return the deposit's amount in cents. Its row stays, so no import can add it again."""
    is_deposit = (
        (_deposits.curp == curp)
        & (_deposits.program_key == fold_text(program))
        & (_deposits.period_key == fold_text(period))
    )
    # Collection takes the same lock, so only one of the two succeeds.
    lock = select(_deposits.status, _deposits.amount_cents).where(is_deposit).with_for_update()
    deposit = transaction.execute(lock).first()
    if deposit is None:
        raise CauceError(f"{curp} has no deposit of program {program!r} and period {period!r}")
    if deposit.status == DepositStatus.COLLECTED:
        raise CauceError("the deposit was already collected and cannot be cancelled")
    cancellation = {"status": DepositStatus.CANCELLED}
    transaction.execute(update(benefit_deposits).where(is_deposit), cancellation)
    return int(deposit.amount_cents)
