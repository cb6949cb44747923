import itertools
from datetime import date

from sqlalchemy import insert, update

from cauce.auth.passwords import compute_password_hash
from cauce.auth.pins import store_pin
from cauce.auth.sessions import create_session
from cauce.benefits.models import benefit_deposits
from cauce.crypto import generate_id
from cauce.ledger.accounts import lock_account
from cauce.ledger.models import AccountStatus, MovementType, accounts
from cauce.ledger.postings import NewMovement, post_credit
from cauce.partners.models import PartnerType
from cauce.partners.service import create_partner
from cauce.registration import service as registration
from cauce.registration.models import roster_entries
from cauce.users.service import NewUser, get_user
from tests.support.clients import PASSWORD, PIN, HolderClient, PartnerClient

CURP = "LOPM550101MJCPRR08"
FULL_NAME = "María López Pérez"
BIRTH_DATE = date(1955, 1, 1)
EMAIL = "maria@example.com"
PASSWORD_HASH = compute_password_hash(PASSWORD)

_sequence = itertools.count(1)


def create_roster_entry(server, curp=CURP, **overrides):
    entry = {"full_name": FULL_NAME, "birth_date": BIRTH_DATE, "email": EMAIL, "accepted": True}
    server.execute(insert(roster_entries).values(curp=curp, **entry | overrides))


def create_holder(server, balance_cents=0, pin=PIN, username=None):
    number = next(_sequence)
    new_user = NewUser(
        curp=f"LOPM{number:06}MJCPRR08",
        full_name=FULL_NAME,
        birth_date=BIRTH_DATE,
        username=username or f"holder{number}",
        password_hash=PASSWORD_HASH,
        email=EMAIL,
        verified_email=EMAIL,
        language="es",
    )
    with server.database.begin_write() as transaction:
        user_id = registration.create_holder(transaction, new_user)
        if pin:
            store_pin(transaction, user_id, pin)
        user = get_user(transaction, user_id)
        holder = HolderClient(server, user, *create_session(transaction, user_id))
    if balance_cents:
        credit_account(holder, balance_cents)
    return holder


def credit_account(holder, amount_cents):
    movement = NewMovement(MovementType.BENEFIT, amount_cents, "Pensión 2027-1")
    with holder.server.database.begin_write() as transaction:
        account = lock_account(transaction, holder.id)
        return post_credit(transaction, account, movement, "test_funds")


def freeze_account(holder):
    statement = update(accounts).where(accounts.c.id == holder.id)
    holder.server.execute(statement.values(status=AccountStatus.FROZEN))


def create_deposit(holder, amount_cents=300_000, **overrides):
    return create_deposit_for_curp(holder.server, holder.curp, amount_cents, **overrides)


def create_deposit_for_curp(server, curp, amount_cents=300_000, **overrides):
    deposit = {
        "id": generate_id(),
        "curp": curp,
        "program": "Pensión",
        "period": "2027-1",
        "program_key": "pension",
        "period_key": str(next(_sequence)),
        "amount_cents": amount_cents,
        "available_at": server.clock.now(),
    }
    server.execute(insert(benefit_deposits).values(deposit | overrides))
    return deposit["id"]


def create_chain(server, name="Abarrotes Sol", max_withdraw_cents=None):
    return create_partner_client(server, PartnerType.STORE, name, max_withdraw_cents)


def create_partner_client(server, partner_type, name, max_withdraw_cents=None):
    with server.database.begin_write() as transaction:
        credentials = create_partner(transaction, partner_type, name, max_withdraw_cents)
    return PartnerClient(server, credentials)
