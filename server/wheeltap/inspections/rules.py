"""The finding and decision rules. The app enforces the same ones; see tests/rule_cases.json."""

from collections.abc import Iterator
from dataclasses import dataclass, field

from wheeltap.enums import Action, Contradiction, FindingVerdict, TransferVerdict
from wheeltap.json_objects import JsonObject

MAX_PHOTOS_PER_FINDING = 10


@dataclass(frozen=True)
class Violation:
    """A broken rule. `code` also names the message, which takes `parameters`."""

    code: str
    parameters: JsonObject = field(default_factory=dict)


def find_finding_violations(finding: JsonObject) -> Iterator[Violation]:
    fault = {"fault_code": finding["fault_code"]}
    is_confirmed = finding["verdict"] == FindingVerdict.CONFIRMED
    values = {item["template_id"]: item["value"] for item in finding["measurements"]}
    for template in finding["measurement_templates"]:
        value = values.get(template["id"])
        if value is None and is_confirmed and template["required"]:
            yield Violation("measurement_required", fault | template)
        if value is not None and not template["min"] <= value <= template["max"]:
            yield Violation("measurement_out_of_range", fault | template)

    photo_count = len(finding["photos"])
    if is_confirmed and photo_count == 0:
        yield Violation("photo_required", fault)
    if not is_confirmed and photo_count == 0 and not finding["text"].strip():
        yield Violation("evidence_required", fault)
    if photo_count > MAX_PHOTOS_PER_FINDING:
        yield Violation("too_many_photos", fault | {"limit": MAX_PHOTOS_PER_FINDING})
    if finding["is_extra"] and not finding["description"].strip():
        yield Violation("description_required", fault)


def find_decision_violations(conclusion: JsonObject) -> Iterator[Violation]:
    new_repair_type = conclusion["new_repair_type"]
    if conclusion["action"] != Action.CHANGE_REPAIR:
        if new_repair_type is not None:
            yield Violation("unexpected_repair_type")
    elif new_repair_type is None:
        yield Violation("new_repair_type_required")
    elif new_repair_type == conclusion["assigned_repair_type"]:
        yield Violation("same_repair_type")


def find_violations(conclusion: JsonObject) -> Iterator[Violation]:
    for finding in conclusion["findings"]:
        yield from find_finding_violations(finding)
    yield from find_decision_violations(conclusion)


def find_contradictions(conclusion: JsonObject) -> Iterator[Contradiction]:
    """Yield the ways in which the decision is unusual. None of them refuses a conclusion."""
    action = conclusion["action"]
    has_faults = any(item["verdict"] == FindingVerdict.CONFIRMED for item in conclusion["findings"])
    if conclusion["transfer_verdict"] == TransferVerdict.REJECT:
        if has_faults:
            yield Contradiction.REJECTED_WITH_FAULTS
        if action == Action.CHANGE_REPAIR:
            yield Contradiction.REJECTED_WITH_REPAIR_CHANGE
    else:
        if not has_faults:
            yield Contradiction.CONFIRMED_WITHOUT_FAULTS
        if action == Action.SORTING:
            yield Contradiction.CONFIRMED_WITH_SORTING
