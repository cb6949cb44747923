"""Decides whether a request may queue work.

The decision precedes the request's first transaction, so a refused request has changed nothing.
The later transactions of an admitted request, and those of the worker, are never refused.
"""

from starlette.types import Scope

from cauce.api.rate_limit import AddressRateLimiter, TokenRateLimiter
from cauce.clock import Clock
from cauce.config import Settings
from cauce.database import Database
from cauce.errors import ServerBusyError

MAX_QUEUED_JOBS = 1024
REFRESHES_PER_MINUTE = 60
# Every open app behind a carrier NAT presents a token, while few of them sign in.
TOKENS_PER_ANONYMOUS_REQUEST = 10


def _get_address(scope: Scope) -> str:
    client = scope.get("client")
    return client[0] if client else ""


class AdmissionControl:
    def __init__(self, settings: Settings, clock: Clock, database: Database) -> None:
        self._read_executor = database.read_executor
        self._write_executor = database.write_executor
        self._anonymous_limiter = AddressRateLimiter(
            settings.anonymous_requests_per_minute, "anonymous requests per address", clock
        )
        max_tokens = settings.anonymous_requests_per_minute * TOKENS_PER_ANONYMOUS_REQUEST
        self._token_limiters = {
            kind: TokenRateLimiter(max_count, f"requests per {kind}", clock, max_tokens)
            for kind, max_count in (
                ("holderAccessToken", settings.holder_requests_per_minute),
                ("partnerApiKey", settings.partner_requests_per_minute),
                ("refreshToken", REFRESHES_PER_MINUTE),
            )
        }

    def admit_anonymous_request(self, scope: Scope) -> None:
        self._require_capacity(scope)
        self._anonymous_limiter.count_request(_get_address(scope))

    def admit_token_request(self, scope: Scope, token_kind: str, token: str) -> None:
        self._require_capacity(scope)
        self._token_limiters[token_kind].count_request(token, _get_address(scope))

    def _require_capacity(self, scope: Scope) -> None:
        # A write backlog spares GET requests, so holders can still read balances and outcomes.
        if self._read_executor.count_queued_jobs() >= MAX_QUEUED_JOBS or (
            scope["method"] != "GET" and self._write_executor.count_queued_jobs() >= MAX_QUEUED_JOBS
        ):
            raise ServerBusyError("database")
