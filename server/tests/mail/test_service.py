from datetime import timedelta

import pytest

from harness.records import build_conclusion, build_equipment, build_finding, build_fix
from wheeltap.deliveries.service import alert_overdue_deliveries, deliver_conclusions
from wheeltap.mail.service import send_mail


@pytest.fixture
def collect_mail(company, run_task):
    def send_and_filter(recipient):
        run_task(send_mail)
        return [mail for mail in company.mails if mail["To"] == f"{recipient}@example.com"]

    return send_and_filter


def test_dispatch_gets_one_summary_of_a_conclusion(client, collect_mail):
    conclusion = build_conclusion(
        transferVerdict="reject",
        action="changeRepair",
        newRepairType="depot",
        conclusionFix=build_fix(isMocked=True),
        findings=[build_finding(text="Износ\nслева")],
        equipment=build_equipment(changed=True, actualQty=0, condition="missing", note="Снят")[:1],
    )
    server_ref = client.send_inspection(conclusion).json()["serverRef"]
    collect_mail("dispatch")

    (mail,) = collect_mail("dispatch")

    assert mail["Subject"] == f"Car 24548885: conclusion {server_ref}"
    lines = mail.get_content().splitlines()
    assert lines.pop(5).startswith("Received: ")
    assert lines == [
        f"Conclusion: {server_ref}",
        "Car: 24548885",
        "Station, depot: Ховрино",
        "Inspector: Осмотрщик 0 (E-0)",
        "Concluded: 2026-03-01 10:00+03:00",
        "Position: 55.870000, 37.500000 (±5 m), mock location",
        "",
        "Transfer to the non-working fleet: rejected",
        "Action: change the repair type from current to depot",
        "Note: the transfer is rejected although a fault is confirmed.",
        "Note: the transfer is rejected, yet the repair type is changed.",
        "",
        "Fault 102, Тонкий гребень: confirmed",
        "    Толщина гребня: 23.5 мм",
        "    Износ",
        "    слева",
        "    Photos: 1, voice notes: 0",
        "",
        "Equipment changes:",
        "    Узел 0: 0 of 2, missing. Снят",
        "",
        "Summary:",
        "    Неисправность подтверждена.",
    ]


def test_the_summary_of_a_correction_names_the_conclusion_it_replaces(client, collect_mail):
    original = build_conclusion()
    original_ref = client.send_inspection(original).json()["serverRef"]
    collect_mail("dispatch")
    client.send_inspection(build_conclusion(correctedInspectionId=original["id"]))

    _, mail = collect_mail("dispatch")

    assert f"Replaces: {original_ref}" in mail.get_content().splitlines()


def test_a_reading_is_not_rounded(client, collect_mail):
    finding = build_finding(measurements=[{"templateId": "flange", "value": 23.456789}])
    client.send_inspection(build_conclusion(findings=[finding]))

    (mail,) = collect_mail("dispatch")

    assert "23.456789 мм" in mail.get_content()


def test_entered_text_stays_text(client, collect_mail):
    station_name = "Depot\r\nBcc: other@example.com"
    summary = "<b>{{ 7 * 7 }}</b>\r\n.\r\nEnd"
    client.send_inspection(build_conclusion(stationName=station_name, summary=summary))

    (mail,) = collect_mail("dispatch")

    assert (mail.get_content_type(), mail["Bcc"]) == ("text/plain", None)
    assert mail.get_content().splitlines()[-3:] == ["    <b>{{ 7 * 7 }}</b>", "    .", "    End"]


def test_a_paragraph_longer_than_an_smtp_line_arrives_whole(client, collect_mail):
    client.send_inspection(build_conclusion(summary="я" * 4000))

    (mail,) = collect_mail("dispatch")

    assert "я" * 4000 in "".join(mail.get_content().split())


def test_mail_is_sent_once_smtp_is_back(clock, client, company, collect_mail):
    company.is_smtp_failing = True
    client.send_inspection(build_conclusion())
    assert collect_mail("dispatch") == []
    company.is_smtp_failing = False
    clock.shift(timedelta(seconds=5))

    assert len(collect_mail("dispatch")) == 1


def test_operations_is_notified_of_each_refusal(
    client, company, run_task, run_command, collect_mail
):
    conclusion = build_conclusion()
    client.send_inspection(conclusion)
    for text in ("First reason", "Second reason"):
        company.intercept_request = lambda text=text: ({"text": text}, 422)
        run_command(f"deliveries retry {conclusion['id']}")
        run_task(deliver_conclusions)

        assert text in collect_mail("operations")[-1].get_content()


def test_operations_is_notified_once_when_a_delivery_is_an_hour_old(
    clock, client, company, run_task, collect_mail
):
    client.send_inspection(build_conclusion())
    company.intercept_request = lambda: ("", 503)
    run_task(deliver_conclusions)
    alert_counts = []
    for minutes in (59, 1, 60):
        clock.shift(timedelta(minutes=minutes))
        run_task(alert_overdue_deliveries)
        alert_counts.append(len(collect_mail("operations")))

    assert alert_counts == [0, 1, 1]
    assert "returned status 503" in company.mails[-1].get_content()


def test_a_delivered_conclusion_never_becomes_overdue(clock, client, run_task, collect_mail):
    client.send_inspection(build_conclusion())
    run_task(deliver_conclusions)
    clock.shift(timedelta(hours=2))

    run_task(alert_overdue_deliveries)

    assert collect_mail("operations") == []
