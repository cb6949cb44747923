"""Random identifiers, keyed hashes and encryption at rest."""

import hashlib
import hmac
import json
import secrets
import time

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

NONCE_LENGTH = 12


def generate_id() -> str:
    """Return an opaque id. Ids sort by creation, so inserts append to their index."""
    return f"{time.time_ns():016x}{secrets.token_hex(8)}"


def generate_digits(digit_count: int) -> str:
    return str(secrets.randbelow(10**digit_count)).zfill(digit_count)


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> bytes:
    """Hash a value of `generate_token`, whose 256 random bits need no key or salt."""
    return hashlib.sha256(token.encode()).digest()


def _derive_key(secret_key: str, label: bytes) -> bytes:
    return HKDF(SHA256(), length=32, salt=None, info=label).derive(secret_key.encode())


class Keyring:
    """Keys derived from the secret key. `purpose` keeps a value from being valid elsewhere."""

    def __init__(self, secret_key: str) -> None:
        self._hash_key = _derive_key(secret_key, b"cauce hash")
        self._cipher = AESGCM(_derive_key(secret_key, b"cauce encryption"))

    def compute_hash(self, purpose: str, *values: str) -> bytes:
        return hmac.digest(self._hash_key, json.dumps([purpose, *values]).encode(), "sha256")

    def verify_hash(self, expected_hash: bytes, purpose: str, *values: str) -> bool:
        return hmac.compare_digest(expected_hash, self.compute_hash(purpose, *values))

    def encrypt(self, purpose: str, plaintext: str) -> bytes:
        nonce = secrets.token_bytes(NONCE_LENGTH)
        return nonce + self._cipher.encrypt(nonce, plaintext.encode(), purpose.encode())

    def decrypt(self, purpose: str, ciphertext: bytes) -> str:
        nonce, payload = ciphertext[:NONCE_LENGTH], ciphertext[NONCE_LENGTH:]
        return self._cipher.decrypt(nonce, payload, purpose.encode()).decode()
