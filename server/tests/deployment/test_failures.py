"""Nothing accepted is lost or duplicated when a process is killed."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest
import requests
from flask import request

from harness.client import open_socket
from harness.loopback import wait_until
from harness.records import build_conclusion
from wheeltap.gateways.task_queue import PAUSE_AFTER_REQUEST_SECONDS

STREAM_LENGTH = 24


def send_until_accepted(client, conclusion):
    """Retry transport failures as the phone's queue does, and return the server reference."""
    references = []

    def try_sending():
        try:
            references.append(client.send_inspection(conclusion).json()["serverRef"])
        except requests.RequestException:
            return False
        return True

    wait_until(try_sending)
    return references[0]


def count_stored(deployment, inspection_ids):
    with psycopg.connect(deployment.database_url) as connection:
        query = "SELECT count(*) FROM inspections WHERE id = ANY(%s::uuid[])"
        return connection.execute(query, [inspection_ids]).fetchone()[0]


@pytest.mark.parametrize("process_name", ["api", "worker", "redis"])
def test_accounting_holds_each_conclusion_once_after_a_kill_mid_stream(
    deployment, company, client, process_name
):
    process = getattr(deployment, process_name)
    conclusions = [build_conclusion() for _ in range(STREAM_LENGTH)]
    inspection_ids = [conclusion["id"] for conclusion in conclusions]

    with ThreadPoolExecutor(3) as executor:
        results = executor.map(lambda item: send_until_accepted(client, item), conclusions)
        wait_until(lambda: count_stored(deployment, inspection_ids) >= 3)
        process.kill()
        process.start()
        accepted = sorted(zip(inspection_ids, results, strict=True))
    wait_until(lambda: company.conclusions_by_key.keys() >= set(inspection_ids))

    held = [(item["id"], item["serverRef"]) for item in company.conclusions_by_key.values()]
    assert sorted(item for item in held if item[0] in inspection_ids) == accepted


def test_a_worker_killed_before_accountings_reply_repeats_the_same_request(
    deployment, company, client
):
    conclusion = build_conclusion()
    is_stored, is_worker_killed = threading.Event(), threading.Event()

    def store_without_replying():
        if request.headers.get("Idempotency-Key") == conclusion["id"] and not is_stored.is_set():
            company.receive_conclusion()
            is_stored.set()
            is_worker_killed.wait(60)
            return "", 504
        return None

    company.intercept_request = store_without_replying
    client.send_inspection(conclusion)
    wait_until(is_stored.is_set)
    deployment.worker.kill()
    is_worker_killed.set()
    deployment.worker.start()
    wait_until(lambda: client.get_delivery(conclusion["id"])["state"] == "delivered")

    first, second = (item for item in company.conclusion_requests if item["id"] == conclusion["id"])
    assert first == second


def test_a_worker_with_a_prefetched_task_survives_the_loss_of_redis(deployment, company, client):
    is_redis_lost = threading.Event()
    held_ids = []

    def count_lost_connections():
        return deployment.worker.log_path.read_text().count("Connection to broker lost")

    def hold_until_redis_is_lost():
        held_ids.append(request.headers.get("Idempotency-Key"))
        is_redis_lost.wait(60)

    company.intercept_request = hold_until_redis_is_lost
    # Two deliveries occupy both worker processes; the task of the third is prefetched.
    for held_count in (1, 2, 2):
        client.send_inspection(build_conclusion())
        wait_until(lambda expected_count=held_count: len(held_ids) >= expected_count)
        time.sleep(2 * PAUSE_AFTER_REQUEST_SECONDS)
    earlier_count = count_lost_connections()
    deployment.redis.kill()
    wait_until(lambda: count_lost_connections() > earlier_count)
    is_redis_lost.set()
    deployment.redis.start()
    conclusion = build_conclusion()
    client.send_inspection(conclusion)

    wait_until(lambda: conclusion["id"] in company.conclusions_by_key)


def test_a_conclusion_accepted_without_redis_is_delivered_when_it_returns(
    deployment, company, client
):
    conclusion = build_conclusion()
    deployment.redis.kill()
    try:
        response = client.send_inspection(conclusion)
        readiness = client.get("/health/ready")
    finally:
        deployment.redis.start()

    assert (response.status_code, readiness.status_code) == (200, 503)
    wait_until(lambda: conclusion["id"] in company.conclusions_by_key)


def test_an_open_socket_gets_updates_again_after_redis_restarts(deployment, client):
    with open_socket(client) as socket:
        deployment.redis.kill()
        deployment.redis.start()

        wait_until(lambda: client.send_inspection(build_conclusion()).ok and socket.updates)
