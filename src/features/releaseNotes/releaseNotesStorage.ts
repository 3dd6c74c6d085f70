import { z } from 'zod/v3';

import type { Services } from '@/services/createServices';
import { fetchReleaseNoteItems } from '@/shared/api/releaseNotesApi';
import type { Language } from '@/shared/i18n/createI18n';

const CACHE_KEY = 'releaseNotes';

const cacheSchema = z.object({
  version: z.string(),
  items: z.object({ en: z.array(z.string()), ru: z.array(z.string()) }),
});

/** Loads the installed version's notes in every language, so that they reopen offline in any. */
export async function loadReleaseNotes({
  device,
  http,
  repositories: { keyValues },
}: Services): Promise<Record<Language, string[]>> {
  const { version } = device.appInfo;
  const cache = await keyValues.getValue(CACHE_KEY, cacheSchema);
  if (cache?.version === version) return cache.items;

  const [en, ru] = await Promise.all([
    fetchReleaseNoteItems(http, version, 'en'),
    fetchReleaseNoteItems(http, version, 'ru'),
  ]);
  // Missing notes can be published later. A failed write only costs another request.
  if (en.length > 0)
    await keyValues.setValue(CACHE_KEY, { version, items: { en, ru } }).catch(() => undefined);
  return { en, ru };
}

function getSeenVersionKey(userId: string): string {
  return `lastSeenVersion:${userId}`;
}

export function loadSeenVersion(
  { repositories }: Services,
  userId: string,
): Promise<string | null> {
  return repositories.keyValues.getValue(getSeenVersionKey(userId), z.string());
}

export function storeSeenVersion(
  { repositories, device }: Services,
  userId: string,
): Promise<void> {
  return repositories.keyValues.setValue(getSeenVersionKey(userId), device.appInfo.version);
}
