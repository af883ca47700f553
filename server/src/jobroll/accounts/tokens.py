"""Generation and hashing of sign-in tokens, sign-in codes and session tokens."""

import hashlib
import secrets

TOKEN_BYTE_COUNT = 32


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_secret(secret: str) -> bytes:
    return hashlib.sha256(secret.encode()).digest()
