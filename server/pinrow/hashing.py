import hashlib


def compute_sha256(value: str) -> bytes:
    return hashlib.sha256(value.encode()).digest()
