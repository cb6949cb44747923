"""The one path that every money route takes, in one transaction.

Authenticate, claim the idempotency key, lock the account, verify the PIN, run the operation,
store its outcome, render. An `operation` returns a movement id, and `render` builds the response
from that id, for the first request and for every replay.
"""

from collections.abc import Callable, Collection
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Header

from cauce.api.callers import Caller, HolderCaller, PartnerCaller
from cauce.auth.pins import verify_pin
from cauce.auth.sessions import authenticate_holder
from cauce.database import Result, Transaction
from cauce.idempotency.service import ScopedKey, execute_once
from cauce.ledger.accounts import LockedAccount, lock_account
from cauce.partners.models import PartnerType
from cauce.partners.service import AuthenticatedPartner, authenticate_partner, authorize_partner
from cauce.schemas import ApiModel, DebitBody

Locked = TypeVar("Locked")
IdempotencyKey = Annotated[UUID, Header(alias="Idempotency-Key")]
HolderOperation = Callable[[Transaction, LockedAccount], str]
# Takes the account id and the movement id.
HolderRenderer = Callable[[Transaction, str, str], Result]


async def run_debit(
    holder: HolderCaller,
    key: UUID,
    body: DebitBody,
    operation: HolderOperation,
    *,
    render: HolderRenderer[Result],
) -> Result:
    return await run_holder_operation(holder, key, body, lock_account, operation, render)


async def run_credit(
    holder: HolderCaller, key: UUID, operation: HolderOperation, *, render: HolderRenderer[Result]
) -> Result:
    """Like `run_debit`, for a request that has no body and needs no PIN."""
    return await run_holder_operation(holder, key, None, lock_account, operation, render)


async def run_partner_operation(
    caller: PartnerCaller,
    key: UUID,
    body: ApiModel,
    operation: Callable[[Transaction, AuthenticatedPartner], str],
    *,
    render: Callable[[Transaction, str], Result],
    allowed_types: Collection[PartnerType],
) -> Result:
    """Run a partner's request. Only `operation` can find the account, so it takes the lock."""
    request_text = _describe_request(caller, body)

    def execute_request(transaction: Transaction) -> Result:
        partner = authenticate_partner(transaction, caller.token)
        movement_id = execute_once(
            transaction,
            ScopedKey(partner.id, str(key)),
            request_text,
            authorize=lambda: authorize_partner(transaction, partner, allowed_types),
            operation=lambda _: operation(transaction, partner),
        )
        return render(transaction, movement_id)

    return await caller.database.run_write_transaction(execute_request)


async def run_holder_operation(
    holder: HolderCaller,
    key: UUID,
    body: DebitBody | None,
    lock: Callable[[Transaction, str], Locked],
    operation: Callable[[Transaction, Locked], str],
    render: HolderRenderer[Result],
) -> Result:
    """`lock` takes the holder's id and locks every account that `operation` will write."""
    request_text = _describe_request(holder, body)

    def execute_request(transaction: Transaction) -> Result:
        session = authenticate_holder(transaction, holder.token)

        def authorize() -> Locked:
            locked = lock(transaction, session.user_id)
            if body is not None:
                verify_pin(transaction, session, body.pin)
            return locked

        movement_id = execute_once(
            transaction,
            ScopedKey(session.user_id, str(key)),
            request_text,
            authorize=authorize,
            operation=lambda locked: operation(transaction, locked),
        )
        return render(transaction, session.user_id, movement_id)

    return await holder.database.run_write_transaction(execute_request)


def _describe_request(caller: Caller, body: ApiModel | None) -> str:
    """Return what identifies a request. Without defaults, a new optional field changes nothing."""
    body_json = body.model_dump_json(exclude={"pin"}, exclude_defaults=True) if body else ""
    return f"{caller.request.method} {caller.request.scope['path']} {body_json}"
