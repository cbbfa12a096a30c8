"""Runs the API beside an SMTP sink, for development or for the app's tests.

server/.venv/bin/python dev/server/run.py develop
server/.venv/bin/python dev/server/run.py test --port 8100 --output-directory DIRECTORY
"""

import argparse
import asyncio
import secrets
import signal
import sys
from pathlib import Path
from types import FrameType
from urllib.parse import quote

import uvicorn
from pydantic import SecretStr

from antinode.application import create_app
from antinode.config import Settings
from antinode_dev import databases
from antinode_dev.mail_sink import ReceivedMail, run_mail_sink
from antinode_dev.processes import LOOPBACK_HOST
from antinode_dev.seed import ADMIN_EMAIL, MEMBER_EMAIL, seed_database

SECRET_PATH = Path(__file__).with_name(".jwt-secret")
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
TEST_REQUESTS_PER_IP_PER_HOUR = 100_000


def load_development_secret() -> str:
    """The secret is random, and is kept so that a restart signs nobody out."""
    if not SECRET_PATH.exists():
        SECRET_PATH.touch(mode=0o600)
        SECRET_PATH.write_text(secrets.token_urlsafe(32))
    return SECRET_PATH.read_text()


def build_settings(database_url: str, jwt_secret: str, smtp_port: int) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr(jwt_secret),
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_port,
        smtp_from="Antinode <sign-in@example.com>",
        smtp_username=None,
        smtp_implicit_tls=False,
        # The preview's port varies. The API uses no cookies, so other origins gain no session.
        cors_origins=["*"],
    )


class GracefulServer(uvicorn.Server):
    """Under `npm run dev` Ctrl-C arrives twice, and Uvicorn would abort on the second SIGINT."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        super().handle_exit(signal.SIGTERM, frame)


def serve_api(settings: Settings, host: str, port: int) -> None:
    app = create_app(settings)
    config = uvicorn.Config(app, host, port, access_log=False, timeout_graceful_shutdown=2)
    GracefulServer(config).run()


def print_mail(mail: ReceivedMail) -> None:
    print(f"Sign-in code for {mail.recipient}: {mail.code}", flush=True)


def write_code_file(code_directory: Path, mail: ReceivedMail) -> None:
    # Escapes "/", which an address may contain.
    (code_directory / quote(mail.recipient, safe="@+")).write_text(mail.code or "")


def run_development_server(arguments: argparse.Namespace) -> None:
    database_url = databases.get_database_url()
    databases.create_database_if_missing(database_url)
    databases.migrate_database(database_url)
    with run_mail_sink(print_mail, arguments.smtp_port) as smtp_port:
        settings = build_settings(database_url, load_development_secret(), smtp_port)
        asyncio.run(seed_database(settings))
        print(f"Sign in as {MEMBER_EMAIL} or {ADMIN_EMAIL}; codes are printed here.", flush=True)
        serve_api(settings, arguments.host, arguments.port)


def run_test_server(arguments: argparse.Namespace) -> None:
    code_directory = arguments.output_directory / "codes"
    code_directory.mkdir(parents=True, exist_ok=True)
    with (
        databases.create_temporary_database() as database_url,
        run_mail_sink(
            lambda mail: write_code_file(code_directory, mail), arguments.smtp_port
        ) as smtp_port,
    ):
        (arguments.output_directory / "database-url").write_text(database_url)
        settings = build_settings(database_url, secrets.token_urlsafe(32), smtp_port)
        settings.sign_in_mails_per_ip_per_hour = TEST_REQUESTS_PER_IP_PER_HOUR
        settings.usage_events_per_ip_per_hour = TEST_REQUESTS_PER_IP_PER_HOUR
        serve_api(settings, LOOPBACK_HOST, arguments.port)


def parse_arguments() -> argparse.Namespace:
    ports = argparse.ArgumentParser(add_help=False)
    ports.add_argument("--port", type=int, default=8000, help="API port (default: 8000)")
    ports.add_argument("--smtp-port", type=int, help="SMTP sink port (default: a free port)")

    parser = argparse.ArgumentParser(description="Run the API beside an SMTP sink.")
    modes = parser.add_subparsers(required=True)
    develop = modes.add_parser("develop", parents=[ports], help="persistent, seeded database")
    develop.add_argument("--host", default="0.0.0.0", help="default: all interfaces, for phones")
    develop.set_defaults(run_server=run_development_server)
    test = modes.add_parser("test", parents=[ports], help="temporary, empty database on loopback")
    test.add_argument(
        "--output-directory", type=Path, required=True, help="for codes/ADDRESS and database-url"
    )
    test.set_defaults(run_server=run_test_server)
    return parser.parse_args()


def exit_on_signal(*_: object) -> None:
    """Exit by exception so that cleanup runs, and keep a repeated signal from interrupting it."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def main() -> None:
    arguments = parse_arguments()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_on_signal)
    arguments.run_server(arguments)


if __name__ == "__main__":
    main()
