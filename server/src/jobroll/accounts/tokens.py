"""Generation and hashing of sign-in tokens, sign-in codes and session tokens."""

import hashlib
import secrets
import unicodedata

TOKEN_BYTE_COUNT = 32
# Omits 0, O, 1, I and L, which are easily misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def generate_code() -> str:
    """Return a code in its display form, such as `K7QM-2XHD`."""
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    return f"{code[: CODE_LENGTH // 2]}-{code[CODE_LENGTH // 2 :]}"


def hash_secret(secret: str) -> bytes:
    return hashlib.sha256(secret.encode()).digest()


def hash_code(code: str) -> bytes:
    """Hash `code`, ignoring case, character width, spaces and punctuation."""
    normalized_code = unicodedata.normalize("NFKC", code).upper()
    return hash_secret("".join(filter(str.isalnum, normalized_code)))
