import { getNextStatus, INSPECTION_STATUSES, isEditable, StatusTransitionError } from './status';

const EVENTS = ['editedIncomplete', 'editedComplete', 'send', 'sendAgain', 'accepted', 'refused'];
const ALLOWED_TRANSITIONS = [
  ['draft', 'editedIncomplete', 'draft'],
  ['draft', 'editedComplete', 'ready'],
  ['ready', 'editedIncomplete', 'draft'],
  ['ready', 'editedComplete', 'ready'],
  ['ready', 'send', 'queued'],
  ['queued', 'accepted', 'sent'],
  ['queued', 'refused', 'failed'],
  ['failed', 'editedIncomplete', 'draft'],
  ['failed', 'editedComplete', 'ready'],
  ['failed', 'sendAgain', 'queued'],
];
const FORBIDDEN_TRANSITIONS = INSPECTION_STATUSES.flatMap((status) =>
  EVENTS.map((event) => [status, event]),
).filter(
  ([status, event]) =>
    !ALLOWED_TRANSITIONS.some((allowed) => allowed[0] === status && allowed[1] === event),
);

test.each(ALLOWED_TRANSITIONS)('%s with %s becomes %s', (status, event, expectedStatus) => {
  expect(getNextStatus(status, event)).toBe(expectedStatus);
});

test.each(FORBIDDEN_TRANSITIONS)('%s refuses %s', (status, event) => {
  expect(() => getNextStatus(status, event)).toThrow(StatusTransitionError);
});

test('queued and sent are read-only', () => {
  expect(INSPECTION_STATUSES.filter((status) => !isEditable(status))).toEqual(['queued', 'sent']);
});
