"""Keeps validated rows on disk, so that memory use does not grow with the file."""

import heapq
import pickle
import tempfile
from collections.abc import Iterable, Iterator
from contextlib import ExitStack, contextmanager
from itertools import chain, islice
from typing import Any, TypeVar

SORT_RUN_ROW_COUNT = 50_000
SORT_BATCH_ROW_COUNT = 500

ItemT = TypeVar("ItemT")
TupleT = TypeVar("TupleT", bound=tuple[Any, ...])


def split_batches(items: Iterable[ItemT], batch_size: int) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, batch_size)):
        yield batch


@contextmanager
def spool_items(items: Iterable[ItemT]) -> Iterator[Iterator[ItemT]]:
    """Consume all of `items` on entry, and yield an iterator that reads them back."""
    with tempfile.TemporaryFile() as file:
        item_count = 0
        for item in items:
            pickle.dump(item, file)
            item_count += 1
        file.seek(0)
        # The file has no name, so it holds only what this process wrote.
        yield (pickle.load(file) for _ in range(item_count))  # noqa: S301


@contextmanager
def sort_on_disk(items: Iterable[TupleT]) -> Iterator[Iterator[TupleT]]:
    """Consume all of `items` on entry, and yield them in order (an external merge sort)."""
    with ExitStack() as stack:
        runs = [
            stack.enter_context(spool_items(split_batches(sorted(run), SORT_BATCH_ROW_COUNT)))
            for run in split_batches(items, SORT_RUN_ROW_COUNT)
        ]
        yield heapq.merge(*map(chain.from_iterable, runs))
