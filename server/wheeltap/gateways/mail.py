import smtplib
import ssl
import textwrap

from flask import current_app
from flask_mail import Connection, Message

from wheeltap.gateways.errors import GatewayError

# SMTP refuses lines over 998 bytes, and a character takes up to 4.
MAX_LINE_LENGTH = 200


class _SmtpConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout and certificate verification."""

    def __init__(self, timeout_seconds: float) -> None:
        super().__init__(current_app.extensions["mail"])
        self._timeout_seconds = timeout_seconds

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=self._timeout_seconds)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class MailGateway:
    def __init__(self, timeout_seconds: float = 10) -> None:
        self._timeout_seconds = timeout_seconds

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        """Send `body` as plain text."""
        text = "\n".join(textwrap.fill(line, MAX_LINE_LENGTH) for line in body.splitlines())
        try:
            with _SmtpConnection(self._timeout_seconds) as connection:
                connection.send(Message(subject=subject, recipients=[recipient], body=text))
        except OSError as error:
            raise GatewayError(f"SMTP raised {type(error).__name__}: {error}") from None
