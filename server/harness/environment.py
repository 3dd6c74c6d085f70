"""A temporary database, and the environment variables of a server that uses the stand-in."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

import psycopg
from psycopg import sql

from harness.company import COMPANY_TOKEN, Company
from harness.loopback import HOST

POSTGRES_URL = os.environ.get(
    "TEST_POSTGRES_URL", "postgresql://postgres:postgres@127.0.0.1:5432/postgres"
)
PUBLIC_URL = "https://wheeltap.example"
ACCOUNTING_MEDIA_TOKEN = "accounting-media-token"


def _execute_admin_statement(template: str, database_name: str) -> None:
    with psycopg.connect(POSTGRES_URL, autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


@contextmanager
def create_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"wheeltap_test_{uuid.uuid4().hex}"
    _execute_admin_statement("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0", name)
    try:
        yield urlsplit(POSTGRES_URL)._replace(path=f"/{name}").geturl()
    finally:
        _execute_admin_statement("DROP DATABASE {} WITH (FORCE)", name)


def build_environment(
    company: Company, database_url: str, redis_port: int, media_directory: Path
) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
        "SECRET_KEY": "a-secret-key-for-tests-and-benchmarks",
        "PUBLIC_URL": PUBLIC_URL,
        "MEDIA_DIRECTORY": str(media_directory),
        "SMS_GATEWAY_URL": f"{company.url}/sms",
        "SMS_GATEWAY_TOKEN": COMPANY_TOKEN,
        "SMS_RESEND_SECONDS": "0",
        "SMS_HOURLY_LIMIT_PER_PHONE": "10000",
        "SMS_HOURLY_LIMIT_PER_ADDRESS": "10000",
        "ACCOUNTING_URL": company.url,
        "ACCOUNTING_TOKEN": COMPANY_TOKEN,
        "ACCOUNTING_MEDIA_TOKEN": ACCOUNTING_MEDIA_TOKEN,
        "MAIL_SERVER": HOST,
        "MAIL_PORT": str(company.smtp_port),
        "MAIL_USE_TLS": "false",
        "MAIL_DEFAULT_SENDER": "wheeltap@example.com",
        "MAIL_DISPATCH_ADDRESS": "dispatch@example.com",
        "MAIL_OPERATIONS_ADDRESS": "operations@example.com",
    }
