import pytest

from wheeltap.deliveries.service import deliver_conclusions

REFUSAL = ({"text": "Unknown\ndetachment"}, 422)
OUTAGE = ("", 503)


@pytest.fixture
def fail_delivery(inspection_id, company, run_task):
    def deliver_with_reply(reply):
        company.intercept_request = lambda: reply
        run_task(deliver_conclusions)
        company.intercept_request = lambda: None

    return deliver_with_reply


@pytest.mark.parametrize(
    ("reply", "expected_columns"),
    [
        (REFUSAL, "refused\t1\tUnknown detachment"),
        (OUTAGE, "pending\t1\tPOST /conclusions returned status 503"),
        ({"accountingReference": 7}, "{'accountingReference': ['Not a valid string.']}"),
    ],
)
def test_list_shows_why_a_conclusion_is_undelivered(
    inspection_id, fail_delivery, run_command, reply, expected_columns
):
    fail_delivery(reply)

    _header, line = run_command("deliveries list").output.splitlines()

    assert line.startswith(inspection_id)
    assert line.endswith(expected_columns)


def test_list_leaves_out_delivered_conclusions(inspection_id, run_task, run_command):
    run_task(deliver_conclusions)

    assert inspection_id not in run_command("deliveries list").output


@pytest.mark.parametrize(
    ("reply", "arguments", "expected_state"),
    [(OUTAGE, "", "delivered"), (REFUSAL, "", "refused"), (REFUSAL, "{id}", "delivered")],
)
def test_retry_resends_a_refused_conclusion_only_when_it_is_named(
    client, inspection_id, fail_delivery, run_command, run_task, reply, arguments, expected_state
):
    fail_delivery(reply)

    run_command(f"deliveries retry {arguments.format(id=inspection_id)}")
    run_task(deliver_conclusions)

    assert client.get_delivery(inspection_id)["state"] == expected_state


def test_retry_refuses_a_delivered_conclusion(inspection_id, run_task, run_command):
    run_task(deliver_conclusions)

    assert run_command(f"deliveries retry {inspection_id}").exit_code == 1
