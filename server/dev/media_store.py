"""A media store that can be told to fail or delay."""

import asyncio
from collections.abc import AsyncIterable, Iterable
from pathlib import Path

from pydantic import ConfigDict, NonNegativeInt

from jobroll.errors import ServiceUnavailableError
from jobroll.media.renditions import RenditionSize
from jobroll.media.store import MediaStore
from jobroll.media.uploads import ExpectedFile
from jobroll.schemas import Schema


class Faults(Schema):
    model_config = ConfigDict(extra="forbid")

    should_fail: bool = False
    delay_ms: NonNegativeInt = 0


class FaultInjectingMediaStore(MediaStore):
    faults = Faults()

    async def save_original(
        self, cloud_path: str, chunks: AsyncIterable[bytes], expected: ExpectedFile
    ) -> None:
        await self._inject_faults()
        await super().save_original(cloud_path, chunks, expected)

    async def get_file(self, cloud_path: str, size: RenditionSize | None) -> Path:
        await self._inject_faults()
        return await super().get_file(cloud_path, size)

    async def delete_files(self, cloud_paths: Iterable[str]) -> None:
        await self._inject_faults()
        await super().delete_files(cloud_paths)

    async def _inject_faults(self) -> None:
        await asyncio.sleep(self.faults.delay_ms / 1000)
        if self.faults.should_fail:
            raise ServiceUnavailableError("storage_unavailable", "/dev/faults has shouldFail=true")
