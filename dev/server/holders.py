from datetime import date, timedelta

from cauce.auth.passwords import compute_password_hash
from cauce.auth.pins import store_pin
from cauce.auth.sessions import create_session
from cauce.clock import get_day_start
from cauce.database import Database, Transaction
from cauce.registration.roster import lock_accepted_entry
from cauce.registration.service import create_holder
from cauce.users.service import NewUser
from dev.server import history
from dev.server.bills import create_bill_history
from dev.server.cards import create_card_history
from dev.server.cases import create_case_history
from dev.server.cash_history import create_cash_history
from dev.server.inbox import sort_inbox
from dev.server.institution import import_deposits
from dev.server.long_history import create_long_history
from dev.server.schemas import NewDeposit, NewHolder


def create_sample_holder(database: Database, today: date, holder: NewHolder) -> None:
    """Register a roster entry. Import afterwards any deposit that must stay uncollected."""
    deposits = history.list_history_deposits(holder.curp) if holder.has_history else []
    if holder.balance_cents:
        deposits.append(
            NewDeposit(
                curp=holder.curp,
                program=history.PENSION_PROGRAM,
                period="Pago inicial",
                amount_cents=holder.balance_cents,
            )
        )
    if deposits:
        import_deposits(database, today, deposits)

    password_hash = compute_password_hash(holder.login.password)
    registered_at = get_day_start(today - timedelta(days=history.HISTORY_DAY_COUNT))
    with database.begin_write() as transaction:
        past_transaction = history.travel_to_time(transaction, registered_at)
        user_id = _register_holder(past_transaction, holder, password_hash)
        if holder.has_history:
            history.create_history(transaction, user_id, today)
            last_week = history.travel_to_time(transaction, transaction.now - timedelta(weeks=1))
            create_session(last_week, user_id, device_name="Samsung Galaxy A03")
            create_bill_history(transaction, user_id, today)
            create_case_history(transaction, user_id, today)
            create_card_history(transaction, user_id, today)
            create_cash_history(transaction, user_id, today)
            sort_inbox(transaction, user_id)
        if holder.balance_cents:
            history.collect_available_deposits(transaction, user_id)
        create_long_history(transaction, user_id, holder.payment_count)


def _register_holder(transaction: Transaction, holder: NewHolder, password_hash: str) -> str:
    entry = lock_accepted_entry(transaction, holder.curp)
    new_user = NewUser(
        curp=entry.curp,
        full_name=entry.full_name,
        birth_date=entry.birth_date,
        username=holder.login.username,
        password_hash=password_hash,
        email=entry.email,
        verified_email=entry.email,
        language="es",
    )
    user_id = create_holder(transaction, new_user)
    if holder.login.pin:
        store_pin(transaction, user_id, holder.login.pin)
    return user_id
