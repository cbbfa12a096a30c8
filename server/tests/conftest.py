"""Two real Uvicorn workers share one temporary database and one SMTP sink for the whole run."""

import os
import secrets
from contextlib import ExitStack

import httpx
import psycopg
import pytest
from psycopg import sql
from sqlmodel import create_engine

from antinode.config import Settings
from antinode.database import build_sqlalchemy_url
from antinode.tables import metadata
from antinode_dev.databases import create_temporary_database
from antinode_dev.mail_sink import run_mail_sink
from antinode_dev.processes import LOOPBACK_HOST, run_api_process
from tests.support import ALLOWED_ORIGIN, Api, Factory


@pytest.fixture(scope="session", autouse=True)
def clear_inherited_settings():
    """Keeps a developer's own SMTP account and limits out of the tests."""
    for name in Settings.model_fields.keys() - {"database_url"}:
        os.environ.pop(name.upper(), None)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def received_mails():
    return []


@pytest.fixture(scope="session")
def setting_values(database_url, received_mails):
    with run_mail_sink(received_mails.append) as smtp_port:
        yield {
            "database_url": database_url,
            "jwt_secret": secrets.token_urlsafe(32),
            "smtp_host": LOOPBACK_HOST,
            "smtp_port": str(smtp_port),
            "smtp_from": "Antinode <sign-in@example.com>",
            "cors_origins": f"{ALLOWED_ORIGIN}, http://localhost:8082",
        }


@pytest.fixture(scope="session")
def settings(setting_values):
    return Settings(**setting_values)


@pytest.fixture(scope="session")
def log_paths(tmp_path_factory):
    log_directory = tmp_path_factory.mktemp("logs")
    return [log_directory / "first.log", log_directory / "second.log"]


@pytest.fixture(scope="session")
def worker_urls(setting_values, log_paths):
    with ExitStack() as stack:
        yield [
            stack.enter_context(run_api_process(setting_values, log_path, "antinode.main:app"))
            for log_path in log_paths
        ]


@pytest.fixture
def database(database_url):
    """A direct connection to the database, with every table emptied."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        for table in metadata.sorted_tables:
            connection.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table.name)))
        yield connection


@pytest.fixture
def mailbox(received_mails):
    received_mails.clear()
    return received_mails


@pytest.fixture
async def api(worker_urls, database, mailbox):
    # There is no TLS here, and loading the CA bundle would dominate each test's time.
    async with httpx.AsyncClient(
        verify=False, trust_env=False, timeout=30, limits=httpx.Limits()
    ) as client:
        yield Api(client, worker_urls, mailbox)


@pytest.fixture
def factory(database, settings):
    engine = create_engine(build_sqlalchemy_url(settings.database_url))
    yield Factory(engine, settings)
    engine.dispose()


@pytest.fixture
def member(factory):
    return factory.create_user()


@pytest.fixture
def author(factory):
    return factory.create_user()


@pytest.fixture
def admin(factory):
    return factory.create_user(role="admin")


@pytest.fixture
def post_id(factory, author):
    return factory.create_post(author)
