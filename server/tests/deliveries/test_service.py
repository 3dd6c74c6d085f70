from datetime import UTC, datetime, timedelta

import pytest
from flask import request

from harness.records import build_conclusion
from tests.helpers import run_in_parallel
from wheeltap.deliveries.service import deliver_conclusions


def test_a_delivery_records_accountings_reference(clock, client, inspection_id, run_task):
    run_task(deliver_conclusions)

    delivery = client.get_delivery(inspection_id)
    assert delivery["state"] == "delivered"
    assert delivery["accountingReference"] == f"ACC-{delivery['serverRef']}"
    assert datetime.fromisoformat(delivery["deliveredAt"]) == datetime.now(UTC)


def test_only_the_author_is_notified_of_the_outcome(inspection_id, run_task, gateways):
    run_task(deliver_conclusions)

    assert gateways.live_updates.updates == [("delivery", inspection_id, "E-0")]


def test_a_refusal_is_final_and_keeps_its_text(clock, client, inspection_id, company, run_task):
    company.intercept_request = lambda: ({"text": "Вагон уже выпущен"}, 422)
    run_task(deliver_conclusions)
    company.intercept_request = lambda: None
    clock.shift(timedelta(days=1))

    run_task(deliver_conclusions)

    delivery = client.get_delivery(inspection_id)
    assert (delivery["state"], delivery["refusalText"]) == ("refused", "Вагон уже выпущен")


@pytest.mark.parametrize(
    "reply",
    [("", 503), ("", 401), ("", 404), "<html>OK</html>", {}, ("<html></html>", 422)],
    ids=["503", "401", "404", "HTML", "no reference", "422 without text"],
)
def test_any_other_reply_is_retried(clock, client, inspection_id, company, run_task, reply):
    company.intercept_request = lambda: reply
    run_task(deliver_conclusions)
    assert client.get_delivery(inspection_id)["state"] == "pending"
    company.intercept_request = lambda: None
    clock.shift(timedelta(seconds=5))

    run_task(deliver_conclusions)

    assert client.get_delivery(inspection_id)["state"] == "delivered"


def test_the_retry_delay_doubles_up_to_10_minutes(
    clock, inspection_id, company, run_task, database
):
    company.intercept_request = lambda: ("", 503)
    delays = []
    for _ in range(9):
        run_task(deliver_conclusions)
        (due_time,) = database.execute("SELECT next_attempt_at FROM deliveries").fetchone()
        delays.append((due_time - datetime.now(UTC)).total_seconds())
        clock.move_to(due_time)

    assert delays == [5, 10, 20, 40, 80, 160, 320, 600, 600]


def test_a_retry_waits_until_it_is_due(clock, inspection_id, company, run_task):
    company.intercept_request = lambda: ("", 503)
    run_task(deliver_conclusions)
    company.intercept_request = lambda: None
    clock.shift(timedelta(seconds=4))

    run_task(deliver_conclusions)

    assert company.conclusion_requests == []


def test_a_conclusion_that_keeps_failing_does_not_block_a_later_one(
    clock, client, inspection_id, company, run_task
):
    company.intercept_request = lambda: ("", 500) if request.json["id"] == inspection_id else None
    run_task(deliver_conclusions)
    clock.shift(timedelta(minutes=1))
    later = build_conclusion()
    client.send_inspection(later)

    run_task(deliver_conclusions)

    assert list(company.conclusions_by_key) == [later["id"]]


def test_a_run_continues_after_a_conclusion_that_fails(
    clock, client, inspection_id, company, run_task
):
    company.intercept_request = lambda: ("", 500) if request.json["id"] == inspection_id else None
    clock.shift(timedelta(seconds=1))
    later = build_conclusion()
    client.send_inspection(later)

    run_task(deliver_conclusions)

    assert list(company.conclusions_by_key) == [later["id"]]


def test_a_slow_failure_ends_the_run(clock, client, inspection_id, company, run_task, database):
    def fail_slowly():
        clock.shift(timedelta(seconds=8))
        return "", 504

    client.send_inspection(build_conclusion())
    company.intercept_request = fail_slowly

    run_task(deliver_conclusions)

    assert database.execute("SELECT sum(attempt_count) FROM deliveries").fetchone() == (1,)


def test_a_delivery_that_raises_is_postponed_with_its_error(inspection_id, run_task, database):
    database.execute("DELETE FROM media_files")

    run_task(deliver_conclusions)

    query = "SELECT state, attempt_count, last_error IS NOT NULL FROM deliveries"
    assert database.execute(query).fetchone() == ("pending", 1, True)


def test_parallel_workers_send_each_conclusion_once(client, company, run_task):
    for _ in range(10):
        client.send_inspection(build_conclusion())

    run_in_parallel(lambda _: run_task(deliver_conclusions), 4)

    assert len(company.conclusion_requests) == len(company.conclusions_by_key) == 10
