import { en } from './locales/en';
import { ru } from './locales/ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages: object) {
  return flattenMessages(messages).map(([key]) => key);
}

function listBaseKeys(messages: object) {
  return [...new Set(listKeys(messages).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

/** Maps each key to its placeholders. The plural forms of a key count as one message. */
function getPlaceholders(messages: object) {
  const placeholders: Record<string, Set<string>> = {};
  for (const [key, text] of flattenMessages(messages)) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const names = text.match(/{{.+?}}/g) ?? [];
    placeholders[baseKey] = new Set([...(placeholders[baseKey] ?? []), ...names]);
  }
  return placeholders;
}

test('both languages have the same keys', () => {
  expect(listBaseKeys(ru)).toEqual(listBaseKeys(en));
});

test('a message has the same placeholders in both languages', () => {
  expect(getPlaceholders(ru)).toEqual(getPlaceholders(en));
});

test.each([
  { language: 'English', messages: en, forms: ['one', 'other'] },
  { language: 'Russian', messages: ru, forms: ['one', 'few', 'many', 'other'] },
])('a plural message has every $language form', ({ messages, forms }) => {
  const keys = listKeys(messages);
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
