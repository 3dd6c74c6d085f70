import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { Button } from '@/shared/components/Button';
import { formatDuration } from '@/shared/utils/textFormats';

interface ResendButtonProps {
  /** Monotonic time. */
  resendAt: number;
  isLoading: boolean;
  onPress: () => void;
}

/** Counts down to `resendAt`, and is disabled until then. */
export function ResendButton({ resendAt, isLoading, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { clock } = useServices().device;
  const [now, setNow] = useState(() => clock.getMonotonicTime());
  const remainingSeconds = Math.ceil((resendAt - now) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(clock.getMonotonicTime()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting, clock]);

  return (
    <Button
      variant="text"
      label={
        isWaiting
          ? t('code.resendIn', { time: formatDuration(remainingSeconds) })
          : t('code.resend')
      }
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
