"""The SQLAlchemy extension and the models' base class."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from enum import StrEnum
from pathlib import Path
from typing import Any

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Row,
    Text,
    any_,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped

from wheeltap.json_objects import JsonObject

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

_AUTOCOMMIT_BIND = "autocommit"
# No pre-ping: after a PostgreSQL restart one request gets 503, and its pool reconnects.
_ENGINE_OPTIONS: JsonObject = {
    "pool_size": 5,
    "max_overflow": 0,
    "pool_timeout": 15,
    "pool_recycle": 300,
    "hide_parameters": True,
    "connect_args": {"connect_timeout": 5, "tcp_user_timeout": 15_000},
}


def _list_values(enum: type[StrEnum]) -> list[str]:
    return [member.value for member in enum]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        StrEnum: Enum(StrEnum, native_enum=False, length=20, values_callable=_list_values),
        datetime: DateTime(timezone=True),
        JsonObject: JSONB,
    }


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def get_current_time() -> datetime:
    return datetime.now(UTC)


def is_any_of(column: Mapped[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, without PostgreSQL's limit on the number of parameters."""
    return column == any_(literal(list(values), ARRAY(Text)))


def execute_autocommit(statement: Executable, parameters: JsonObject) -> Sequence[Row[Any]]:
    """Run one statement outside the session, and return its rows.

    The busiest routes use it: one round trip instead of three, and no connection is held after it.
    """
    with db.engines[_AUTOCOMMIT_BIND].connect() as connection:
        return connection.execute(statement, parameters).all()


def init_database(app: Flask) -> None:
    url = make_url(app.config["DATABASE_URL"]).set(drivername="postgresql+psycopg")
    app.config.update(
        SQLALCHEMY_DATABASE_URI=url,
        SQLALCHEMY_ENGINE_OPTIONS=_ENGINE_OPTIONS,
        SQLALCHEMY_BINDS={
            _AUTOCOMMIT_BIND: _ENGINE_OPTIONS | {"url": url, "isolation_level": "AUTOCOMMIT"}
        },
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
