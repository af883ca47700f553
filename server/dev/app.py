"""The production app, plus CORS for the preview and the /dev routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.mailbox import Mailbox, ReceivedMail
from dev.media_store import FaultInjectingMediaStore, Faults
from jobroll.app import create_app
from jobroll.config import Settings

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app(settings: Settings, mailbox: Mailbox) -> FastAPI:
    media_store = FaultInjectingMediaStore(settings.media_directory)
    app = create_app(settings, media_store)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )

    @app.get("/dev/mailbox")
    async def list_mails(to: str | None = None) -> list[ReceivedMail]:
        return mailbox.list_mails(to)

    @app.get("/dev/faults")
    async def get_faults() -> Faults:
        return media_store.faults

    @app.put("/dev/faults")
    async def set_faults(faults: Faults) -> Faults:
        media_store.faults = faults
        return faults

    return app
