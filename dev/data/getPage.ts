export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

// Smaller than the sample catalogs, so that clients have to follow the cursor.
const PAGE_SIZE = 20;

/** `cursor` is the index of the page's first item, or null for the first page. */
export function getPage<Item>(items: Item[], cursor: string | null): Page<Item> {
  const startIndex = Number(cursor);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
