"""The `jobroll` command in a child process."""

import asyncio
import json
import os
import re
import socket
import sys
from pathlib import Path

import httpx

from dev.mailbox import LOOPBACK_HOST

# Run these with sys.executable: `poetry -C server install` gives them a relative shebang.
SCRIPTS_DIRECTORY = Path(sys.executable).parent
PROJECT_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not condition():
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def run_command(*command, **options):
    """Return the exit code and the output."""
    process = await asyncio.create_subprocess_exec(
        *command, stdout=asyncio.subprocess.PIPE, stderr=asyncio.subprocess.STDOUT, **options
    )
    output, _ = await process.communicate()
    return process.returncode, output.decode()


def build_environment(settings):
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": str(settings.database_pool_size),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "PUBLIC_URL": settings.public_url,
        "LOG_LEVEL": "INFO",
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "MAIL_FROM": settings.mail_from,
    }


class ServerProcess:
    def __init__(self, script_path, environment, working_directory):
        self.script_path = script_path
        self.environment = environment
        self.working_directory = working_directory
        self.log_path = working_directory / "server.log"
        self.client = httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False)

    async def start_process(self):
        """Let the server choose its port: one chosen in advance can be taken before it binds."""
        with self.log_path.open("wb") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *(sys.executable, self.script_path, "serve", "--port=0"),
                env=self.environment,
                cwd=self.working_directory,
                stdout=log_file,
                stderr=log_file,
            )
        await wait_until(lambda: self._find_logged_port() or self.process.returncode is not None)
        assert self.process.returncode is None, self.log_path.read_text()
        self.port = self._find_logged_port()
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self.client.base_url = self.url

    async def kill_process(self):
        if self.process.returncode is None:
            self.process.kill()
        await self.process.wait()

    async def terminate_process(self):
        self.process.terminate()
        await self.process.wait()

    def is_listening(self):
        with socket.socket() as client_socket:
            return client_socket.connect_ex((LOOPBACK_HOST, self.port)) == 0

    def read_log_entries(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]

    def _find_logged_port(self):
        match = re.search(r"running on http://[\d.]+:(\d+) ", self.log_path.read_text())
        return match and int(match[1])
