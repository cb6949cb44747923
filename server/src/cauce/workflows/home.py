"""Everything that the Home screen shows, from one snapshot."""

from cauce.benefits.schemas import Deposit
from cauce.benefits.service import list_uncollected_deposits
from cauce.database import Transaction
from cauce.ledger.accounts import get_balance
from cauce.ledger.history import list_recent_movements
from cauce.ledger.recovery_limit import AccountState, get_account_state
from cauce.ledger.schemas import Balance, Movement
from cauce.notifications.schemas import InboxStatus
from cauce.notifications.service import get_inbox_status
from cauce.schemas import ApiModel
from cauce.users.schemas import User
from cauce.users.service import get_user
from cauce.withdrawals.schemas import Token
from cauce.withdrawals.service import list_issued_tokens

RECENT_MOVEMENT_COUNT = 5


class Home(ApiModel):
    user: User
    account: AccountState
    balance: Balance
    deposits: list[Deposit]
    next_deposit: Deposit | None
    active_tokens: list[Token]
    movements: list[Movement]
    inbox: InboxStatus


def get_home(transaction: Transaction, user_id: str) -> Home:
    deposits = list_uncollected_deposits(transaction, user_id)
    future_deposits = (deposit for deposit in deposits if deposit.available_at > transaction.now)
    return Home(
        user=get_user(transaction, user_id),
        account=get_account_state(transaction, user_id),
        balance=get_balance(transaction, user_id),
        deposits=[deposit for deposit in deposits if deposit.available_at <= transaction.now],
        next_deposit=next(future_deposits, None),
        active_tokens=list_issued_tokens(transaction, user_id).items,
        movements=list_recent_movements(transaction, user_id, RECENT_MOVEMENT_COUNT),
        inbox=get_inbox_status(transaction, user_id),
    )
