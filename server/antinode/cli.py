"""Operator commands: `python -m antinode.cli --help`."""

import argparse
import asyncio
import sys
from pathlib import Path

from antinode.accounts.models import Role
from antinode.accounts.service import set_role
from antinode.api import render_openapi
from antinode.auth.schemas import normalize_email
from antinode.config import DatabaseSettings
from antinode.database import open_standalone_session
from antinode.errors import ApiError

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


async def run_set_role(email: str, role: Role) -> None:
    async with open_standalone_session(DatabaseSettings()) as database:
        await set_role(database, email, role)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m antinode.cli")
    commands = parser.add_subparsers(dest="command", required=True)
    set_role_parser = commands.add_parser("set-role", help="change the role of an account")
    set_role_parser.add_argument("email", type=normalize_email)
    set_role_parser.add_argument("role", type=Role, choices=list(Role))
    commands.add_parser("export-openapi", help="write openapi.json")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    if arguments.command == "export-openapi":
        OPENAPI_PATH.write_text(render_openapi())
        return
    try:
        asyncio.run(run_set_role(arguments.email, arguments.role))
    except ApiError:
        sys.exit(f"No account has the address {arguments.email}. It must sign in once first.")
    print(f"{arguments.email} now has the role {arguments.role}.")


if __name__ == "__main__":
    main()
