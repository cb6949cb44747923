"""The phones that receive a holder's push messages, one per session."""

from functools import cache

from sqlalchemy import Executable, bindparam, delete, select

from cauce.auth.sessions import authenticate_holder
from cauce.database import Transaction, build_insert
from cauce.notifications.models import devices
from cauce.notifications.schemas import Device

_IS_OWNED = devices.c.user_id == bindparam("user_id")
_SELECT_DEVICES = select(devices.c.push_token, devices.c.platform).where(_IS_OWNED)
_DELETE_DEVICES = delete(devices).where(_IS_OWNED)
_DELETE_SESSION_DEVICE = delete(devices).where(devices.c.session_id == bindparam("session_id"))


@cache
def _build_upsert(dialect_name: str) -> Executable:
    statement = build_insert(dialect_name, devices)
    return statement.on_conflict_do_update(
        index_elements=[devices.c.push_token],
        set_={name: statement.excluded[name] for name in ("session_id", "user_id", "platform")},
    )


def register_device(transaction: Transaction, access_token: str, device: Device) -> None:
    """Bind the token to this session, taking it from a holder who signed out while offline."""
    session = authenticate_holder(transaction, access_token)
    transaction.execute(_DELETE_SESSION_DEVICE, {"session_id": session.id})
    transaction.execute(
        _build_upsert(transaction.connection.dialect.name),
        {**dict(device), "session_id": session.id, "user_id": session.user_id},
    )


def list_devices(transaction: Transaction, user_id: str) -> list[Device]:
    return transaction.fetch_models(Device, _SELECT_DEVICES, {"user_id": user_id})


def erase_devices(transaction: Transaction, user_id: str) -> None:
    transaction.execute(_DELETE_DEVICES, {"user_id": user_id})
