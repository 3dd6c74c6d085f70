import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import type { Fix } from '@/shared/api/types';
import { useDialog } from '@/shared/hooks/useDialog';

/** A fix is usually cached, and the waiting state must not flash then. */
const WAITING_STATE_DELAY_MS = 300;

interface ConclusionFix {
  isWaiting: boolean;
  /** Offers a retry after each failure. Resolves to null when the user cancels. */
  requestFix: () => Promise<Fix | null>;
  cancelWaiting: () => void;
}

export function useConclusionFix(): ConclusionFix {
  const { t } = useTranslation(['decision', 'common']);
  const { location, device } = useServices();
  const dialog = useDialog();
  const [isWaiting, setIsWaiting] = useState(false);
  const resolveCancellation = useRef<(result: null) => void>(null);

  // The end of the session unmounts the screen during a wait.
  useEffect(() => () => resolveCancellation.current?.(null), []);

  async function waitForFix(): Promise<Fix | null> {
    const cancellation = new Promise<null>((resolve) => (resolveCancellation.current = resolve));
    const timer = setTimeout(() => setIsWaiting(true), WAITING_STATE_DELAY_MS);
    try {
      return await Promise.race([location.requestFix(), cancellation]);
    } finally {
      clearTimeout(timer);
      setIsWaiting(false);
    }
  }

  async function requestFix(): Promise<Fix | null> {
    try {
      return await waitForFix();
    } catch {
      device.haptics.play('error');
      const shouldRetry = await dialog.confirm({
        icon: 'map-marker-off',
        title: t('location.failed'),
        message: t('common:locationUnavailable'),
        confirmLabel: t('common:buttons.retry'),
      });
      return shouldRetry ? requestFix() : null;
    }
  }

  return { isWaiting, requestFix, cancelWaiting: () => resolveCancellation.current?.(null) };
}
