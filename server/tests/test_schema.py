"""The committed OpenAPI file and the migrations agree with the code."""

import subprocess
import sys
from pathlib import Path

import psycopg
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from antinode.api import render_openapi
from antinode.cli import OPENAPI_PATH
from antinode.tables import metadata
from antinode_dev.databases import build_alembic_config, create_temporary_database


def test_openapi_file_matches_routes():
    assert OPENAPI_PATH.read_text() == render_openapi(), (
        "Run: python -m antinode.cli export-openapi"
    )


def test_migrations_match_models(factory):
    with factory.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        with psycopg.connect(database_url) as connection:
            tables = connection.execute("SELECT relname FROM pg_stat_user_tables").fetchall()
        assert tables == [("alembic_version",)]


def test_every_foreign_key_leads_an_index(database):
    unindexed_keys = database.execute(
        "SELECT conname FROM pg_constraint WHERE contype = 'f' AND NOT EXISTS ("
        "SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] "
        "AND indpred IS NULL)"
    )

    assert unindexed_keys.fetchall() == []


def test_schemathesis_finds_no_server_error_or_undeclared_response(worker_urls, admin, tmp_path):
    checks = (
        "not_a_server_error,status_code_conformance,"
        "content_type_conformance,response_schema_conformance"
    )
    arguments = [
        *("run", OPENAPI_PATH, "--url", worker_urls[0]),
        *("--header", f"Authorization: Bearer {admin.token}"),
        *(
            "--checks",
            checks,
            "--phases",
            "coverage,fuzzing",
            "--seed",
            "1",
            "--max-examples",
            "15",
        ),
        # These two would revoke the token for the remaining operations.
        *("--exclude-operation-id", "signOut", "--exclude-operation-id", "deleteAccount"),
    ]

    result = subprocess.run(
        [Path(sys.executable).with_name("schemathesis"), *arguments],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout + result.stderr
