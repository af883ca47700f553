import os
import shlex
import sys
import tomllib
from pathlib import Path

from tests.deployment.server_process import PROJECT_DIRECTORY, SCRIPTS_DIRECTORY, run_command
from tests.library import create_folder, create_photo

CONFIG_PATH = Path(__file__).with_name("schemathesis.toml")
QUICK_OPTIONS = "--phases=fuzzing --max-examples=15 --generation-deterministic"


async def test_generated_requests_cause_no_server_error(server, tmp_path):
    dictionaries = tomllib.loads(CONFIG_PATH.read_text())["dictionaries"]
    folder = await create_folder(server.client, id=dictionaries["folder_ids"]["values"][0])
    await create_photo(server.client, folder, id=dictionaries["photo_ids"]["values"][0])

    exit_code, output = await run_command(
        sys.executable,
        SCRIPTS_DIRECTORY / "schemathesis",
        f"--config-file={CONFIG_PATH}",
        "run",
        PROJECT_DIRECTORY / "openapi.json",
        f"--url={server.url}",
        f"--header=Authorization: {server.client.headers['Authorization']}",
        "--suppress-health-check=all",
        *shlex.split(os.environ.get("SCHEMATHESIS_OPTIONS", QUICK_OPTIONS)),
        cwd=tmp_path,
    )

    print(output)
    assert exit_code == 0
