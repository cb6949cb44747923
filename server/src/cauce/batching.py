"""Threads that serve all their queued jobs with one transaction.

SQLite calls release the GIL constantly, so a thread hand-off per request costs more than the
request's queries. A batch shares that cost, and a batch of writes also shares one fsync.
"""

import asyncio
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import AbstractContextManager, suppress
from functools import partial
from queue import Empty, SimpleQueue
from typing import Any, Generic, TypeVar

Resource = TypeVar("Resource")
Result = TypeVar("Result")
QueuedJob = tuple[Callable[[Resource], Any], Future[Any]]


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
        self._max_batch_size = max_batch_size
        self._queue: SimpleQueue[QueuedJob[Resource]] = SimpleQueue()
        self._threads = ThreadPoolExecutor(thread_count, "database")

    def submit_job(self, job: Callable[[Resource], Result]) -> asyncio.Future[Result]:
        future: Future[Result] = Future()
        self._queue.put((job, future))
        self._threads.submit(self._run_batch)
        return asyncio.wrap_future(future)

    def count_queued_jobs(self) -> int:
        return self._queue.qsize()

    def shutdown(self) -> None:
        self._threads.shutdown()

    def _take_batch(self) -> list[QueuedJob[Resource]]:
        batch: list[QueuedJob[Resource]] = []
        with suppress(Empty):
            while len(batch) < self._max_batch_size:
                job, future = self._queue.get_nowait()
                if future.set_running_or_notify_cancel():
                    batch.append((job, future))
        return batch

    def _run_batch(self) -> None:
        batch = self._take_batch()
        if not batch:
            return
        try:
            with self._open_batch() as resource:
                publishers = [_run_job(job, future, resource) for job, future in batch]
        except Exception as error:
            publishers = [partial(future.set_exception, error) for _job, future in batch]
        for publish_outcome in publishers:
            publish_outcome()


def _run_job(
    job: Callable[[Resource], Result], future: Future[Result], resource: Resource
) -> Callable[[], None]:
    """Run `job` and return the function that publishes its outcome."""
    try:
        return partial(future.set_result, job(resource))
    except BatchAbortedError:
        raise
    except Exception as error:
        return partial(future.set_exception, error)
