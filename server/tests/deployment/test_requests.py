import json
import re
import socket
from urllib.parse import urlsplit

import psycopg
import requests

from harness.client import open_socket
from harness.company import COMPANY_TOKEN
from harness.loopback import wait_until
from harness.records import build_conclusion, build_employee, create_id, create_jpeg
from tests.helpers import run_in_parallel


def test_the_server_is_ready_when_postgresql_and_redis_are(anonymous_client):
    assert anonymous_client.get("/health/ready").status_code == 204


def test_a_conclusion_is_mailed_to_dispatch_by_the_schedule(client, company):
    server_ref = client.send_inspection(build_conclusion()).json()["serverRef"]

    wait_until(lambda: any(server_ref in mail["Subject"] for mail in company.mails))


def test_20_parallel_copies_of_a_conclusion_give_one_row_and_one_reference(deployment, client):
    conclusion = build_conclusion()
    client.upload_conclusion_media(conclusion)

    responses = run_in_parallel(lambda _: client.post_conclusion(conclusion), 20)

    assert {response.status_code for response in responses} == {200}
    assert len({response.json()["serverRef"] for response in responses}) == 1
    with psycopg.connect(deployment.database_url) as connection:
        query = "SELECT count(*) FROM inspections JOIN deliveries ON id = inspection_id AND id = %s"
        assert connection.execute(query, [conclusion["id"]]).fetchone() == (1,)


def test_100_ids_fit_in_the_request_line(client):
    ids = ",".join(create_id() for _ in range(100))

    assert client.get("/inspections", params={"ids": ids}).json() == {"items": []}


def test_an_interrupted_upload_stores_nothing(client):
    media_id = create_id()
    upload = requests.Request(
        "POST",
        f"{client.url}/media",
        headers={"Authorization": f"Bearer {client.token}", "Host": "wheeltap.example"},
        data={"mediaId": media_id, "inspectionId": create_id(), "kind": "photo"},
        files={"file": ("photo.jpg", create_jpeg(size_bytes=200_000))},
    ).prepare()
    head = "".join(f"{name}: {value}\r\n" for name, value in upload.headers.items())
    address = urlsplit(client.url)

    with socket.create_connection((address.hostname, address.port), timeout=60) as connection:
        connection.sendall(f"POST /media HTTP/1.1\r\n{head}\r\n".encode() + upload.body[:100_000])
        connection.shutdown(socket.SHUT_WR)
        connection.recv(1024)

    assert client.get(f"/media/{media_id}").status_code == 404


def test_no_code_or_token_reaches_a_log(deployment, company, client):
    phone = build_employee()["phone"]
    company.intercept_request = lambda: ("", 500)
    client.request_code(phone)
    company.intercept_request = lambda: None
    with open_socket(client) as live_socket:
        client.send_inspection(build_conclusion())
        wait_until(lambda: live_socket.updates)

    logs = "".join(path.read_text() for path in deployment.directory.glob("*.log"))

    assert "/auth/sms/verify" in logs
    assert client.token not in logs
    assert COMPANY_TOKEN not in logs
    assert not re.search(rf"(?<![\w.-]){company.get_last_code(phone)}(?!\w)", logs)


def test_a_request_is_logged_as_json_with_its_request_id(deployment, client):
    request_id = client.get("/stations").headers["X-Request-Id"]

    lines = deployment.api.log_path.read_text().splitlines()

    (entry,) = (json.loads(line) for line in lines if request_id in line)
    assert (entry["request_id"], entry["path"], entry["status"]) == (request_id, "/stations", 200)
