"""A cloud path locates a photo's file relative to `originals/` and to each rendition directory."""

import re
from uuid import UUID

SHA256_PREFIX_LENGTH = 16
FILE_NAME_PATTERN = re.compile(r"(?P<photo_id>[0-9a-f]{32})-[0-9a-f]+\.jpg")


def build_cloud_path(photo_id: UUID, sha256: str) -> str:
    # With the hash in the name, a record created after a database restore cannot replace
    # different content that has the same id.
    return f"{photo_id.hex[:2]}/{photo_id.hex}-{sha256[:SHA256_PREFIX_LENGTH]}.jpg"


def parse_photo_id(file_name: str) -> UUID | None:
    match = FILE_NAME_PATTERN.fullmatch(file_name)
    return UUID(match["photo_id"]) if match else None
