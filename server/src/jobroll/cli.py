"""The `jobroll` command."""

import argparse
import asyncio
import sys

import uvicorn

from jobroll.api import render_openapi
from jobroll.config import KIBIBYTE, DatabaseSettings, Settings
from jobroll.errors import DatabaseUnavailableError
from jobroll.logs import configure_logging
from jobroll.migrations.runner import UnknownRevisionError, migrate_database
from jobroll.startup import (
    StartupError,
    check_media_directory,
    check_schema_revision,
    load_settings,
)

# Longer than the 60 s that proxies keep an idle connection, so they never reuse a closing one.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# With uvicorn's default of 5 s, a busy host kills workers that are still importing.
WORKER_HEALTH_TIMEOUT_SECONDS = 60
# Phones send only a session token and pings.
MAX_WEBSOCKET_MESSAGE_BYTES = 4 * KIBIBYTE


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="jobroll", description="The Jobroll server.")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database to the current schema")
    commands.add_parser("openapi", help="print the OpenAPI description")
    serve_parser = commands.add_parser("serve", help="serve the API and the share pages")
    serve_parser.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serve_parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    serve_parser.add_argument("--workers", type=int, default=1, help="default: %(default)s")
    return parser.parse_args()


def run_server(host: str, port: int, worker_count: int) -> None:
    settings = load_settings(Settings)
    check_media_directory(settings)
    asyncio.run(check_schema_revision(settings))
    configure_logging(settings.log_level)
    uvicorn.run(
        "jobroll.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=settings.shutdown_timeout_seconds,
        timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        log_config=None,
        access_log=False,
    )


def run_command(arguments: argparse.Namespace) -> None:
    match arguments.command:
        case "migrate":
            asyncio.run(migrate_database(load_settings(DatabaseSettings)))
        case "openapi":
            sys.stdout.write(render_openapi())
        case "serve":
            run_server(arguments.host, arguments.port, arguments.workers)


def main() -> None:
    try:
        run_command(parse_arguments())
    except (StartupError, UnknownRevisionError) as error:
        sys.exit(str(error))
    except DatabaseUnavailableError as error:
        sys.exit(f"Cannot connect to DATABASE_URL: {error.__cause__!r}")
