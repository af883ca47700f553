import asyncio
import os
import sys

import httpx
import pytest

from dev.app import create_dev_app
from tests.deployment.server_process import PROJECT_DIRECTORY, TIMEOUT_SECONDS
from tests.library import create_photo_record, get_error, get_json, upload_file


@pytest.fixture
async def dev_client(settings, mailbox, owner_client):
    app = create_dev_app(settings, mailbox)
    client = httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url=settings.public_url,
        headers=owner_client.headers,
    )
    async with app.router.lifespan_context(app), client:
        yield client


async def test_production_app_has_no_dev_routes(client):
    assert (await client.get("/dev/mailbox")).status_code == 404
    assert (await client.put("/dev/faults", json={})).status_code == 404


async def test_mailbox_lists_mail_of_recipient_newest_first(dev_client):
    for name, language in [("sam", "en"), ("lee", "en"), ("sam", "es")]:
        dev_client.headers["Accept-Language"] = language
        await dev_client.post("/auth/request", json={"email": f"{name}@example.com"})

    mails = get_json(await dev_client.get("/dev/mailbox", params={"to": "sam@example.com"}))

    assert [mail["subject"] for mail in mails] == ["Inicia sesión en Jobroll", "Sign in to Jobroll"]


async def test_upload_fails_until_faults_are_reset(dev_client, folder):
    photo = await create_photo_record(dev_client, folder)

    await dev_client.put("/dev/faults", json={"shouldFail": True})
    assert get_error(await upload_file(dev_client, photo)) == (503, "storage_unavailable")

    await dev_client.put("/dev/faults", json={})
    assert (await upload_file(dev_client, photo)).status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:5173", True), ("http://localhost.example.com", False)],
)
async def test_cors_allows_only_loopback_origins(dev_client, origin, is_allowed):
    response = await dev_client.get("/dev/mailbox", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


async def test_temporary_server_cleans_up_after_sigterm(tmp_path):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "dev", "--temporary"),
        env=os.environ | {"JOBROLL_SERVER_PORT": "0", "TMPDIR": str(tmp_path)},
        cwd=PROJECT_DIRECTORY,
        stdout=asyncio.subprocess.PIPE,
    )
    try:
        await asyncio.wait_for(process.stdout.readline(), TIMEOUT_SECONDS)
        [media_directory] = tmp_path.iterdir()
    finally:
        process.terminate()

    assert await process.wait() == 0
    assert not media_directory.exists()
