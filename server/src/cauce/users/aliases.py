"""The name by which other holders know a holder."""

from cauce.crypto import Keyring

TAG_DIGIT_COUNT = 4


def build_alias(keyring: Keyring, user_id: str, given_name: str, curp: str) -> str:
    """Return an alias such as "María G. · 5214". A CURP starts with the surname's initial."""
    tag = int.from_bytes(keyring.compute_hash("alias_tag", user_id)) % 10**TAG_DIGIT_COUNT
    return f"{given_name} {curp[0]}. · {tag:0{TAG_DIGIT_COUNT}}"
