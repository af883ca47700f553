"""The `jobroll` command."""

import argparse
import asyncio
import sys
from typing import TypeVar

import structlog
import uvicorn
from pydantic import ValidationError

from jobroll.api import render_openapi
from jobroll.config import DatabaseSettings, Settings
from jobroll.logs import configure_logging
from jobroll.migrations.runner import migrate_database

# Longer than the 60 s that proxies keep an idle connection, so they never reuse a closing one.
KEEP_ALIVE_TIMEOUT_SECONDS = 75

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

logger = structlog.get_logger()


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


def load_settings_or_exit(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Missing or invalid settings (environment or .env):", *lines]))


def run_server(host: str, port: int, worker_count: int) -> None:
    settings = load_settings_or_exit(Settings)
    configure_logging(settings.log_level)
    logger.info("server_starting", host=host, port=port, worker_count=worker_count)
    uvicorn.run(
        "jobroll.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=settings.shutdown_timeout_seconds,
        log_config=None,
        access_log=False,
    )


def main() -> None:
    arguments = parse_arguments()
    match arguments.command:
        case "migrate":
            asyncio.run(migrate_database(load_settings_or_exit(DatabaseSettings)))
        case "openapi":
            sys.stdout.write(render_openapi())
        case "serve":
            run_server(arguments.host, arguments.port, arguments.workers)
