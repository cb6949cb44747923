"""Runs each money request at most once, and remembers its outcome in the same transaction."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar

from sqlalchemy import Row, bindparam, delete, select, update

from cauce.database import Transaction
from cauce.errors import CommittingError, DomainError, ErrorCode
from cauce.idempotency.models import RequestStatus, idempotency_records
from cauce.idempotency.schemas import RequestOutcome
from cauce.schemas import ErrorBody

Authorization = TypeVar("Authorization")

_IS_RECORD = (idempotency_records.c.caller_id == bindparam("owner_id")) & (
    idempotency_records.c.idempotency_key == bindparam("key")
)
_SELECT_RECORD = select(idempotency_records).where(_IS_RECORD)
_UPDATE_RECORD = update(idempotency_records).where(_IS_RECORD)
_DELETE_RECORD = delete(idempotency_records).where(_IS_RECORD)


@dataclass(frozen=True)
class ScopedKey:
    caller_id: str
    idempotency_key: str

    def to_parameters(self) -> dict[str, str]:
        return {"owner_id": self.caller_id, "key": self.idempotency_key}


def execute_once(
    transaction: Transaction,
    key: ScopedKey,
    request_text: str,
    *,
    authorize: Callable[[], Authorization],
    operation: Callable[[Authorization], str],
) -> str:
    """Return the movement id of `operation`, running it only if `key` is new.

    A refusal from `authorize` (a wrong PIN) leaves the key unused. A refusal from `operation`
    undoes the operation's writes, unless it is a CommittingError, and every replay repeats it.
    """
    request_hash = transaction.keyring.compute_hash("idempotent_request", request_text)
    if not _insert_record(transaction, key, RequestStatus.COMPLETED, request_hash):
        return _replay_outcome(_get_record(transaction, key), request_hash)

    try:
        authorization = authorize()
    except CommittingError:
        transaction.execute(_DELETE_RECORD, key.to_parameters())
        raise

    try:
        with transaction.begin_savepoint():
            movement_id = operation(authorization)
    except DomainError as error:
        error_json = ErrorBody.from_error(error).model_dump_json()
        refusal = {"status": RequestStatus.REFUSED, "error_json": error_json}
        transaction.execute(_UPDATE_RECORD, key.to_parameters() | refusal)
        raise CommittingError(error.code, error.message, error.details) from error
    transaction.execute(_UPDATE_RECORD, key.to_parameters() | {"movement_id": movement_id})
    return movement_id


def get_outcome(transaction: Transaction, key: ScopedKey) -> RequestOutcome:
    record = _get_record(transaction, key)
    error = ErrorBody.model_validate_json(record.error_json) if record.error_json else None
    return RequestOutcome(status=record.status, movement_id=record.movement_id, error=error)


def cancel_request(transaction: Transaction, key: ScopedKey) -> RequestOutcome:
    """Block a request that has not arrived, or return the outcome of one that has."""
    _insert_record(transaction, key, RequestStatus.CANCELLED, request_hash=None)
    return get_outcome(transaction, key)


def _insert_record(
    transaction: Transaction, key: ScopedKey, status: RequestStatus, request_hash: bytes | None
) -> bool:
    """Claim `key`. If a concurrent transaction holds it, this waits for that one to end."""
    record = {
        "caller_id": key.caller_id,
        "idempotency_key": key.idempotency_key,
        "request_hash": request_hash,
        "status": status,
        "created_at": transaction.now,
    }
    return transaction.insert_if_absent(idempotency_records, record)


def _get_record(transaction: Transaction, key: ScopedKey) -> Row[*tuple[Any, ...]]:
    record = transaction.execute(_SELECT_RECORD, key.to_parameters()).first()
    if record is None:
        raise DomainError(ErrorCode.REQUEST_NOT_FOUND, "No request has used this idempotency key")
    return record


def _replay_outcome(record: Row[*tuple[Any, ...]], request_hash: bytes) -> str:
    if record.status == RequestStatus.CANCELLED:
        raise DomainError(ErrorCode.REQUEST_CANCELLED, "Idempotency-Key was cancelled")
    if record.request_hash != request_hash:
        raise DomainError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED, "Idempotency-Key was used for a different request"
        )
    if record.status == RequestStatus.REFUSED:
        error = ErrorBody.model_validate_json(record.error_json)
        raise DomainError(error.code, error.message, error.details)
    return str(record.movement_id)
