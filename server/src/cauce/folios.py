"""The short references that holders read to support."""

import secrets

from sqlalchemy import Table

from cauce.database import Parameters, Transaction

# Crockford's base 32, which has no letter that reads as a digit.
FOLIO_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"


def _generate_folio() -> str:
    text = "".join(FOLIO_ALPHABET[byte % len(FOLIO_ALPHABET)] for byte in secrets.token_bytes(10))
    return f"{text[:4]}-{text[4:8]}-{text[8:]}"


def insert_with_folio(
    transaction: Transaction, table: Table, values: Parameters, prefix: str = ""
) -> str:
    """Insert a row and return its new folio, such as 7K4M-92QD-81. No other key may conflict."""
    while True:
        folio = prefix + _generate_folio()
        if transaction.insert_if_absent(table, {**values, "folio": folio}):
            return folio
