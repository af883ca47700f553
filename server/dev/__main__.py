"""The development server: `poetry -C server run python -m dev [--temporary]`."""

import argparse
import asyncio
import os
import signal
import socket
import sys
from contextlib import AsyncExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import asyncpg
import uvicorn
from fastapi import FastAPI

from dev.app import create_dev_app
from dev.databases import DevDatabaseSettings, create_database_if_missing, create_temporary_database
from dev.mailbox import LOOPBACK_HOST, run_mailbox
from jobroll.cli import KEEP_ALIVE_TIMEOUT_SECONDS
from jobroll.config import Settings
from jobroll.logs import configure_logging
from jobroll.migrations.runner import migrate_database
from jobroll.startup import StartupError, load_settings

DEFAULT_PORT = 8000
MEDIA_DIRECTORY = Path(__file__).parent.parent / ".media"
RELAXED_SIGN_IN_MAIL_LIMIT = 100_000


def open_server_socket() -> socket.socket:
    port = int(os.environ.get("JOBROLL_SERVER_PORT", DEFAULT_PORT))
    try:
        server_socket = socket.create_server((LOOPBACK_HOST, port))
    except OSError as error:
        raise StartupError(f"Cannot listen on JOBROLL_SERVER_PORT={port}: {error}") from error
    # asyncio leaves Nagle's algorithm enabled on this socket, which delays each response by 40 ms.
    server_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return server_socket


async def prepare_database(stack: AsyncExitStack, is_temporary: bool) -> str:
    database_url = load_settings(DevDatabaseSettings).database_url
    try:
        if is_temporary:
            return await stack.enter_async_context(create_temporary_database())
        await create_database_if_missing(database_url)
    except (OSError, asyncpg.PostgresError) as error:
        raise StartupError(
            f"Cannot use PostgreSQL. Start it, or set DATABASE_URL in server/.env: {error!r}"
        ) from error
    return database_url


def build_settings(database_url: str, media_directory: Path, port: int, smtp_port: int) -> Settings:
    return Settings(
        database_url=database_url,
        database_pool_size=5,
        media_directory=media_directory,
        public_url=f"http://{LOOPBACK_HOST}:{port}",
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        mail_from="Jobroll <jobroll@example.com>",
        max_sign_in_mails_per_address=RELAXED_SIGN_IN_MAIL_LIMIT,
        max_sign_in_mails_per_ip=RELAXED_SIGN_IN_MAIL_LIMIT,
    )


async def serve_until(
    stop_event: asyncio.Event, app: FastAPI, server_socket: socket.socket
) -> None:
    config = uvicorn.Config(
        app,
        log_config=None,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=1,
    )
    server = uvicorn.Server(config)
    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(server.serve([server_socket]))
        await stop_event.wait()
        server.should_exit = True


async def run_dev_server(is_temporary: bool) -> None:
    # uvicorn raises a signal again after its shutdown. The default handler would then end the
    # process before the temporary database is dropped.
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)

    async with AsyncExitStack() as stack:
        server_socket = stack.enter_context(open_server_socket())
        database_url = await prepare_database(stack, is_temporary)
        media_directory = MEDIA_DIRECTORY
        if is_temporary:
            media_directory = Path(stack.enter_context(TemporaryDirectory(prefix="jobroll-media-")))
        mailbox = await stack.enter_async_context(run_mailbox())
        port = server_socket.getsockname()[1]
        settings = build_settings(database_url, media_directory, port, mailbox.smtp_port)
        await migrate_database(settings)
        app = create_dev_app(settings, mailbox)
        print(f"Jobroll server ready at {settings.public_url}", flush=True)
        await serve_until(stop_event, app, server_socket)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description="The development server.")
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and media directory, and remove them on exit",
    )
    arguments = parser.parse_args()
    configure_logging(os.environ.get("LOG_LEVEL", "WARNING"))
    try:
        asyncio.run(run_dev_server(arguments.temporary))
    except StartupError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
