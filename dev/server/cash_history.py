"""ATM, branch and store-payment movements of the sample history."""

from datetime import date, timedelta

from sqlalchemy import select

from cauce.clock import get_day_start
from cauce.database import Transaction
from cauce.ledger.accounts import lock_account
from cauce.partners.models import PartnerType, partners
from cauce.partners.service import AuthenticatedPartner
from cauce.payments.schemas import StoreQrBody
from cauce.payments.service import refund_payment
from cauce.payments.store_qr import create_qr, pay_qr
from cauce.users.service import get_user
from cauce.withdrawals.atm_orders import report_dispense, take_order
from cauce.withdrawals.atm_sessions import open_session, order_cash
from cauce.withdrawals.redemption import redeem_branch_token
from cauce.withdrawals.service import get_token, issue_branch_token
from dev.server.history import travel_to_time


def create_cash_history(transaction: Transaction, user_id: str, today: date) -> None:
    def travel_to_day(days_ago: int) -> Transaction:
        day_start = get_day_start(today - timedelta(days=days_ago))
        return travel_to_time(transaction, day_start + timedelta(hours=12, minutes=days_ago))

    _withdraw_at_branch(travel_to_day(27), user_id, 30_000)
    _withdraw_at_atm(travel_to_day(14), user_id, requested_cents=30_000, dispensed_cents=20_000)
    payment_id = _pay_at_store(travel_to_day(7), user_id, 18_650)
    refund_payment(
        travel_to_day(6), _get_partner(transaction, PartnerType.STORE), payment_id, 4_200
    )


def _get_partner(transaction: Transaction, partner_type: PartnerType) -> AuthenticatedPartner:
    statement = select(partners.c.id).where(partners.c.type == partner_type).order_by("name")
    return AuthenticatedPartner(transaction.execute(statement.limit(1)).scalar_one(), partner_type)


def _withdraw_at_branch(transaction: Transaction, user_id: str, amount_cents: int) -> None:
    token_id = issue_branch_token(transaction, lock_account(transaction, user_id), amount_cents)
    redeem_branch_token(
        transaction,
        _get_partner(transaction, PartnerType.BRANCH),
        get_token(transaction, user_id, token_id).code,
        get_user(transaction, user_id).curp,
    )


def _withdraw_at_atm(
    transaction: Transaction, user_id: str, requested_cents: int, dispensed_cents: int
) -> None:
    atm = _get_partner(transaction, PartnerType.ATM)
    session_id = open_session(transaction, atm, "Mercado Municipal")
    order_cash(transaction, lock_account(transaction, user_id), session_id, requested_cents)
    take_order(transaction, atm, session_id)
    report_dispense(transaction, atm, session_id, dispensed_cents)


def _pay_at_store(transaction: Transaction, user_id: str, amount_cents: int) -> str:
    chain = _get_partner(transaction, PartnerType.STORE)
    qr_code = create_qr(transaction, chain, StoreQrBody(amount_cents=amount_cents))
    return pay_qr(transaction, lock_account(transaction, user_id), qr_code.id, amount_cents)
