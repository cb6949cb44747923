"""Holders' positions. Other holders get only a rounded distance and bearing."""

from datetime import timedelta
from functools import cache

from sqlalchemy import Executable, bindparam, delete, select, update

from cauce.attempts import AttemptLimit
from cauce.database import Transaction, build_insert
from cauce.errors import DomainError, ErrorCode
from cauce.transfers import geometry
from cauce.transfers.models import radar_presences
from cauce.transfers.recipients import issue_recipient_token
from cauce.transfers.schemas import NearbyHolder, NearbyHolderList, Position
from cauce.users.aliases import build_alias
from cauce.users.models import users
from cauce.users.schemas import User
from cauce.users.service import get_user

RANGE_METERS = 200
PRESENCE_LIFETIME = timedelta(minutes=10)
DISTANCE_STEP_METERS = 25
BEARING_STEP_DEGREES = 45
MAX_NEARBY_COUNT = 50
UPDATE_LIMIT = AttemptLimit("radar_update", max_count=20, window=timedelta(minutes=1))
# Bounds the area that one account can search in a day.
RELOCATION_LIMIT = AttemptLimit("radar_relocation", max_count=60, window=timedelta(days=1))

_presences = radar_presences.c
_IS_OWNED = _presences.user_id == bindparam("owner_id")
_IS_STALE = _presences.updated_at <= bindparam("stale_at")
_SELECT_POSITION = select(_presences.lat, _presences.lng).where(_IS_OWNED, ~_IS_STALE)
_SELECT_CANDIDATES = (
    select(users.c.id, users.c.given_name, users.c.curp, _presences.lat, _presences.lng)
    .join_from(radar_presences, users)
    .where(
        _presences.grid_row.in_([bindparam("south"), bindparam("center"), bindparam("north")]),
        _presences.lng.between(bindparam("west"), bindparam("east")),
        ~_IS_OWNED,
        ~_IS_STALE,
        users.c.radar_visible,
    )
)
_UPDATE_USER = update(users).where(users.c.id == bindparam("user_id"))
_DELETE_PRESENCE = delete(radar_presences).where(_IS_OWNED)
_DELETE_STALE = delete(radar_presences).where(_IS_STALE)


@cache
def _build_upsert(dialect_name: str) -> Executable:
    statement = build_insert(dialect_name, radar_presences)
    return statement.on_conflict_do_update(
        index_elements=[_presences.user_id],
        set_={name: statement.excluded[name] for name in ("lat", "lng", "grid_row", "updated_at")},
    )


def set_visibility(transaction: Transaction, user_id: str, is_visible: bool) -> User:
    if is_visible:
        transaction.execute(_UPDATE_USER, {"user_id": user_id, "radar_visible": True})
    else:
        erase_presence(transaction, user_id)
    return get_user(transaction, user_id)


def erase_presence(transaction: Transaction, user_id: str) -> None:
    """Turn visibility off and delete the position."""
    transaction.execute(_UPDATE_USER, {"user_id": user_id, "radar_visible": False})
    transaction.execute(_DELETE_PRESENCE, {"owner_id": user_id})


def store_presence(transaction: Transaction, user_id: str, position: Position) -> None:
    """Store the position. For a holder who is not visible, it only centres their own search."""
    UPDATE_LIMIT.require_attempt(transaction, user_id)
    previous = _find_position(transaction, user_id)
    cell = geometry.get_grid_cell(position.lat, position.lng)
    if previous is None or geometry.get_grid_cell(previous.lat, previous.lng) != cell:
        RELOCATION_LIMIT.require_attempt(transaction, user_id)
    transaction.execute(
        _build_upsert(transaction.connection.dialect.name),
        {**dict(position), "user_id": user_id, "grid_row": cell[0], "updated_at": transaction.now},
    )


def list_nearby_holders(transaction: Transaction, user_id: str) -> NearbyHolderList:
    origin = _find_position(transaction, user_id)
    if origin is None:
        raise DomainError(
            ErrorCode.POSITION_REQUIRED, "No current position; call PUT /radar/presence first"
        )
    grid_row = geometry.get_grid_index(origin.lat)
    range_degrees = RANGE_METERS / geometry.get_meters_per_longitude_degree(origin.lat)
    search_area = {
        "owner_id": user_id,
        "stale_at": transaction.now - PRESENCE_LIFETIME,
        "south": grid_row - 1,
        "center": grid_row,
        "north": grid_row + 1,
        "west": origin.lng - range_degrees,
        "east": origin.lng + range_degrees,
    }
    matches = []
    for row in transaction.execute(_SELECT_CANDIDATES, search_area).all():
        distance_meters, bearing_degrees = geometry.measure_offset(origin, row.lat, row.lng)
        if distance_meters <= RANGE_METERS:
            alias = build_alias(transaction.keyring, row.id, row.given_name, row.curp)
            rounded_meters = _round_to_step(distance_meters, DISTANCE_STEP_METERS)
            matches.append(
                (max(rounded_meters, DISTANCE_STEP_METERS), alias, row.id, bearing_degrees)
            )
    # Sorting by the rounded distance keeps the order from revealing the exact one.
    items = [
        NearbyHolder(
            recipient_token=issue_recipient_token(transaction, holder_id),
            alias=alias,
            distance_meters=meters,
            bearing_degrees=_round_to_step(degrees, BEARING_STEP_DEGREES) % 360,
        )
        for meters, alias, holder_id, degrees in sorted(matches)[:MAX_NEARBY_COUNT]
    ]
    return NearbyHolderList(items=items)


def delete_stale_presences(transaction: Transaction) -> None:
    transaction.execute(_DELETE_STALE, {"stale_at": transaction.now - PRESENCE_LIFETIME})


def _find_position(transaction: Transaction, user_id: str) -> Position | None:
    parameters = {"owner_id": user_id, "stale_at": transaction.now - PRESENCE_LIFETIME}
    return transaction.find_model(Position, _SELECT_POSITION, parameters)


def _round_to_step(value: float, step: int) -> int:
    return round(value / step) * step
