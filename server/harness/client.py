"""Calls the API as the phone does."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import requests
import socketio

from harness.company import Company
from harness.records import M4A_BYTES, build_employee, create_id, create_jpeg
from wheeltap.json_objects import JsonObject

_JPEG_BYTES = create_jpeg()


class ApiClient:
    def __init__(self, url: str, token: str | None = None) -> None:
        self.url = url
        self.token = token
        self.headers: dict[str, str] = {}

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        headers = authorization | self.headers | options.pop("headers", {})
        return requests.request(method, self.url + path, headers=headers, timeout=60, **options)

    def get(self, path: str, **options: Any) -> requests.Response:
        return self.send_request("GET", path, **options)

    def post(self, path: str, **options: Any) -> requests.Response:
        return self.send_request("POST", path, **options)

    def request_code(self, phone: str) -> requests.Response:
        return self.post("/auth/sms/request", json={"phone": phone})

    def verify_code(self, phone: str, code: str) -> requests.Response:
        return self.post("/auth/sms/verify", json={"phone": phone, "code": code})

    def upload_media(
        self, content: bytes = _JPEG_BYTES, file_name: str = "photo.jpg", **form: str
    ) -> requests.Response:
        defaults = {"mediaId": create_id(), "inspectionId": create_id(), "kind": "photo"}
        return self.post("/media", data=defaults | form, files={"file": (file_name, content)})

    def upload_conclusion_media(self, conclusion: JsonObject, jpeg: bytes = _JPEG_BYTES) -> None:
        for owner in (conclusion, *conclusion["findings"]):
            uploads = [(photo, "photo", jpeg) for photo in owner["photos"]]
            uploads += [(note, "voice", M4A_BYTES) for note in owner.get("voiceNotes", [])]
            for item, kind, content in uploads:
                self.upload_media(
                    content, mediaId=item["mediaId"], inspectionId=conclusion["id"], kind=kind
                ).raise_for_status()

    def post_conclusion(self, conclusion: JsonObject) -> requests.Response:
        headers = {"Idempotency-Key": conclusion["id"]}
        return self.post("/inspections", json=conclusion, headers=headers)

    def send_inspection(self, conclusion: JsonObject) -> requests.Response:
        """Upload the media of `conclusion`, then post it."""
        self.upload_conclusion_media(conclusion)
        return self.post_conclusion(conclusion)

    def get_delivery(self, inspection_id: str) -> JsonObject:
        items: list[JsonObject] = self.get(f"/inspections?ids={inspection_id}").json()["items"]
        return items[0]


def sign_in(url: str, company: Company, employee_index: int = 0) -> ApiClient:
    client = ApiClient(url)
    phone = build_employee(employee_index)["phone"]
    client.request_code(phone).raise_for_status()
    client.token = client.verify_code(phone, company.get_last_code(phone)).json()["accessToken"]
    return client


class LiveSocket:
    """A Socket.IO connection that collects `update` events."""

    def __init__(self, origin: str) -> None:
        self.updates: list[JsonObject] = []
        self.connection = socketio.Client(
            reconnection=False, handle_sigint=False, websocket_extra_options={"origin": origin}
        )
        self.connection.on("update", self.updates.append)


@contextmanager
def open_socket(client: ApiClient, origin: str | None = None) -> Iterator[LiveSocket]:
    """Connect with the token and headers of `client`. `origin` defaults to the API's address."""
    socket = LiveSocket(origin or client.url)
    socket.connection.connect(
        client.url,
        auth={"token": client.token},
        headers=client.headers,
        transports=["websocket"],
        wait_timeout=60,
    )
    try:
        yield socket
    finally:
        socket.connection.disconnect()
