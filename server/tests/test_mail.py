import ssl

import httpx
import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from antinode.errors import ApiError
from antinode.mail import send_mail
from antinode_dev.mail_sink import run_mail_sink
from antinode_dev.processes import find_free_port, run_api_process
from tests.support import EMAIL, advance_time, get_error


@pytest.fixture(scope="module")
def url_without_smtp(setting_values, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("mail") / "api.log"
    values = setting_values | {"smtp_port": str(find_free_port())}
    with run_api_process(values, log_path, "antinode.main:app") as url:
        yield url


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_tls_context(certificate_authority, tls_context, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield tls_context


def request_code(base_url):
    return httpx.post(f"{base_url}/auth/code", json={"email": EMAIL}, trust_env=False, timeout=30)


async def send_with_credentials(settings, logins, *, implicit_tls=False, **sink_options):
    """Send to a sink that offers AUTH even without TLS, and append each login to `logins`."""

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    options = {"authenticator": record_login, "auth_require_tls": False} | sink_options
    with run_mail_sink(lambda mail: None, **options) as port:
        update = {
            "smtp_port": port,
            "smtp_username": "user",
            "smtp_password": SecretStr("password"),
            "smtp_implicit_tls": implicit_tls,
        }
        await send_mail(settings.model_copy(update=update), [EMAIL], "Subject", "Body")


def test_smtp_failure_returns_503(database, url_without_smtp):
    assert get_error(request_code(url_without_smtp)) == (503, "mail_unavailable")


async def test_address_can_retry_at_once_after_smtp_failure(api, url_without_smtp):
    request_code(url_without_smtp)

    assert (await api.request_code()).status_code == 200


async def test_smtp_failure_keeps_previous_code_valid(api, database, url_without_smtp):
    code = await api.receive_code()
    advance_time(database, minutes=1)

    assert request_code(url_without_smtp).status_code == 503
    assert (await api.verify_code(code)).status_code == 200


async def test_credentials_are_not_sent_without_tls(settings):
    logins = []

    with pytest.raises(ApiError, match="SMTP"):
        await send_with_credentials(settings, logins)

    assert logins == []


async def test_credentials_are_not_sent_to_untrusted_certificate(settings, tls_context):
    logins = []

    with pytest.raises(ApiError, match="SMTP"):
        await send_with_credentials(settings, logins, tls_context=tls_context)

    assert logins == []


async def test_credentials_are_sent_after_starttls(settings, trusted_tls_context):
    logins = []

    await send_with_credentials(settings, logins, tls_context=trusted_tls_context)

    assert logins == [(b"user", b"password")]


async def test_credentials_are_sent_over_implicit_tls(settings, trusted_tls_context):
    logins = []

    await send_with_credentials(
        settings, logins, implicit_tls=True, ssl_context=trusted_tls_context
    )

    assert logins == [(b"user", b"password")]


async def test_refused_recipient_is_not_logged(settings, caplog):
    def refuse_mail(mail):
        raise ValueError(f"{mail.recipient} does not exist")

    with run_mail_sink(refuse_mail) as port, pytest.raises(ApiError):
        await send_mail(settings.model_copy(update={"smtp_port": port}), [EMAIL], "Subject", "Body")

    messages = [record.getMessage() for record in caplog.records if record.name == "antinode.mail"]
    assert messages == ["SMTP delivery failed: SMTPDataError"]
