const CYRILLIC_BY_LOOKALIKE: Record<string, string> = {
  a: 'а',
  b: 'в',
  c: 'с',
  e: 'е',
  h: 'н',
  k: 'к',
  m: 'м',
  o: 'о',
  p: 'р',
  t: 'т',
  x: 'х',
  y: 'у',
  ë: 'е',
  ё: 'е',
};

/** Folds case, ё, Latin look-alikes of Cyrillic letters and punctuation, for substring search. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[abcehkmoptxyëё]/g, (letter) => CYRILLIC_BY_LOOKALIKE[letter] ?? letter)
    .replace(/[\s\u2010-\u2015.,-]+/g, ' ')
    .trim();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** `searchText` comes from `normalizeSearchText`, and `terms` from `splitSearchTerms`. */
export function matchesSearchTerms(searchText: string, terms: string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
