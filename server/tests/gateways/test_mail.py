import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from harness.loopback import HOST, find_free_port
from wheeltap import create_app
from wheeltap.gateways.errors import GatewayError
from wheeltap.gateways.mail import MailGateway


def send_mail(environment):
    with create_app(environment).app_context():
        MailGateway().send_message("a@example.com", "Subject", "Body")


def create_certificate(directory, subject_alt_name):
    """Return the paths of a new self-signed certificate and of its key."""
    certificate_path, key_path = directory / "certificate.pem", directory / "key.pem"
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=smtp"]
    command += ["-addext", f"subjectAltName={subject_alt_name}"]
    subprocess.run([*command, "-out", certificate_path, "-keyout", key_path], check=True)
    return certificate_path, key_path


def check_password(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials.password == b"secret", handled=False)


def test_by_default_nothing_is_sent_without_tls(environment, company):
    del environment["MAIL_USE_TLS"]

    with pytest.raises(GatewayError, match="STARTTLS"):
        send_mail(environment)

    assert company.mails == []


class TestServerThatRequiresTlsAndLogin:
    @pytest.fixture
    def subject_alt_name(self):
        return f"IP:{HOST}"

    @pytest.fixture(autouse=True)
    def run_smtp_server(self, company, environment, subject_alt_name, tmp_path, monkeypatch):
        certificate_path, key_path = create_certificate(tmp_path, subject_alt_name)
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        tls_context.load_cert_chain(certificate_path, key_path)
        server = Controller(
            company,
            hostname=HOST,
            port=find_free_port(),
            ready_timeout=30,
            tls_context=tls_context,
            require_starttls=True,
            auth_required=True,
            authenticator=check_password,
        )
        environment.update(
            MAIL_PORT=str(server.port),
            MAIL_USE_TLS="true",
            MAIL_USERNAME="wheeltap",
            MAIL_PASSWORD="secret",
        )
        server.start()
        yield
        server.stop()

    def test_mail_arrives(self, environment, company):
        send_mail(environment)

        assert [mail["Subject"] for mail in company.mails] == ["Subject"]

    def test_a_wrong_password_is_reported(self, environment):
        with pytest.raises(GatewayError, match="SMTPAuthenticationError"):
            send_mail(environment | {"MAIL_PASSWORD": "wrong"})

    def test_an_untrusted_certificate_is_refused(self, environment, monkeypatch):
        monkeypatch.delenv("SSL_CERT_FILE")

        with pytest.raises(GatewayError, match="CERTIFICATE_VERIFY_FAILED"):
            send_mail(environment)

    @pytest.mark.parametrize("subject_alt_name", ["DNS:other.example"])
    def test_a_certificate_of_another_host_is_refused(self, environment):
        with pytest.raises(GatewayError, match="mismatch"):
            send_mail(environment)
