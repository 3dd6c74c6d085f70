import { createI18n } from './createI18n';

test('a new instance translates at once', () => {
  expect(createI18n('ru').t('statuses.draft')).toBe('Черновик');
});

test('changing the language of one instance leaves another unchanged', async () => {
  const [first, second] = [createI18n('en'), createI18n('en')];

  await first.changeLanguage('ru');

  expect(second.t('statuses.draft')).toBe('Draft');
});

test('interpolated values are not HTML-escaped', () => {
  expect(createI18n('en').t('norm.maxOnly', { max: 5, unit: 'mm/m' })).toBe('Norm at most 5 mm/m');
});

describe('on an engine without Intl.PluralRules', () => {
  const builtInPluralRules = Intl.PluralRules;

  beforeEach(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.resetModules();
  });

  afterEach(() => {
    Reflect.set(Intl, 'PluralRules', builtInPluralRules);
  });

  test.each([
    [1, '1 голосовая заметка'],
    [2, '2 голосовые заметки'],
    [5, '5 голосовых заметок'],
    [11, '11 голосовых заметок'],
    [21, '21 голосовая заметка'],
  ])('a count of %i takes its Russian plural form', (count, expected) => {
    const reloadedModule = jest.requireActual<{ createI18n: typeof createI18n }>('./createI18n');

    expect(reloadedModule.createI18n('ru').t('voiceNoteCount', { count })).toBe(expected);
  });
});
