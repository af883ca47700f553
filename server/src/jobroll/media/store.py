"""The media directory. Only `originals/` needs a backup; the rest is derived or temporary."""

import asyncio
import os
from collections.abc import AsyncIterable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from typing import NamedTuple
from uuid import uuid4

from jobroll.errors import NotFoundError, ServiceUnavailableError
from jobroll.media.renditions import RenditionSize, write_rendition
from jobroll.media.uploads import ExpectedFile, receive_upload

# Bounds the memory that decoded images take in one process.
RENDITION_THREAD_COUNT = 2


class StoredFile(NamedTuple):
    cloud_path: str
    sha256: str
    file_name: str


class StoredFileNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("file_not_found", "the photo's file is not in MEDIA_DIRECTORY")


def fsync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def create_directory_durably(directory: Path) -> None:
    if not directory.is_dir():
        create_directory_durably(directory.parent)
        directory.mkdir(exist_ok=True)
        fsync_path(directory.parent)


def move_file_durably(source_path: Path, destination_path: Path) -> None:
    """After a power failure, `destination_path` is either absent or complete."""
    fsync_path(source_path)
    create_directory_durably(destination_path.parent)
    source_path.replace(destination_path)
    fsync_path(destination_path.parent)


class MediaStore:
    def __init__(self, directory: Path) -> None:
        self.originals_directory = directory / "originals"
        self.renditions_directory = directory / "renditions"
        self.temporary_directory = directory / "temporary"
        self._rendition_executor = ThreadPoolExecutor(RENDITION_THREAD_COUNT, "rendition")

    def get_path(self, cloud_path: str, size: RenditionSize | None = None) -> Path:
        if size is None:
            return self.originals_directory / cloud_path
        return self.renditions_directory / size / cloud_path

    async def save_original(
        self, cloud_path: str, chunks: AsyncIterable[bytes], expected: ExpectedFile
    ) -> None:
        """Return once the verified file is on disk. A failure leaves no partial file."""
        with self._reserve_temporary_path() as temporary_path:
            await receive_upload(chunks, temporary_path, expected)
            await asyncio.to_thread(move_file_durably, temporary_path, self.get_path(cloud_path))

    async def get_file(self, cloud_path: str, size: RenditionSize | None) -> Path:
        """Return the path of the original, or of a rendition, which is created on first use."""
        path = self.get_path(cloud_path, size)
        if path.exists():
            return path
        if size is None:
            raise StoredFileNotFoundError
        await asyncio.get_running_loop().run_in_executor(
            self._rendition_executor, self._create_rendition, cloud_path, size
        )
        return path

    def has_original(self, cloud_path: str, byte_count: int) -> bool:
        try:
            return self.get_path(cloud_path).stat().st_size == byte_count
        except FileNotFoundError:
            return False

    async def delete_files(self, cloud_paths: Iterable[str]) -> None:
        """Delete originals and their renditions. A missing file is not an error."""
        await asyncio.to_thread(self._unlink_files, cloud_paths)

    def _unlink_files(self, cloud_paths: Iterable[str]) -> None:
        for cloud_path in cloud_paths:
            for size in (*RenditionSize, None):
                self.get_path(cloud_path, size).unlink(missing_ok=True)

    def _create_rendition(self, cloud_path: str, size: RenditionSize) -> None:
        rendition_path = self.get_path(cloud_path, size)
        # Another request can have created it while this one waited for a thread.
        if rendition_path.exists():
            return
        with self._reserve_temporary_path() as temporary_path:
            try:
                write_rendition(self.get_path(cloud_path), temporary_path, size)
            except FileNotFoundError as error:
                raise StoredFileNotFoundError from error
            move_file_durably(temporary_path, rendition_path)

    @contextmanager
    def _reserve_temporary_path(self) -> Iterator[Path]:
        """Every write runs in this context, which turns a full or failing disk into a 503."""
        path = self.temporary_directory / uuid4().hex
        try:
            self.temporary_directory.mkdir(parents=True, exist_ok=True)
            try:
                yield path
            finally:
                path.unlink(missing_ok=True)
        except OSError as error:
            raise ServiceUnavailableError(
                "storage_unavailable", f"cannot write to MEDIA_DIRECTORY: {error.strerror}"
            ) from error
