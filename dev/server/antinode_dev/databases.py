"""Creates, migrates and drops local databases on the server that DATABASE_URL names."""

import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).resolve().parents[3] / "server"

# The local socket and the current user: the default login of Homebrew, Postgres.app and Debian.
DEFAULT_DATABASE_URL = "postgresql:///antinode_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    """Connect to the maintenance database, or exit with an explanation."""
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        sys.exit(
            f"Cannot connect to PostgreSQL with DATABASE_URL={make_url(database_url)}\n{error}\n"
            "Start PostgreSQL, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST/DATABASE "
            "for a user that can create databases."
        )


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        sys.exit(f"DATABASE_URL={make_url(database_url)} must end with a database name.")
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop the database afterwards."""
    name = f"antinode_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_database_url(), name)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
