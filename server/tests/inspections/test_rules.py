"""Runs rule_cases.json, which the app's test suite also runs."""

import json
from pathlib import Path

import pytest

from harness.records import build_conclusion, build_finding, build_photo, build_template
from wheeltap.catalog.car_numbers import is_valid_car_number
from wheeltap.inspections.rules import find_contradictions, find_violations
from wheeltap.inspections.schemas import ConclusionSchema

CASES = json.loads((Path(__file__).parent.parent / "rule_cases.json").read_bytes())


def find_error_codes(conclusion):
    return sorted({item.code for item in find_violations(ConclusionSchema().load(conclusion))})


@pytest.mark.parametrize("case", CASES["carNumbers"], ids=lambda case: case["number"])
def test_the_check_digit_rule(case):
    assert is_valid_car_number(case["number"]) == case["isValid"]


@pytest.mark.parametrize("case", CASES["findings"], ids=lambda case: case["name"])
def test_the_finding_rules(case):
    finding = build_finding(
        **{name: case[name] for name in ("isExtra", "verdict", "text", "description")},
        faultReportId=None if case["isExtra"] else "report-1",
        photos=[build_photo() for _ in range(case["photoCount"])],
        measurementTemplates=[build_template(**template) for template in case["templates"]],
        measurements=[
            {"templateId": template_id, "value": value}
            for template_id, value in case["measurements"].items()
        ],
    )

    assert find_error_codes(build_conclusion(findings=[finding])) == sorted(case["expectedErrors"])


@pytest.mark.parametrize("case", CASES["decisions"])
def test_the_decision_rules(case):
    assert find_error_codes(build_conclusion(**case)) == sorted(case["expectedErrors"])


@pytest.mark.parametrize("case", CASES["contradictions"])
def test_the_contradictions(case):
    finding = build_finding(verdict="confirmed" if case["hasFaults"] else "rejected")
    conclusion = ConclusionSchema().load(build_conclusion(**case, findings=[finding]))

    assert sorted(find_contradictions(conclusion)) == sorted(case["expectedContradictions"])
