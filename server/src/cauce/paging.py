"""Keyset pagination."""

from collections.abc import Callable
from typing import TypeVar

Item = TypeVar("Item")

PAGE_SIZE = 20
# The extra row shows whether another page follows.
PAGE_QUERY_LIMIT = PAGE_SIZE + 1


def split_page(
    items: list[Item], get_cursor: Callable[[Item], str]
) -> tuple[list[Item], str | None]:
    """Return the page of a query limited to `PAGE_QUERY_LIMIT`, and the next page's cursor."""
    page = items[:PAGE_SIZE]
    return page, get_cursor(page[-1]) if len(items) > PAGE_SIZE else None
