"""Background jobs. Every server process runs them, so each is safe to run concurrently."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial

import structlog

from cauce.attempts import delete_elapsed_counters
from cauce.auth.sessions import delete_expired_sessions
from cauce.benefits.announcements import announce_deposits
from cauce.bills.payments import resend_payments
from cauce.database import Database
from cauce.gateways import Gateways
from cauce.ledger.holds import finalize_expired_holds
from cauce.notifications.email import EMAIL_TOPIC, deliver_email
from cauce.notifications.push import PUSH_TOPIC
from cauce.outbox.service import deliver_messages
from cauce.registration.service import delete_expired_registration_tokens
from cauce.registration.verification import delete_expired_codes
from cauce.transfers.radar import delete_stale_presences
from cauce.withdrawals.atm_sessions import delete_unused_atm_sessions

logger = structlog.get_logger()


class Worker:
    def __init__(self, database: Database, gateways: Gateways) -> None:
        self._database = database
        self._biller_gateway = gateways.biller
        self._mailer = gateways.mailer
        self._push_sender = gateways.push_sender

    async def deliver_emails(self) -> None:
        await deliver_messages(self._database, EMAIL_TOPIC, partial(deliver_email, self._mailer))

    async def deliver_pushes(self) -> None:
        if self._push_sender:
            await deliver_messages(self._database, PUSH_TOPIC, self._push_sender.send_push)

    async def resend_bill_payments(self) -> None:
        if self._biller_gateway:
            await resend_payments(self._database, self._biller_gateway)

    async def finalize_holds(self) -> None:
        while await self._database.run_write_transaction(finalize_expired_holds):
            pass

    async def announce_deposits(self) -> None:
        while await self._database.run_write_transaction(announce_deposits):
            pass

    async def delete_expired_rows(self) -> None:
        for delete_rows in (
            delete_elapsed_counters,
            delete_expired_sessions,
            delete_expired_codes,
            delete_expired_registration_tokens,
            delete_unused_atm_sessions,
            delete_stale_presences,
        ):
            await self._database.run_write_transaction(delete_rows)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """Give each job its own task, so that a slow SMTP server delays no other job."""
        tasks = [
            asyncio.create_task(_repeat_job(self.deliver_emails, interval_seconds=0.5)),
            asyncio.create_task(_repeat_job(self.deliver_pushes, interval_seconds=0.5)),
            asyncio.create_task(_repeat_job(self.finalize_holds, interval_seconds=5)),
            asyncio.create_task(_repeat_job(self.resend_bill_payments, interval_seconds=2)),
            asyncio.create_task(_repeat_job(self.announce_deposits, interval_seconds=5)),
            asyncio.create_task(_repeat_job(self.delete_expired_rows, interval_seconds=60)),
        ]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)


async def _repeat_job(job: Callable[[], Awaitable[None]], interval_seconds: float) -> None:
    while True:
        try:
            await job()
        except Exception:
            logger.exception("job_failed", job=job.__name__)
        await asyncio.sleep(interval_seconds)
