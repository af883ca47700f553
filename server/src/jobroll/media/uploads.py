"""Reception and verification of an uploaded file."""

import asyncio
import hashlib
from collections.abc import AsyncIterable, AsyncIterator
from dataclasses import dataclass
from mmap import ACCESS_READ, mmap
from pathlib import Path
from typing import BinaryIO, cast

import aiofiles
from PIL import Image
from PIL.JpegImagePlugin import JpegImageFile

from jobroll.config import MEBIBYTE
from jobroll.errors import ContentTooLargeError, UnprocessableError

# Each write is a round trip to a thread, so small network chunks are written together.
MIN_WRITE_BYTES = MEBIBYTE
# Pillow parses a header in Python, which takes many seconds for millions of empty segments.
MAX_JPEG_HEADER_BYTES = 4 * MEBIBYTE


@dataclass(frozen=True)
class ExpectedFile:
    byte_count: int
    sha256: str
    max_pixel_count: int


def check_byte_count(byte_count: int, expected: ExpectedFile) -> None:
    if byte_count != expected.byte_count:
        raise UnprocessableError(
            "size_mismatch", f"received {byte_count} bytes, expected bytes={expected.byte_count}"
        )


def check_pixel_count(width: int, height: int, max_pixel_count: int) -> None:
    if width * height > max_pixel_count:
        raise ContentTooLargeError(
            "photo_too_large",
            f"width={width} by height={height} exceeds MAX_PHOTO_PIXELS={max_pixel_count}",
        )


def read_jpeg_dimensions(path: Path) -> tuple[int, int]:
    """Parse the header, which must end within MAX_JPEG_HEADER_BYTES."""
    byte_count = min(path.stat().st_size, MAX_JPEG_HEADER_BYTES)
    with path.open("rb") as file, mmap(file.fileno(), byte_count, access=ACCESS_READ) as header:
        try:
            return JpegImageFile(cast(BinaryIO, header)).size
        except Image.DecompressionBombError as error:
            raise ContentTooLargeError(
                "photo_too_large", "body exceeds MAX_PHOTO_PIXELS"
            ) from error
        except (SyntaxError, OSError, ValueError) as error:
            raise UnprocessableError(
                "invalid_jpeg", f"body has no valid JPEG header in its first {byte_count} bytes"
            ) from error


async def batch_chunks(chunks: AsyncIterable[bytes]) -> AsyncIterator[list[bytes]]:
    batch: list[bytes] = []
    byte_count = 0
    async for chunk in chunks:
        batch.append(chunk)
        byte_count += len(chunk)
        if byte_count >= MIN_WRITE_BYTES:
            yield batch
            batch, byte_count = [], 0
    yield batch


async def receive_upload(
    chunks: AsyncIterable[bytes], output_path: Path, expected: ExpectedFile
) -> None:
    """Write `chunks` to `output_path`, and raise unless they are the expected JPEG."""
    digest = hashlib.sha256()
    byte_count = 0
    async with aiofiles.open(output_path, "wb") as file:
        async for batch in batch_chunks(chunks):
            for chunk in batch:
                digest.update(chunk)
                byte_count += len(chunk)
            if byte_count > expected.byte_count:
                break
            await file.writelines(batch)
    check_byte_count(byte_count, expected)
    if digest.hexdigest() != expected.sha256:
        raise UnprocessableError(
            "checksum_mismatch", f"body has sha256={digest.hexdigest()}, expected {expected.sha256}"
        )
    width, height = await asyncio.to_thread(read_jpeg_dimensions, output_path)
    check_pixel_count(width, height, expected.max_pixel_count)
