"""Configuration from environment variables."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

import click
import phonenumbers
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validates_schema
from marshmallow.validate import Length, OneOf, Range, Regexp
from webargs.fields import DelimitedList


class ConfigurationError(click.ClickException):
    """An environment variable is missing or invalid. `flask` prints it without a traceback."""


def _create_url_field() -> fields.Url:
    return fields.Url(required=True, require_tld=False, schemes={"http", "https"})


class _EnvironmentSchema(Schema):
    DATABASE_URL = fields.String(
        required=True,
        validate=Regexp(r"postgresql(\+psycopg)?://", error="Must start with postgresql://."),
    )
    REDIS_URL = fields.String(
        required=True,
        validate=Regexp(r"rediss?://", error="Must start with redis:// or rediss://."),
    )
    # Under the name SECRET_KEY, Flask would open a cookie session on every request.
    SIGNING_KEY = fields.String(data_key="SECRET_KEY", required=True, validate=Length(min=32))
    PUBLIC_URL = _create_url_field()
    MEDIA_DIRECTORY = fields.String(required=True)
    CORS_ORIGINS = DelimitedList(fields.String(), load_default=list)
    TRUSTED_PROXY_COUNT = fields.Integer(load_default=0, validate=Range(min=0))
    PHONE_REGION = fields.String(
        load_default="RU",
        validate=OneOf(phonenumbers.SUPPORTED_REGIONS, error="Must be an ISO 3166 country code."),
    )

    SMS_GATEWAY_URL = _create_url_field()
    SMS_GATEWAY_TOKEN = fields.String(required=True)
    SMS_RESEND_SECONDS = fields.Integer(load_default=60, validate=Range(min=0, max=3600))
    SMS_HOURLY_LIMIT_PER_PHONE = fields.Integer(load_default=5, validate=Range(min=1))
    SMS_HOURLY_LIMIT_PER_ADDRESS = fields.Integer(load_default=300, validate=Range(min=1))

    ACCOUNTING_URL = _create_url_field()
    ACCOUNTING_TOKEN = fields.String(required=True)
    ACCOUNTING_MEDIA_TOKEN = fields.String(required=True)

    MAIL_SERVER = fields.String(required=True)
    MAIL_PORT = fields.Integer(load_default=587, validate=Range(min=1, max=65535))
    MAIL_USE_TLS = fields.Boolean(load_default=True)
    MAIL_USERNAME = fields.String(load_default=None)
    MAIL_PASSWORD = fields.String(load_default=None)
    MAIL_DEFAULT_SENDER = fields.String(required=True)
    MAIL_DISPATCH_ADDRESS = fields.Email(required=True)
    MAIL_OPERATIONS_ADDRESS = fields.Email(required=True)

    @validates_schema
    def validate_mail_login(self, variables: dict[str, Any], **_options: object) -> None:
        if (variables["MAIL_USERNAME"] is None) != (variables["MAIL_PASSWORD"] is None):
            raise ValidationError("Must be set together with MAIL_USERNAME.", "MAIL_PASSWORD")


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the Flask configuration. A blank variable counts as unset."""
    variables = {name: value.strip() for name, value in environment.items() if value.strip()}
    try:
        config: dict[str, Any] = _EnvironmentSchema().load(variables, unknown=EXCLUDE)
    except ValidationError as error:
        problems = [f"{name}: {texts[0]}" for name, texts in sorted(error.messages_dict.items())]
        raise ConfigurationError("\n".join(["Invalid environment variables:", *problems])) from None
    return config | {
        "PUBLIC_URL": config["PUBLIC_URL"].rstrip("/"),
        "ACCOUNTING_URL": config["ACCOUNTING_URL"].rstrip("/"),
        "MEDIA_DIRECTORY": Path(config["MEDIA_DIRECTORY"]).resolve(),
        "CORS_ORIGINS": [origin.strip().rstrip("/") for origin in config["CORS_ORIGINS"]],
    }
