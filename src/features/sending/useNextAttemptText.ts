import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RetryState } from '@/database/sendQueueRepository';
import { getRetryDelayMs } from '@/domain/sending';
import { useServices } from '@/services/ServicesContext';
import { useFormat } from '@/shared/hooks/useFormat';

/** Counts down to the next attempt. It stays within the backoff step when the phone's clock jumps. */
export function useNextAttemptText(retryState: RetryState | null): string {
  const { clock } = useServices().device;
  const { t } = useTranslation('sending');
  const format = useFormat();
  const [time, setTime] = useState(() => clock.getTime());
  const nextAttemptAt = retryState?.nextAttemptAt;

  useEffect(() => {
    if (!nextAttemptAt) return;
    const timer = setInterval(() => setTime(clock.getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock, nextAttemptAt]);

  const delayMs = getRetryDelayMs(retryState?.attemptCount ?? 0) ?? 0;
  const remainingMs = Math.min(delayMs, Math.max(0, (nextAttemptAt ?? 0) - time));
  return t('activity.nextAttempt', { time: format.formatDuration(Math.ceil(remainingMs / 1000)) });
}
