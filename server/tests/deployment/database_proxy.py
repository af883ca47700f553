"""A TCP proxy that makes PostgreSQL look stopped, without affecting its other clients."""

import asyncio
import os
from contextlib import suppress
from urllib.parse import urlsplit

from dev.mailbox import LOOPBACK_HOST
from jobroll.config import MEBIBYTE


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(MEBIBYTE):
            writer.write(chunk)
    writer.close()


class DatabaseProxy:
    def __init__(self, database_url):
        self._target = urlsplit(database_url)
        self._port = 0
        self._writers = []

    @property
    def database_url(self):
        credentials, separator, _ = self._target.netloc.rpartition("@")
        netloc = f"{credentials}{separator}{LOOPBACK_HOST}:{self._port}"
        return self._target._replace(netloc=netloc).geturl()

    async def start_server(self):
        self._server = await asyncio.start_server(self._forward_traffic, LOOPBACK_HOST, self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    def stop_server(self):
        self._server.close()
        while self._writers:
            self._writers.pop().close()

    async def _forward_traffic(self, client_reader, client_writer):
        self._writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(
            self._target.hostname, self._target.port or os.environ.get("PGPORT", "5432")
        )
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )
