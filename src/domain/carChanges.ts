import isEqual from 'fast-deep-equal';

import type { Car, RepairType } from '@/shared/api/types';

import type { Finding } from './finding';
import type { Inspection } from './inspection';

type FindingChangeKind =
  'faultAdded' | 'faultWithdrawn' | 'faultRestored' | 'faultUpdated' | 'findingReopened';

const RECORD_FIELDS = {
  detachment: ['detachmentId'],
  passport: [
    'type',
    'owner',
    'buildYear',
    'tareTons',
    'lastDepotRepair',
    'lastCapitalRepair',
    'nextRepairDue',
  ],
  equipment: ['equipment'],
  history: ['earlierInspections'],
} satisfies Record<string, (keyof Car)[]>;

type RecordChangeKind = keyof typeof RECORD_FIELDS;

export type CarChange =
  | { kind: FindingChangeKind; finding: Finding }
  | { kind: 'repairType'; previousType: RepairType; currentType: RepairType }
  | { kind: RecordChangeKind };

function hasChangedFields<Value>(before: Value, after: Value, fields: (keyof Value)[]): boolean {
  return fields.some((field) => !isEqual(before[field], after[field]));
}

function getFindingChangeKind(
  before: Finding | undefined,
  after: Finding,
): FindingChangeKind | null {
  if (!before) return 'faultAdded';
  if (before.isWithdrawn !== after.isWithdrawn) {
    return after.isWithdrawn ? 'faultWithdrawn' : 'faultRestored';
  }
  if (before.verdict !== after.verdict) return 'findingReopened';
  return hasChangedFields(before, after, ['report', 'templates']) ? 'faultUpdated' : null;
}

/** What `refreshCar` changed, given the inspection before and after it. Faults come first. */
export function listCarChanges(before: Inspection, after: Inspection): CarChange[] {
  const changes = after.findings.flatMap((finding): CarChange[] => {
    const previousFinding = before.findings.find(({ id }) => id === finding.id);
    const kind = getFindingChangeKind(previousFinding, finding);
    return kind ? [{ kind, finding }] : [];
  });
  const previousType = before.car.assignedRepairType;
  const currentType = after.car.assignedRepairType;
  if (previousType !== currentType) changes.push({ kind: 'repairType', previousType, currentType });
  for (const kind of Object.keys(RECORD_FIELDS) as RecordChangeKind[]) {
    if (hasChangedFields(before.car, after.car, RECORD_FIELDS[kind])) changes.push({ kind });
  }
  return changes;
}
