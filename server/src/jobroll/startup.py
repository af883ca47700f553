"""Checks that stop the server before it accepts a request that it could not serve."""

from tempfile import TemporaryFile
from typing import TypeVar

from pydantic import ValidationError

from jobroll.config import DatabaseSettings, Settings
from jobroll.migrations.runner import get_revisions, run_in_transaction

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


class StartupError(Exception):
    """A cause that the operator can fix, printed without a traceback."""


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        heading = "Missing or invalid settings (environment or .env):"
        raise StartupError("\n".join([heading, *lines])) from error
    except (OSError, UnicodeDecodeError) as error:
        raise StartupError(f"Cannot read .env: {error}") from error


def check_media_directory(settings: Settings) -> None:
    try:
        settings.media_directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=settings.media_directory).close()
    except OSError as error:
        raise StartupError(f"Cannot write to MEDIA_DIRECTORY: {error}") from error


async def check_schema_revision(settings: DatabaseSettings) -> None:
    current_revision, head_revision = await run_in_transaction(settings, get_revisions)
    if current_revision != head_revision:
        raise StartupError(
            f"The database is at revision {current_revision}, and this version needs "
            f"{head_revision}. Run `jobroll migrate`."
        )
