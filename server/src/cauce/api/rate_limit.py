"""The limit on requests without credentials, per client address and per process."""

from collections import Counter
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from cauce.clock import Clock
from cauce.errors import DomainError, ErrorCode

WINDOW = timedelta(minutes=1)


def _group_address(address: str) -> str:
    """Map an IPv6 address to its /64, since one subscriber controls all of it."""
    try:
        parsed = IPv6Address(address)
    except ValueError:
        return address
    return str(parsed.ipv4_mapped or IPv6Network((int(parsed), 64), strict=False))


class AddressRateLimiter:
    """Counts in fixed windows, so it holds only the addresses of the current minute."""

    def __init__(self, requests_per_minute: int, clock: Clock) -> None:
        self._requests_per_minute = requests_per_minute
        self._clock = clock
        self._window_start = clock.now()
        self._request_counts: Counter[str] = Counter()

    def count_request(self, address: str) -> None:
        now = self._clock.now()
        if not self._window_start <= now < self._window_start + WINDOW:
            self._window_start = now
            self._request_counts.clear()
        group = _group_address(address)
        self._request_counts[group] += 1
        if self._request_counts[group] > self._requests_per_minute:
            raise DomainError(
                ErrorCode.RATE_LIMITED,
                f"Address exceeded {self._requests_per_minute} anonymous requests per minute",
                {"retryAt": self._window_start + WINDOW},
            )
