from collections.abc import Callable
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from cauce.api.callers import Holder, partner_scheme
from cauce.api.routing import create_router
from cauce.auth.sessions import find_session
from cauce.database import Transaction
from cauce.idempotency import service
from cauce.idempotency.schemas import RequestOutcome
from cauce.idempotency.service import ScopedKey
from cauce.partners.service import authenticate_partner

router = create_router("requests")

KeyPath = Annotated[UUID, Path(alias="idempotencyKey")]
# Declares the second accepted credential in the OpenAPI document.
OrPartner = Depends(partner_scheme)


def _call_with_scoped_key(
    function: Callable[[Transaction, ScopedKey], RequestOutcome],
    token: str,
    key: UUID,
    transaction: Transaction,
) -> RequestOutcome:
    session = find_session(transaction, token)
    caller_id = session.user_id if session else authenticate_partner(transaction, token).id
    return function(transaction, ScopedKey(caller_id, str(key)))


@router.get("/requests/{idempotencyKey}", dependencies=[OrPartner])
async def get_request_outcome(key: KeyPath, caller: Holder) -> RequestOutcome:
    return await caller.database.run_read_transaction(
        partial(_call_with_scoped_key, service.get_outcome, caller.token, key)
    )


@router.post("/requests/{idempotencyKey}/cancel", dependencies=[OrPartner])
async def cancel_request(key: KeyPath, caller: Holder) -> RequestOutcome:
    return await caller.database.run_write_transaction(
        partial(_call_with_scoped_key, service.cancel_request, caller.token, key)
    )
