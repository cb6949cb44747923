"""Two holders who stand near the centre of the bundled map and exchange money with the others."""

from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import date, timedelta
from pathlib import Path

from fastapi import Request, Response
from pydantic import TypeAdapter
from sqlalchemy import select

from cauce.clock import get_day_start
from cauce.database import Database, Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.schemas import AmountCents, ApiModel
from cauce.transfers.radar import set_visibility, store_presence
from cauce.transfers.recipients import issue_recipient_token
from cauce.transfers.schemas import Position
from cauce.transfers.service import lock_parties, send_transfer
from cauce.users.models import users
from dev.server.history import travel_to_time
from dev.server.holders import create_sample_holder
from dev.server.inbox import sort_inbox
from dev.server.institution import import_roster_entry
from dev.server.schemas import Login, NewHolder, NewRosterEntry

NEIGHBOR_BALANCE_CENTS = 2_000_000
HISTORY_TRANSFER_CENTS = 20_000


class Neighbor(ApiModel):
    roster_entry: NewRosterEntry
    login: Login
    position: Position


class NeighborTransfer(ApiModel):
    username: str
    amount_cents: AmountCents


NEIGHBORS = TypeAdapter(list[Neighbor]).validate_json(
    (Path(__file__).parents[1] / "data" / "neighbors.json").read_bytes()
)


def create_neighbors(database: Database, today: date) -> None:
    for neighbor in NEIGHBORS:
        import_roster_entry(database, neighbor.roster_entry)
        holder = NewHolder(
            curp=neighbor.roster_entry.curp,
            login=neighbor.login,
            balance_cents=NEIGHBOR_BALANCE_CENTS,
        )
        create_sample_holder(database, today, holder)
        with database.begin_write() as transaction:
            set_visibility(transaction, _get_user_id(transaction, neighbor.login.username), True)


def create_transfer_history(database: Database, today: date, username: str) -> None:
    """Add a transfer each way, which leaves the balance as it was."""
    sender, recipient = (neighbor.login.username for neighbor in NEIGHBORS)
    with database.begin_write() as transaction:
        for days_ago, usernames in ((5, (username, recipient)), (1, (sender, username))):
            evening = get_day_start(today - timedelta(days=days_ago)) + timedelta(minutes=1120)
            _transfer(travel_to_time(transaction, evening), *usernames, HISTORY_TRANSFER_CENTS)
        sort_inbox(transaction, _get_user_id(transaction, username))


def send_from_neighbor(transaction: Transaction, transfer: NeighborTransfer) -> None:
    _transfer(transaction, NEIGHBORS[0].login.username, transfer.username, transfer.amount_cents)


async def keep_neighbors_present(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    """Middleware that publishes the neighbours' positions before a search, as their apps would."""
    if request.url.path == "/radar/nearby":
        # A rate limit means that the positions are fresh.
        with suppress(DomainError):
            await request.app.state.database.run_write_transaction(_store_presences)
    return await call_next(request)


def _store_presences(transaction: Transaction) -> None:
    for neighbor in NEIGHBORS:
        user_id = _get_user_id(transaction, neighbor.login.username)
        store_presence(transaction, user_id, neighbor.position)


def _transfer(transaction: Transaction, sender: str, recipient: str, amount_cents: int) -> None:
    token = issue_recipient_token(transaction, _get_user_id(transaction, recipient))
    parties = lock_parties(transaction, _get_user_id(transaction, sender), token)
    send_transfer(transaction, parties, amount_cents)


def _get_user_id(transaction: Transaction, username: str) -> str:
    user_id = transaction.execute(select(users.c.id).where(users.c.username == username)).scalar()
    if user_id is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"No holder has the username {username!r}")
    return str(user_id)
