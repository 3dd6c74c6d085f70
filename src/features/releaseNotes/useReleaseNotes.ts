import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';

import { loadReleaseNotes, loadSeenVersion, storeSeenVersion } from './releaseNotesStorage';

/** Notes that arrive later than this after an unlock would interrupt work, so they wait for the next. */
export const RELEASE_NOTES_TIMEOUT_MS = 3000;

function getSeenVersionQueryKey(userId: string): string[] {
  return ['seenVersion', userId];
}

/** The installed version's notes in the current language. */
export function useReleaseNotes(): UseQueryResult<string[]> {
  const services = useServices();
  const language = useStore(services.settings, (state) => state.language);
  return useQuery({
    queryKey: ['releaseNotes'],
    queryFn: () => loadReleaseNotes(services),
    select: (items) => items[language],
  });
}

/** Records, on mount, that the user has seen the installed version's notes. */
export function useMarkReleaseNotesSeen(): void {
  const services = useServices();
  const userId = useCurrentUser().id;
  useEffect(() => {
    const { queryClient, device } = services;
    queryClient.setQueryData(getSeenVersionQueryKey(userId), device.appInfo.version);
    // After a failed write the notes show once more, at the next launch.
    storeSeenVersion(services, userId).catch(() => undefined);
  }, [services, userId]);
}

interface ReleaseNotesPrompt {
  /** Null when there is nothing to show. */
  items: string[] | null;
  dismiss: () => void;
}

/** Loads the notes while the app is locked, and offers unseen ones right after an unlock. */
export function useReleaseNotesPrompt(isUnlocked: boolean): ReleaseNotesPrompt {
  const services = useServices();
  const userId = useCurrentUser().id;
  const { data: items = [] } = useReleaseNotes();
  const seenVersion = useQuery({
    queryKey: getSeenVersionQueryKey(userId),
    queryFn: () => loadSeenVersion(services, userId),
  });
  const [status, setStatus] = useState<'pending' | 'open' | 'dismissed'>('pending');
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isUnlocked) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), RELEASE_NOTES_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isUnlocked]);

  const isUnseen = seenVersion.isSuccess && seenVersion.data !== services.device.appInfo.version;
  const isDue = isUnlocked && !hasTimedOut && isUnseen && items.length > 0;
  if (isDue && status === 'pending') setStatus('open');

  return { items: status === 'open' ? items : null, dismiss: () => setStatus('dismissed') };
}
