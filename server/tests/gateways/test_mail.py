import pytest

from wheeltap import create_app
from wheeltap.gateways.errors import GatewayError
from wheeltap.gateways.mail import MailGateway


def test_by_default_nothing_is_sent_without_tls(environment, company):
    del environment["MAIL_USE_TLS"]

    with create_app(environment).app_context(), pytest.raises(GatewayError, match="STARTTLS"):
        MailGateway().send_message("a@example.com", "Subject", "Body")

    assert company.mails == []
