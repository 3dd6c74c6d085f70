export const INSPECTION_STATUSES = ['draft', 'ready', 'queued', 'sent', 'failed'] as const;

export type InspectionStatus = (typeof INSPECTION_STATUSES)[number];

export type StatusEvent =
  'editedIncomplete' | 'editedComplete' | 'send' | 'sendAgain' | 'accepted' | 'refused';

const EDIT_TRANSITIONS = { editedIncomplete: 'draft', editedComplete: 'ready' } as const;

const TRANSITIONS: Record<InspectionStatus, Partial<Record<StatusEvent, InspectionStatus>>> = {
  draft: EDIT_TRANSITIONS,
  ready: { ...EDIT_TRANSITIONS, send: 'queued' },
  // A queued inspection accepts no edit, because the server may already hold it.
  queued: { accepted: 'sent', refused: 'failed' },
  failed: { ...EDIT_TRANSITIONS, sendAgain: 'queued' },
  sent: {},
};

export class StatusTransitionError extends Error {
  constructor(status: InspectionStatus, event: StatusEvent) {
    super(`Event "${event}" is not allowed in inspection status "${status}"`);
  }
}

export function getNextStatus(status: InspectionStatus, event: StatusEvent): InspectionStatus {
  const nextStatus = TRANSITIONS[status][event];
  if (!nextStatus) throw new StatusTransitionError(status, event);
  return nextStatus;
}

export function isEditable(status: InspectionStatus): boolean {
  return 'editedComplete' in TRANSITIONS[status];
}
