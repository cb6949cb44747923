from sqlalchemy import BigInteger, Column, Date, Double, ForeignKey, Index, Integer, Table

from cauce.columns import ID_TYPE, UtcDateTime, metadata

# A holder's last position. It is listed only while `users.radar_visible` is set.
radar_presences = Table(
    "radar_presences",
    metadata,
    Column("user_id", ID_TYPE, ForeignKey("users.id"), primary_key=True),
    Column("lat", Double, nullable=False),
    Column("lng", Double, nullable=False),
    # The grid row of `lat`, so that a search is three index ranges over `lng`.
    Column("grid_row", Integer, nullable=False),
    Column("updated_at", UtcDateTime, nullable=False, index=True),
    Index(None, "grid_row", "lng"),
)

# What each account sent on the last day that it sent anything.
daily_transfer_totals = Table(
    "daily_transfer_totals",
    metadata,
    Column("account_id", ID_TYPE, ForeignKey("accounts.id"), primary_key=True),
    Column("day", Date, nullable=False),
    Column("total_cents", BigInteger, nullable=False),
)
