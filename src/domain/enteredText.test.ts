import { applyEdits, buildInspection, completeInspection } from '@dev/testing/sampleData';

import { findSendBlockers } from './decision';
import { normalizeEnteredText } from './enteredText';
import { validateFinding } from './finding';
import { setStation } from './inspectionEdits';

test.each([
  ['a NUL', 'worn\0 flange', 'worn flange'],
  ['a lone surrogate', `worn ${'🚃'.slice(0, 1)}`, 'worn'],
  ['surrounding whitespace', '\0 worn\n', 'worn'],
])('removes %s', (_name, text, expected) => {
  expect(normalizeEnteredText(text)).toBe(expected);
});

test('keeps line breaks, tabs, Cyrillic and whole emoji', () => {
  const text = 'Гребень\t23,5\r\n👩‍🔧 🚃';

  expect(normalizeEnteredText(text)).toBe(text);
});

test('a comment of only control characters is not evidence', () => {
  const [finding] = buildInspection().findings;

  expect(validateFinding({ ...finding, draftVerdict: 'rejected', text: '\0\x1F' })).toEqual([
    { field: 'photos', code: 'evidence_required' },
  ]);
});

test('a station name of only control characters is blank', () => {
  const inspection = applyEdits(completeInspection(buildInspection()), setStation('\0', null));

  expect(findSendBlockers(inspection)).toEqual([{ field: 'station' }]);
});
