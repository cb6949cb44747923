from datetime import date, datetime

from cauce.schemas import ApiModel
from cauce.users.models import UserStatus


class User(ApiModel):
    id: str
    curp: str
    full_name: str
    given_name: str
    birth_date: date
    email: str | None
    # Recovery codes and security notices go only here.
    verified_email: str | None
    username: str
    status: UserStatus
    has_pin: bool
    alias: str
    radar_visible: bool
    created_at: datetime
