"""A stand-in for the SMS gateway, accounting and SMTP, over real HTTP and SMTP."""

import email
import email.policy
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, request
from flask.typing import ResponseReturnValue

from harness.loopback import HOST, find_free_port, serve_in_thread
from harness.records import build_car, build_employee, build_fault_code, build_station
from wheeltap.json_objects import JsonObject

COMPANY_TOKEN = "company-token"


class Company:
    def __init__(self) -> None:
        self.url = ""
        self.smtp_port = find_free_port()
        self.reset()

    def reset(self) -> None:
        self.listings: dict[str, list[JsonObject]] = {
            "employees": [build_employee(0), build_employee(1)],
            "stations": [build_station()],
            "fault-codes": [build_fault_code()],
            "detached-cars": [build_car()],
        }
        self.other_cars: dict[str, JsonObject] = {}
        self.page_size = 1000
        # Runs before each HTTP request. A result other than None replaces the reply.
        self.intercept_request: Callable[[], ResponseReturnValue | None] = lambda: None
        self.is_smtp_failing = False
        self.sms_messages: list[JsonObject] = []
        self.mails: list[EmailMessage] = []
        self.conclusions_by_key: dict[str, JsonObject] = {}
        self.conclusion_requests: list[JsonObject] = []

    def get_last_code(self, phone: str) -> str:
        texts = [message["text"] for message in self.sms_messages if message["phone"] == phone]
        return str(re.findall(r"\d{6}", texts[-1])[0])

    def receive_conclusion(self) -> JsonObject:
        conclusion = request.get_json()
        self.conclusion_requests.append(conclusion)
        stored = self.conclusions_by_key.setdefault(request.headers["Idempotency-Key"], conclusion)
        return {"accountingReference": f"ACC-{stored['serverRef']}"}

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.is_smtp_failing:
            return "451 Try again later"
        content = envelope.original_content or b""
        self.mails.append(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"


def _create_http_app(company: Company) -> Flask:
    app = Flask(__name__)

    @app.before_request
    def authorize_request() -> ResponseReturnValue | None:
        if request.headers.get("Authorization") != f"Bearer {COMPANY_TOKEN}":
            return "", 401
        return company.intercept_request()

    @app.post("/sms")
    def receive_sms() -> ResponseReturnValue:
        company.sms_messages.append(request.get_json())
        return "", 204

    @app.get("/<listing_name>")
    def get_page(listing_name: str) -> JsonObject:
        records = company.listings[listing_name]
        start = request.args.get("cursor", 0, type=int)
        end = start + company.page_size
        return {"items": records[start:end], "nextCursor": str(end) if end < len(records) else None}

    @app.get("/cars/<number>")
    def get_car(number: str) -> ResponseReturnValue:
        return company.other_cars.get(number) or ("", 404)

    app.post("/conclusions")(company.receive_conclusion)
    return app


@contextmanager
def run_company() -> Iterator[Company]:
    company = Company()
    smtp_server = Controller(company, hostname=HOST, port=company.smtp_port, ready_timeout=30)
    smtp_server.start()
    try:
        with serve_in_thread(_create_http_app(company)) as company.url:
            yield company
    finally:
        smtp_server.stop()
