import { isLockDue } from './autoLock';

const MINUTE_MS = 60_000;

test.each([
  { name: 'just under 5 minutes', wallMs: 299_999, monotonicMs: 299_999, expected: false },
  { name: '5 minutes', wallMs: 300_000, monotonicMs: 300_000, expected: true },
  { name: 'an hour asleep', wallMs: 60 * MINUTE_MS, monotonicMs: 5000, expected: true },
  { name: 'a minute asleep', wallMs: MINUTE_MS, monotonicMs: 5000, expected: false },
  { name: 'a clock set back', wallMs: -MINUTE_MS, monotonicMs: 5000, expected: true },
  { name: 'a 2 s clock correction', wallMs: 3000, monotonicMs: 5000, expected: false },
])('isLockDue is $expected after $name', ({ expected, wallMs, monotonicMs }) => {
  expect(isLockDue({ wallMs, monotonicMs })).toBe(expected);
});
