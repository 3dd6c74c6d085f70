import type { CoreServices } from '@/services/createServices';
import { fetchCatalog } from '@/shared/api/catalogApi';
import { queryKeys } from '@/shared/api/queryKeys';

export async function refreshFaultCodes(
  { http, queryClient, repositories: { catalogs } }: CoreServices,
  signal: AbortSignal,
): Promise<void> {
  const catalog = await fetchCatalog(
    http,
    '/fault-catalog',
    await catalogs.findEtag('faultCodes'),
    signal,
  );
  if (!catalog) return;
  await catalogs.replaceFaultCodes(catalog.items, catalog.etag);
  void queryClient.invalidateQueries({ queryKey: queryKeys.faultCodes });
}

export async function refreshStations(
  { http, queryClient, repositories: { catalogs } }: CoreServices,
  signal: AbortSignal,
): Promise<void> {
  const catalog = await fetchCatalog(
    http,
    '/stations',
    await catalogs.findEtag('stations'),
    signal,
  );
  if (!catalog) return;
  await catalogs.replaceStations(catalog.items, catalog.etag);
  void queryClient.invalidateQueries({ queryKey: queryKeys.stations });
  // A listed car takes its position from its station.
  void queryClient.invalidateQueries({ queryKey: queryKeys.nearbyCars });
}
