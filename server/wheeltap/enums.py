"""The enumerations that cars and conclusions share."""

from enum import StrEnum


class RepairType(StrEnum):
    CURRENT = "current"
    DEPOT = "depot"
    CAPITAL = "capital"


class EquipmentCondition(StrEnum):
    OK = "ok"
    DAMAGED = "damaged"
    MISSING = "missing"


class FindingVerdict(StrEnum):
    CONFIRMED = "confirmed"
    REJECTED = "rejected"


class TransferVerdict(StrEnum):
    CONFIRM = "confirm"
    REJECT = "reject"


class Action(StrEnum):
    NONE = "none"
    SORTING = "sorting"
    CHANGE_REPAIR = "changeRepair"


class Contradiction(StrEnum):
    REJECTED_WITH_FAULTS = "rejectedWithFaults"
    CONFIRMED_WITHOUT_FAULTS = "confirmedWithoutFaults"
    REJECTED_WITH_REPAIR_CHANGE = "rejectedWithRepairChange"
    CONFIRMED_WITH_SORTING = "confirmedWithSorting"
