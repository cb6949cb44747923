"""The real application on a real database, with a manual clock and a manual worker."""

import asyncio
from datetime import UTC, datetime, timedelta

from fastapi.testclient import TestClient
from sqlalchemy import select

from cauce.app import create_app
from cauce.config import Settings
from cauce.gateways import Gateways

SECRET_KEY = "test-secret-key-of-32-characters"
START_TIME = datetime(2027, 1, 15, 18, 0, tzinfo=UTC)


def build_settings(database_url, **overrides):
    return Settings(**{"secret_key": SECRET_KEY, "database_url": database_url, **overrides})


class ManualClock:
    def __init__(self):
        self.time = START_TIME

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.emails = []

    def send_email(self, email):
        self.emails.append(email)


class ServerDatabase:
    """Direct access to the `database` of a server."""

    def execute(self, statement):
        with self.database.begin_write() as transaction:
            transaction.execute(statement)

    def fetch_rows(self, table):
        with self.database.begin_read() as transaction:
            return transaction.execute(select(table).order_by(*table.primary_key)).all()


class Server(ServerDatabase):
    def __init__(self, settings, mailer=None, biller_gateway=None):
        self.clock = ManualClock()
        self.mailer = mailer or RecordingMailer()
        self.app = create_app(
            settings, self.clock, Gateways(mailer=self.mailer, biller=biller_gateway)
        )
        self.database = self.app.state.database
        self.client = TestClient(self.app)

    def deliver_outbox(self):
        asyncio.run(self.app.state.worker.deliver_emails())
        asyncio.run(self.app.state.worker.deliver_pushes())

    def resend_bill_payments(self):
        asyncio.run(self.app.state.worker.resend_bill_payments())

    def finalize_holds(self):
        asyncio.run(self.app.state.worker.finalize_holds())

    def delete_expired_rows(self):
        asyncio.run(self.app.state.worker.delete_expired_rows())

    def receive_emails(self):
        self.deliver_outbox()
        return self.mailer.emails

    def close(self):
        self.client.close()
        self.database.close()
