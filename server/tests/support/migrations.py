"""Migrations in separate processes, since Alembic keeps its context in a global."""

from multiprocessing import get_context

from cauce.migrations.runner import migrate_database
from tests.support.processes import TIMEOUT_SECONDS


def _migrate_after_barrier(barrier, settings):
    barrier.wait(TIMEOUT_SECONDS)
    migrate_database(settings)


def migrate_concurrently(settings, process_count):
    """Return the exit codes. The barrier keeps start-up time from separating the processes."""
    context = get_context("spawn")
    barrier = context.Barrier(process_count)
    processes = [
        context.Process(target=_migrate_after_barrier, args=[barrier, settings], daemon=True)
        for _ in range(process_count)
    ]
    for process in processes:
        process.start()
    for process in processes:
        process.join(TIMEOUT_SECONDS)
    return [process.exitcode for process in processes]
