import type { AxiosInstance } from 'axios';

import { readBody } from './createHttpClient';
import type { FaultCatalog, StationList } from './types';

interface CatalogsByPath {
  '/stations': StationList;
  '/fault-catalog': FaultCatalog;
}

const NOT_MODIFIED = 304;

/** Resolves to null when the catalog still has the version that `etag` names. */
export async function fetchCatalog<Path extends keyof CatalogsByPath>(
  http: AxiosInstance,
  path: Path,
  etag: string | null,
  signal: AbortSignal,
): Promise<{ items: CatalogsByPath[Path]['items']; etag: string | null } | null> {
  const response = await http.get<CatalogsByPath[Path]>(path, {
    signal,
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || (status === NOT_MODIFIED && etag !== null),
  });
  if (response.status === NOT_MODIFIED) return null;
  return {
    items: readBody(response, 'items').items,
    etag: (response.headers.etag as string | undefined) ?? null,
  };
}
