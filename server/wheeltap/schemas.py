"""The base schema and the field types that every API schema uses."""

from collections.abc import Hashable, Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any

import apiflask
from marshmallow import EXCLUDE, ValidationError, fields
from marshmallow.validate import Length, Range

MAX_ID_LENGTH = 100
MAX_NAME_LENGTH = 500


class Schema(apiflask.Schema):
    """Maps snake_case attributes to camelCase keys, and ignores unknown keys."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = field_obj.data_key or first_word + "".join(map(str.title, other_words))


def validate_unique(values: Sequence[Hashable], value_name: str, field_name: str) -> None:
    if len(set(values)) < len(values):
        raise ValidationError(f"Each {value_name} must be unique.", field_name)


class Text(fields.String):
    """A string of bounded length that PostgreSQL can store."""

    default_error_messages = {"nul": "Must not contain a NUL character."}  # noqa: RUF012

    def __init__(
        self,
        max_length: int = MAX_NAME_LENGTH,
        *,
        min_length: int | None = None,
        required: bool = True,
        allow_none: bool = False,
    ) -> None:
        length = Length(min=min_length, max=max_length)
        super().__init__(required=required, allow_none=allow_none, validate=length)

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if "\0" in text:
            raise self.make_error("nul")
        # A phone's length limit can cut an emoji in half, which leaves a lone surrogate.
        return text.encode(errors="replace").decode()


class Identifier(Text):
    """An opaque, non-empty id or code from accounting."""

    def __init__(self, *, allow_none: bool = False) -> None:
        super().__init__(MAX_ID_LENGTH, min_length=1, allow_none=allow_none)


class Choice(fields.Enum[StrEnum]):
    def __init__(self, enum: type[StrEnum], *, allow_none: bool = False) -> None:
        super().__init__(enum, by_value=fields.String, required=True, allow_none=allow_none)


class Latitude(fields.Float):
    def __init__(self, *, required: bool = True) -> None:
        super().__init__(required=required, validate=Range(min=-90, max=90))


class Longitude(fields.Float):
    def __init__(self, *, required: bool = True) -> None:
        super().__init__(required=required, validate=Range(min=-180, max=180))


class Timestamp(fields.AwareDateTime):
    """A time with an offset, in a range where conversion to UTC cannot overflow."""

    default_error_messages = {"year": "The year must be from 1900 to 2999."}  # noqa: RUF012

    def __init__(self, *, allow_none: bool = False) -> None:
        super().__init__(required=True, allow_none=allow_none)

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> datetime:
        timestamp = super()._deserialize(value, attr, data, **kwargs)
        if not 1900 <= timestamp.year <= 2999:
            raise self.make_error("year")
        return timestamp


class BoundedList(fields.List[Any]):
    """A list whose length is checked before its items, so that a long one is refused quickly."""

    def __init__(self, item: fields.Field[Any] | type[Schema], max_length: int) -> None:
        self._validate_length = Length(max=max_length)
        item_field = fields.Nested(item) if isinstance(item, type) else item
        super().__init__(item_field, required=True, validate=self._validate_length)

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> list[Any]:
        if isinstance(value, list):
            self._validate_length(value)
        return super()._deserialize(value, attr, data, **kwargs)
