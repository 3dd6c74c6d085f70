import { getRepairDue } from './repairDue';

test.each([
  ['2027-01-10', 'overdue', 1],
  ['2027-01-11', 'dueToday', 0],
  ['2027-01-12', 'dueSoon', 1],
  ['2027-04-11', 'dueSoon', 90],
  ['2027-04-12', 'dueLater', 91],
])('on 11 January, a repair due %s is %s at any hour', (dueDate, state, dayCount) => {
  for (const hour of [0, 23]) {
    const now = new Date(2027, 0, 11, hour, 30).getTime();
    expect(getRepairDue(dueDate, now)).toEqual({ state, dayCount });
  }
});
