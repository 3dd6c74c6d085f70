import { execFileSync } from 'node:child_process';

const UTC_MINUS_8 = 'America/Los_Angeles';
const UTC_PLUS_12 = 'Asia/Kamchatka';

/** Runs in a child process, because a test cannot change the time zone of its own. */
function formatInTimeZone(timeZone: string, functionName: string, value: string) {
  const script = `
    const formats = require(${JSON.stringify(require.resolve('./dateFormats'))});
    process.stdout.write(formats.${functionName}('${value}', { language: 'en' }));
  `;
  return execFileSync(
    process.execPath,
    ['--require', require.resolve('tsx/cjs'), '--eval', script],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );
}

test.each([UTC_MINUS_8, UTC_PLUS_12])('a calendar date keeps its day in %s', (timeZone) => {
  expect(formatInTimeZone(timeZone, 'formatCalendarDate', '2024-01-01')).toBe('1 Jan 2024');
});

test.each([
  [UTC_MINUS_8, '9 Jan 2027, 07:15 UTC-08:00'],
  [UTC_PLUS_12, '10 Jan 2027, 03:15 UTC+12:00'],
])('a date-time in %s names its UTC offset', (timeZone, expected) => {
  expect(formatInTimeZone(timeZone, 'formatDateTimeWithOffset', '2027-01-09T15:15:00Z')).toBe(
    expected,
  );
});
