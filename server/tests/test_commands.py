import subprocess
import sys

import pytest
from pydantic import ValidationError

from antinode.config import Settings
from antinode_dev.processes import build_environment


def run_module(setting_values, *arguments):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        env=build_environment(setting_values),
        capture_output=True,
        text=True,
        timeout=60,
    )


def set_role(database_url, email, role):
    return run_module({"database_url": database_url}, "antinode.cli", "set-role", email, role)


async def test_set_role_applies_to_existing_token(api, database_url, member):
    set_role(database_url, f" {member.email.upper()}", "admin").check_returncode()
    assert (await api.get("/admin/kpis", member)).status_code == 200

    set_role(database_url, member.email, "member").check_returncode()
    assert (await api.get("/admin/kpis", member)).status_code == 403


def test_set_role_fails_for_unknown_address(database_url):
    result = set_role(database_url, "unknown@example.com", "admin")

    assert result.returncode == 1
    assert "No account has the address unknown@example.com" in result.stderr


def test_server_refuses_to_start_without_jwt_secret(setting_values):
    values = setting_values | {"jwt_secret": ""}

    result = run_module(values, "uvicorn", "antinode.main:app", "--port", "0")

    assert result.returncode != 0
    assert "jwt_secret" in result.stderr


def test_short_jwt_secret_is_rejected_without_being_printed(setting_values):
    with pytest.raises(ValidationError, match="jwt_secret") as error:
        Settings(**setting_values | {"jwt_secret": "too-short-secret"})

    assert "too-short-secret" not in str(error.value)


def test_no_cors_origin_is_allowed_by_default(setting_values):
    values = {name: value for name, value in setting_values.items() if name != "cors_origins"}

    assert Settings(**values).cors_origins == []
