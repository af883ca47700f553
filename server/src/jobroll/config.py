"""Settings, read from the environment or from `.env` in the working directory."""

from pathlib import Path
from typing import Annotated, Literal

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

KIBIBYTE = 1024
MEBIBYTE = 1024 * KIBIBYTE
# Decimal, as the app shows the quota.
GIGABYTE = 1000**3


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def normalize_allowlist_entry(entry: str) -> str:
    """Return an address, or the domain of `example.com`, `@example.com` or `*@example.com`."""
    local_part, _, domain = entry.lower().rpartition("@")
    is_domain = local_part in ("", "*")
    address = validate_email(f"{local_part or '*'}@{domain}", check_deliverability=False)
    return address.domain if is_domain else address.normalized


AllowlistEntry = Annotated[str, AfterValidator(normalize_allowlist_entry)]
Allowlist = Annotated[set[AllowlistEntry] | None, NoDecode, BeforeValidator(split_list)]
Origin = Annotated[
    str, Field(pattern=r"^https?://[^/?#\s]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that `jobroll migrate` needs."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    media_directory: Path
    public_url: Origin
    sign_up_allowlist: Allowlist = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    trusted_proxies: str = "127.0.0.1,::1"
    shutdown_timeout_seconds: PositiveInt = 25

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = Field(pattern="@")

    max_photo_bytes: PositiveInt = 50 * MEBIBYTE
    max_photo_pixels: PositiveInt = 120_000_000
    max_logo_bytes: PositiveInt = 5 * MEBIBYTE
    max_json_body_bytes: PositiveInt = 256 * KIBIBYTE
    account_quota_bytes: PositiveInt = 100 * GIGABYTE
    max_sign_in_mails_per_address: PositiveInt = 5
    max_sign_in_mails_per_ip: PositiveInt = 30
    max_wrong_codes_per_mail: PositiveInt = 5
    max_invites_per_day: PositiveInt = 100
