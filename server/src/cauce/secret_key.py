"""Binds a database to its secret key: another key could read none of its PINs or codes."""

from sqlalchemy import Column, Integer, LargeBinary, Table, select

from cauce.columns import metadata
from cauce.database import Transaction
from cauce.errors import ConfigurationError

HASH_PURPOSE = "secret_key_fingerprint"

secret_key_fingerprints = Table(
    "secret_key_fingerprints",
    metadata,
    Column("id", Integer, primary_key=True, autoincrement=False),
    Column("fingerprint", LargeBinary, nullable=False),
)


def record_secret_key(transaction: Transaction) -> None:
    """Store the key's fingerprint, unless the database already has one."""
    fingerprint = transaction.keyring.compute_hash(HASH_PURPOSE)
    transaction.insert_if_absent(secret_key_fingerprints, {"id": 1, "fingerprint": fingerprint})


def verify_secret_key(transaction: Transaction) -> None:
    fingerprint = transaction.execute(select(secret_key_fingerprints.c.fingerprint)).scalar_one()
    if not transaction.keyring.verify_hash(fingerprint, HASH_PURPOSE):
        raise ConfigurationError("CAUCE_SECRET_KEY is not the key this database was created with")
