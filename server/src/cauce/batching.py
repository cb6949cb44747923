"""Threads that serve all their queued jobs with one transaction.

SQLite calls release the GIL constantly, so a thread hand-off per request costs more than the
request's queries. A batch shares that cost, and a batch of writes also shares one fsync.
"""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager, suppress
from functools import partial
from queue import Empty, SimpleQueue
from typing import Any, Generic, TypeVar

Resource = TypeVar("Resource")
Result = TypeVar("Result")
QueuedJob = tuple[Callable[[Resource], Any], asyncio.Future[Any]]


class BatchAbortedError(Exception):
    """Raised by a job that has left the batch's resource unusable."""


class BatchExecutor(Generic[Resource]):
    """Calls each job with the resource that `open_batch` yields.

    No outcome is published before that context has exited. If it fails, so does every job.
    """

    def __init__(
        self,
        open_batch: Callable[[], AbstractContextManager[Resource]],
        thread_count: int,
        max_batch_size: int,
    ) -> None:
        self._open_batch = open_batch
        self._thread_count = thread_count
        self._max_batch_size = max_batch_size
        self._queue: SimpleQueue[QueuedJob[Resource]] = SimpleQueue()
        self._threads = ThreadPoolExecutor(thread_count, "database")
        self._is_dispatch_scheduled = False

    def submit_job(self, job: Callable[[Resource], Result]) -> asyncio.Future[Result]:
        loop = asyncio.get_running_loop()
        future: asyncio.Future[Result] = loop.create_future()
        self._queue.put((job, future))
        # Deferred, so that all requests of this loop iteration can join the batch.
        if not self._is_dispatch_scheduled:
            self._is_dispatch_scheduled = True
            loop.call_soon(self._dispatch_jobs)
        return future

    def count_queued_jobs(self) -> int:
        return self._queue.qsize()

    def shutdown(self) -> None:
        self._threads.shutdown()

    def _dispatch_jobs(self) -> None:
        self._is_dispatch_scheduled = False
        for _ in range(min(self._thread_count, self._queue.qsize())):
            self._threads.submit(self._drain_queue)

    def _drain_queue(self) -> None:
        while batch := self._take_batch():
            self._run_batch(batch)

    def _take_batch(self) -> list[QueuedJob[Resource]]:
        batch: list[QueuedJob[Resource]] = []
        with suppress(Empty):
            while len(batch) < self._max_batch_size:
                job, future = self._queue.get_nowait()
                if not future.cancelled():
                    batch.append((job, future))
        return batch

    def _run_batch(self, batch: list[QueuedJob[Resource]]) -> None:
        try:
            with self._open_batch() as resource:
                publishers = [_run_job(job, future, resource) for job, future in batch]
        except Exception as error:
            publishers = [partial(future.set_exception, error) for _job, future in batch]
        for (_job, future), publish_outcome in zip(batch, publishers, strict=True):
            # Raised if the loop has closed, in which case nothing awaits the outcome.
            with suppress(RuntimeError):
                future.get_loop().call_soon_threadsafe(_publish_if_pending, future, publish_outcome)


def _publish_if_pending(future: asyncio.Future[Any], publish_outcome: Callable[[], None]) -> None:
    if not future.cancelled():
        publish_outcome()


def _run_job(
    job: Callable[[Resource], Result], future: asyncio.Future[Result], resource: Resource
) -> Callable[[], None]:
    """Run `job` and return the function that publishes its outcome."""
    try:
        return partial(future.set_result, job(resource))
    except BatchAbortedError:
        raise
    except Exception as error:
        return partial(future.set_exception, error)
