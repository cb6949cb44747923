from enum import StrEnum

from sqlalchemy import Boolean, Column, Date, ForeignKey, Integer, LargeBinary, Table, Text

from cauce.columns import CURP_TYPE, ENUM_TYPE, ID_TYPE, UtcDateTime, metadata


class VerificationChannel(StrEnum):
    EMAIL = "email"
    INSTITUTION = "institution"
    # Proves an address to a signed-in holder's account, and never an identity.
    NEW_EMAIL = "newEmail"


roster_entries = Table(
    "roster_entries",
    metadata,
    Column("curp", CURP_TYPE, primary_key=True),
    Column("full_name", Text, nullable=False),
    Column("birth_date", Date, nullable=False),
    Column("email", Text),
    Column("accepted", Boolean, nullable=False),
)

# The latest code of each channel; a new one replaces it.
verification_codes = Table(
    "verification_codes",
    metadata,
    Column("curp", CURP_TYPE, primary_key=True),
    Column("channel", ENUM_TYPE, primary_key=True),
    Column("code_hash", LargeBinary, nullable=False),
    # Where an e-mailed code went, since a roster import can change the entry's address.
    Column("email", Text),
    Column("expires_at", UtcDateTime, nullable=False, index=True),
)

registration_tokens = Table(
    "registration_tokens",
    metadata,
    Column("token_hash", LargeBinary, primary_key=True),
    Column("curp", CURP_TYPE, ForeignKey("roster_entries.curp"), nullable=False),
    Column("verified_email", Text),
    # Keyed hash of the token and the password it registered, to recognize a repeated request.
    Column("request_hash", LargeBinary),
    Column("expires_at", UtcDateTime, nullable=False, index=True),
)

consents = Table(
    "consents",
    metadata,
    Column("user_id", ID_TYPE, ForeignKey("users.id"), primary_key=True),
    Column("document", ENUM_TYPE, primary_key=True),
    Column("version", Integer, primary_key=True, autoincrement=False),
    Column("accepted_at", UtcDateTime, nullable=False),
)
