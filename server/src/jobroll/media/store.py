"""The media directory. Only `originals/` needs a backup; the rest is derived or temporary."""

import asyncio
import os
from collections.abc import AsyncIterable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from jobroll.errors import NotFoundError
from jobroll.media.renditions import RenditionSize, write_rendition
from jobroll.media.uploads import ExpectedFile, receive_upload

# Bounds the memory that decoded images take in one process.
RENDITION_THREAD_COUNT = 2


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


def move_durably(source_path: Path, destination_path: Path) -> None:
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
            await asyncio.to_thread(move_durably, temporary_path, self.get_path(cloud_path))

    async def get_file(self, cloud_path: str, size: RenditionSize | None) -> Path:
        """Return the path of the original, or of a rendition, which is created on first use."""
        path = self.get_path(cloud_path, size)
        if path.exists():
            return path
        if size is None or not self.get_path(cloud_path).exists():
            raise NotFoundError("file_not_found", f"cloud_path={cloud_path} is not on disk")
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
            write_rendition(self.get_path(cloud_path), temporary_path, size)
            move_durably(temporary_path, rendition_path)

    @contextmanager
    def _reserve_temporary_path(self) -> Iterator[Path]:
        self.temporary_directory.mkdir(parents=True, exist_ok=True)
        path = self.temporary_directory / uuid4().hex
        try:
            yield path
        finally:
            path.unlink(missing_ok=True)
