"""References that a holder keeps under an alias."""

from sqlalchemy import bindparam, delete, select, update

from cauce.bills.billers import identify_bill
from cauce.bills.models import billers, saved_references
from cauce.bills.schemas import SavedReference, SavedReferenceBody, SavedReferenceList
from cauce.crypto import generate_id
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import lock_account

MAX_SAVED_REFERENCE_COUNT = 30

_IS_OWNED = saved_references.c.user_id == bindparam("owner_id")
_HAS_ID = saved_references.c.id == bindparam("saved_id")
_SELECT_ALL = (
    select(saved_references, billers.c.name.label("biller_name"), billers.c.category)
    .join(billers)
    .where(_IS_OWNED)
    .order_by(saved_references.c.id)
)
_SELECT_ONE = _SELECT_ALL.where(_HAS_ID)
_UPDATE_ONE = update(saved_references).where(_IS_OWNED, _HAS_ID)
_DELETE_ALL = delete(saved_references).where(_IS_OWNED)
_DELETE_ONE = _DELETE_ALL.where(_HAS_ID)


def list_saved_references(transaction: Transaction, user_id: str) -> SavedReferenceList:
    items = transaction.fetch_models(SavedReference, _SELECT_ALL, {"owner_id": user_id})
    return SavedReferenceList(items=items)


def save_reference(
    transaction: Transaction, user_id: str, body: SavedReferenceBody
) -> SavedReference:
    """Save a reference, or rename it if it is already saved, so that a retry is harmless."""
    lock_account(transaction, user_id)
    bill = identify_bill(transaction, body.biller_id, body.reference)
    items = list_saved_references(transaction, user_id).items
    for item in items:
        if (item.biller_id, item.reference) == (bill.biller.id, bill.reference):
            return rename_saved_reference(transaction, user_id, item.id, body.alias)
    if len(items) >= MAX_SAVED_REFERENCE_COUNT:
        raise DomainError(
            ErrorCode.SAVED_REFERENCE_LIMIT_EXCEEDED,
            f"Holder already has {MAX_SAVED_REFERENCE_COUNT} saved references",
            {"maxCount": MAX_SAVED_REFERENCE_COUNT},
        )
    row = {
        "id": generate_id(),
        "user_id": user_id,
        "biller_id": bill.biller.id,
        "reference": bill.reference,
        "alias": body.alias,
    }
    transaction.execute(saved_references.insert(), row)
    return _get_saved_reference(transaction, user_id, row["id"])


def rename_saved_reference(
    transaction: Transaction, user_id: str, saved_id: str, alias: str
) -> SavedReference:
    transaction.execute(_UPDATE_ONE, {"owner_id": user_id, "saved_id": saved_id, "alias": alias})
    return _get_saved_reference(transaction, user_id, saved_id)


def delete_saved_reference(transaction: Transaction, user_id: str, saved_id: str) -> None:
    _get_saved_reference(transaction, user_id, saved_id)
    transaction.execute(_DELETE_ONE, {"owner_id": user_id, "saved_id": saved_id})


def erase_saved_references(transaction: Transaction, user_id: str) -> None:
    transaction.execute(_DELETE_ALL, {"owner_id": user_id})


def _get_saved_reference(transaction: Transaction, user_id: str, saved_id: str) -> SavedReference:
    parameters = {"owner_id": user_id, "saved_id": saved_id}
    item = transaction.find_model(SavedReference, _SELECT_ONE, parameters)
    if item is None:
        raise DomainError(ErrorCode.NOT_FOUND, "Holder has no saved reference with this id")
    return item
