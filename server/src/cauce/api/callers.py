"""Route dependencies for each kind of caller.

A dependency only reads the bearer token. It is checked inside the route's own transaction, so
a request takes one executor hop and cannot act on a session that ended while it was queued.
"""

from collections.abc import Callable
from typing import Annotated, Concatenate, Generic, TypeVar

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param

from cauce.auth.pins import verify_pin
from cauce.auth.sessions import authenticate_holder
from cauce.database import Arguments, Database, Result, Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount, lock_account


class Caller:
    def __init__(self, request: Request, token: str) -> None:
        self.request = request
        self.token = token
        self.database: Database = request.app.state.database


class PartnerCaller(Caller):
    """A caller whose token is a partner's API key."""


class HolderCaller(Caller):
    """Runs `function(transaction, user_id, ...)` for the holder of the access token."""

    async def run_read(
        self,
        function: Callable[Concatenate[Transaction, str, Arguments], Result],
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> Result:
        return await self.database.run_read_transaction(self._bind(function), *args, **kwargs)

    async def run_write(
        self,
        function: Callable[Concatenate[Transaction, str, Arguments], Result],
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> Result:
        def call_function(transaction: Transaction) -> Result:
            lock_account(transaction, authenticate_holder(transaction, self.token).user_id)
            # Authenticates again: a freeze, recovery or erasure that held the lock ends sessions.
            return self._bind(function)(transaction, *args, **kwargs)

        return await self.database.run_write_transaction(call_function)

    async def run_with_pin(
        self, pin: str, function: Callable[[Transaction, LockedAccount], Result]
    ) -> Result:
        """Run a request that needs the PIN and moves no money. It locks in a debit's order."""

        def call_function(transaction: Transaction) -> Result:
            session = authenticate_holder(transaction, self.token)
            account = lock_account(transaction, session.user_id)
            verify_pin(transaction, session, pin)
            return function(transaction, account)

        return await self.database.run_write_transaction(call_function)

    def _bind(
        self, function: Callable[Concatenate[Transaction, str, Arguments], Result]
    ) -> Callable[Concatenate[Transaction, Arguments], Result]:
        def call_function(
            transaction: Transaction, /, *args: Arguments.args, **kwargs: Arguments.kwargs
        ) -> Result:
            session = authenticate_holder(transaction, self.token)
            return function(transaction, session.user_id, *args, **kwargs)

        return call_function


CallerType = TypeVar("CallerType", bound=Caller)


class BearerScheme(SecurityBase, Generic[CallerType]):
    """One dependency that both declares the OpenAPI security scheme and builds the caller."""

    def __init__(self, scheme_name: str, caller_class: type[CallerType]) -> None:
        self.model = HTTPBearer()
        self.scheme_name = scheme_name
        self._caller_class = caller_class

    async def __call__(self, request: Request) -> CallerType:
        scheme, token = get_authorization_scheme_param(request.headers.get("authorization"))
        if scheme.lower() != "bearer" or not token:
            raise DomainError(ErrorCode.INVALID_TOKEN, "Authorization header has no bearer token")
        request.app.state.admission.admit_token_request(request.scope, self.scheme_name, token)
        return self._caller_class(request, token)


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


async def admit_anonymous_request(request: Request) -> None:
    request.app.state.admission.admit_anonymous_request(request.scope)


def admit_refresh_token(request: Request, token: str) -> None:
    request.app.state.admission.admit_token_request(request.scope, "refreshToken", token)


holder_scheme = BearerScheme("holderAccessToken", HolderCaller)
partner_scheme = BearerScheme("partnerApiKey", PartnerCaller)

Holder = Annotated[HolderCaller, Depends(holder_scheme)]
Partner = Annotated[PartnerCaller, Depends(partner_scheme)]
RequestDatabase = Annotated[Database, Depends(get_database)]
Anonymous = Depends(admit_anonymous_request)
