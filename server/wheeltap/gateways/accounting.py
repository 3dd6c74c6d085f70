import json
from collections.abc import Iterator
from typing import Any

import requests
from marshmallow import ValidationError, fields

from wheeltap.gateways.errors import GatewayError
from wheeltap.gateways.http import HttpGateway
from wheeltap.json_objects import JsonObject
from wheeltap.schemas import Schema, Text


class ConclusionRefusedError(Exception):
    """Accounting's final refusal. The message is its text for the inspector."""


class _PageSchema(Schema):
    items = fields.List(fields.Raw(allow_none=True), required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class _ReceiptSchema(Schema):
    accounting_reference = Text(min_length=1)


class _RefusalSchema(Schema):
    text = Text(10_000, min_length=1)


def _parse_json(response: requests.Response) -> Any:
    # `response.json()` rejects a byte-order mark, and decodes text/plain as Latin-1.
    try:
        return json.loads(response.content)
    except ValueError:
        raise GatewayError(f"A {response.status_code} reply is not JSON in UTF-8") from None


def _parse_reply(response: requests.Response, schema: Schema) -> JsonObject:
    try:
        reply: JsonObject = schema.load(_parse_json(response))
    except ValidationError as error:
        raise GatewayError(f"A {response.status_code} reply is invalid: {error.messages}") from None
    return reply


class AccountingGateway(HttpGateway):
    def fetch_pages(self, path: str) -> Iterator[list[object]]:
        """Yield the unvalidated records of each page of the listing at `path`."""
        cursor = None
        seen_cursors: set[str | None] = set()
        while cursor not in seen_cursors:
            seen_cursors.add(cursor)
            response = self._send_request("GET", path, query={"cursor": cursor})
            page = _parse_reply(response, _PageSchema())
            yield page["items"]
            cursor = page["next_cursor"]
            if cursor is None:
                return
        raise GatewayError(f"GET {path} returned the same nextCursor twice")

    def fetch_car(self, number: str) -> JsonObject | None:
        """Return the unvalidated record, or None when accounting does not know the car."""
        response = self._send_request("GET", f"/cars/{number}", expected_error_statuses={404})
        if response.status_code == 404:
            return None
        record = _parse_json(response)
        if not isinstance(record, dict):
            raise GatewayError(f"GET /cars/{number} did not return a JSON object")
        return record

    def send_conclusion(self, conclusion: JsonObject) -> str:
        """Return accounting's reference, or raise ConclusionRefusedError."""
        response = self._send_request(
            "POST",
            "/conclusions",
            body=conclusion,
            headers={"Idempotency-Key": conclusion["id"]},
            expected_error_statuses={422},
        )
        if response.status_code == 422:
            raise ConclusionRefusedError(_parse_reply(response, _RefusalSchema())["text"])
        reference: str = _parse_reply(response, _ReceiptSchema())["accounting_reference"]
        return reference
