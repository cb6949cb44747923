"""Cases and deletion requests, as a holder and as the operator."""

from cauce.deletion.erasure import erase_account
from cauce.disputes.resolution import resolve_case
from cauce.ledger.accounts import lock_account
from cauce.ledger.models import MovementType
from cauce.ledger.postings import NewMovement, post_debit
from tests.support.clients import PIN, get_result

RESPONSE = "La tienda confirmó el error."


def create_debit(holder, amount_cents=50_000):
    movement = NewMovement(MovementType.STORE_PAYMENT, amount_cents, "Abarrotes Sol")
    with holder.server.database.begin_write() as transaction:
        return post_debit(transaction, lock_account(transaction, holder.id), movement, "partner:1")


def open_case(holder, movement_id, **fields):
    return holder.post("/cases", {"movementId": movement_id, "reason": "wrongAmount", **fields})


def create_case(holder, amount_cents=50_000, **fields):
    """Debit `amount_cents` and report that movement."""
    return get_result(open_case(holder, create_debit(holder, amount_cents), **fields))


def answer_case(server, folio, refund=None):
    with server.database.begin_write() as transaction:
        return resolve_case(transaction, folio, RESPONSE, refund)


def request_deletion(holder, pin=PIN):
    return holder.post("/me/deletion", {"pin": pin})


def run_erasure(server, folio):
    with server.database.begin_write() as transaction:
        erase_account(transaction, folio)


def erase_holder(holder):
    folio = get_result(request_deletion(holder))["folio"]
    holder.server.clock.advance(days=7)
    run_erasure(holder.server, folio)
