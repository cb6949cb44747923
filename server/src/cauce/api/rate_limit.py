"""Request limits, counted per process in fixed one-minute windows."""

from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from cauce.clock import Clock
from cauce.errors import DomainError, ErrorCode

WINDOW = timedelta(minutes=1)
# Bounds the memory of a limiter, which starts a new window rather than hold more keys.
MAX_KEY_COUNT = 100_000


def _group_address(address: str) -> str:
    """Map an IPv6 address to its /64, since one subscriber controls all of it."""
    if ":" not in address:
        return address
    try:
        parsed = IPv6Address(address)
    except ValueError:
        return address
    return str(parsed.ipv4_mapped or IPv6Network((int(parsed), 64), strict=False))


class _RateLimiter:
    def __init__(self, max_count: int, description: str, clock: Clock) -> None:
        self._max_count = max_count
        self._description = description
        self._clock = clock
        self._start_window(clock.now())

    def _start_window(self, now: datetime) -> None:
        self._window_start, self._window_end = now, now + WINDOW
        self._counts: dict[str | int, int] = {}

    def _get_allowed_count(self, key: str | int) -> int:
        """Return the count of `key` in the current window, or raise if it is at the limit."""
        now = self._clock.now()
        if not self._window_start <= now < self._window_end or len(self._counts) >= MAX_KEY_COUNT:
            self._start_window(now)
        count = self._counts.get(key, 0)
        if count >= self._max_count:
            raise DomainError(
                ErrorCode.RATE_LIMITED,
                f"Limit of {self._max_count} {self._description} per minute exceeded",
                {"retryAt": self._window_end},
            )
        return count


class AddressRateLimiter(_RateLimiter):
    def count_request(self, address: str) -> None:
        key = _group_address(address)
        self._counts[key] = self._get_allowed_count(key) + 1


class TokenRateLimiter(_RateLimiter):
    """Counts by token, so that callers behind one carrier NAT do not share a limit.

    Tokens are not yet authenticated here, so each new one also counts against its address.
    """

    def __init__(
        self, max_count: int, description: str, clock: Clock, max_tokens_per_address: int
    ) -> None:
        super().__init__(max_count, description, clock)
        self._new_tokens = AddressRateLimiter(max_tokens_per_address, "tokens per address", clock)

    def count_request(self, token: str, address: str) -> None:
        key = hash(token)
        count = self._get_allowed_count(key)
        if count == 0:
            self._new_tokens.count_request(address)
        self._counts[key] = count + 1
