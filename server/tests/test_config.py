import pytest

from wheeltap import create_app
from wheeltap.config import ConfigurationError, load_config


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "REDIS_URL",
        "SECRET_KEY",
        "PUBLIC_URL",
        "MEDIA_DIRECTORY",
        "SMS_GATEWAY_URL",
        "SMS_GATEWAY_TOKEN",
        "ACCOUNTING_URL",
        "ACCOUNTING_TOKEN",
        "ACCOUNTING_MEDIA_TOKEN",
        "MAIL_SERVER",
        "MAIL_DEFAULT_SENDER",
        "MAIL_DISPATCH_ADDRESS",
        "MAIL_OPERATIONS_ADDRESS",
    ],
)
def test_the_server_refuses_to_start_and_names_the_missing_variable(environment, name):
    del environment[name]

    with pytest.raises(ConfigurationError, match=f"\n{name}: Missing"):
        create_app(environment)


def test_a_blank_variable_counts_as_missing(environment):
    with pytest.raises(ConfigurationError, match="ACCOUNTING_MEDIA_TOKEN"):
        load_config(environment | {"ACCOUNTING_MEDIA_TOKEN": " "})


def test_a_short_secret_key_is_refused_without_being_printed(environment):
    with pytest.raises(ConfigurationError, match="SECRET_KEY") as error:
        load_config(environment | {"SECRET_KEY": "hunter2"})

    assert "hunter2" not in str(error.value)


def test_spaces_and_trailing_slashes_in_origins_are_ignored(environment):
    config = load_config(environment | {"CORS_ORIGINS": "http://a.example/, http://b.example"})

    assert config["CORS_ORIGINS"] == ["http://a.example", "http://b.example"]


@pytest.mark.parametrize(
    ("variables", "expected_name"),
    [
        ({"MAIL_USERNAME": "wheeltap"}, "MAIL_PASSWORD"),
        ({"MAIL_DISPATCH_ADDRESS": "a@example.com, b@example.com"}, "MAIL_DISPATCH_ADDRESS"),
        ({"MAIL_OPERATIONS_ADDRESS": "operations"}, "MAIL_OPERATIONS_ADDRESS"),
    ],
)
def test_mail_settings_that_would_lose_mail_are_refused(environment, variables, expected_name):
    with pytest.raises(ConfigurationError, match=expected_name):
        load_config(environment | variables)
