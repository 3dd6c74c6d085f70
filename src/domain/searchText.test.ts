import { matchesSearchTerms, normalizeSearchText, splitSearchTerms } from './searchText';

function matchesQuery(text, query) {
  return matchesSearchTerms(normalizeSearchText(text), splitSearchTerms(query));
}

test.each([
  ['Тайга', 'тАЙ'],
  ['Орёл', 'орел'],
  ['Орел', 'Орёл'],
  ['Toпки', 'Топки'],
  ['Taiga depot', 'DEPOT taiga'],
  ['Улан-Удэ', 'улан удэ'],
  ['62438718 Тайга', '6243 8718'],
  ['Тайга', 'Таи\u0306га'],
  ['Тайга', '  '],
])('finds %j by %j', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test('requires every term', () => {
  expect(matchesQuery('Taiga depot', 'taiga station')).toBe(false);
});
