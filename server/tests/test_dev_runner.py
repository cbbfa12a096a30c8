import signal
import subprocess
import sys
from contextlib import contextmanager

import httpx
import psycopg
import pytest

from antinode_dev.databases import SERVER_DIRECTORY
from antinode_dev.processes import build_environment, find_free_port, wait_until_healthy
from antinode_dev.seed import SAMPLE_POSTS, seed_database
from tests.support import EMAIL, count_rows

RUNNER_COMMAND = [sys.executable, SERVER_DIRECTORY.parent / "dev/server/run.py"]


@contextmanager
def start_runner(database_url, log_path, stop_signal, *arguments):
    port = find_free_port()
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(
            [*RUNNER_COMMAND, *arguments, "--port", str(port)],
            env=build_environment({"database_url": database_url}),
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        with httpx.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client:
            wait_until_healthy(process, str(client.base_url), log_path)
            yield client
    finally:
        process.send_signal(stop_signal)
        assert process.wait(30) == 0, log_path.read_text()


def test_develop_mode_prints_code_of_seeded_admin(database, database_url, tmp_path):
    log_path = tmp_path / "runner.log"
    arguments = ("develop", "--host", "127.0.0.1")

    with start_runner(database_url, log_path, signal.SIGINT, *arguments) as client:
        client.post("/auth/code", json={"email": "admin@example.com"})
        code = log_path.read_text().split("Sign-in code for admin@example.com: ")[1][:6]
        response = client.post("/auth/verify", json={"email": "admin@example.com", "code": code})

    assert response.json()["profile"]["role"] == "admin"


def test_test_mode_writes_code_and_drops_its_database(database_url, tmp_path):
    arguments = ("test", "--output-directory", tmp_path)

    with start_runner(database_url, tmp_path / "runner.log", signal.SIGTERM, *arguments) as client:
        client.post("/auth/code", json={"email": EMAIL})
        code = (tmp_path / "codes" / EMAIL).read_text()
        assert client.post("/auth/verify", json={"email": EMAIL, "code": code}).is_success

    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        psycopg.connect((tmp_path / "database-url").read_text())


def test_unreachable_postgresql_is_explained_without_password():
    database_url = f"postgresql://user:hidden-password@127.0.0.1:{find_free_port()}/antinode"

    result = subprocess.run(
        [*RUNNER_COMMAND, "develop", "--host", "127.0.0.1"],
        env=build_environment({"database_url": database_url}),
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert result.stderr.startswith("Cannot connect to PostgreSQL with DATABASE_URL=")
    assert "hidden-password" not in result.stderr


async def test_seeding_twice_adds_posts_once(database, settings):
    await seed_database(settings)
    await seed_database(settings)

    assert count_rows(database, "posts") == len(SAMPLE_POSTS)
