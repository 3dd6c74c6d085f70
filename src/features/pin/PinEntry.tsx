import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PIN_MAX_ATTEMPT_COUNT, PIN_MIN_LENGTH } from '@/domain/pin';
import { useServices } from '@/services/ServicesContext';

import { PinPad } from './PinPad';
import type { PinPadProps } from './PinPad';

interface PinEntryProps extends Pick<PinPadProps, 'header' | 'footerAction'> {
  onAccepted?: () => void;
}

/** Asks for the stored PIN, and submits on its last digit. */
export function PinEntry({ onAccepted, ...padProps }: PinEntryProps): ReactElement {
  const { t } = useTranslation('pin');
  const { access, device } = useServices();
  const record = useStore(access.pin, (state) => state.record);
  const { length = PIN_MIN_LENGTH, remainingAttemptCount = PIN_MAX_ATTEMPT_COUNT } = record ?? {};
  const [value, setValue] = useState('');

  const entry = useMutation({
    mutationFn: access.enterPin,
    // The mutation holds the PIN as its variable.
    gcTime: 0,
    onSettled(isAccepted) {
      device.haptics.play(isAccepted ? 'success' : 'error');
      setValue('');
      if (isAccepted) onAccepted?.();
    },
  });

  function handleChange(newValue: string): void {
    setValue(newValue);
    if (newValue.length === length) entry.mutate(newValue);
  }

  function getError(): string | null {
    if (entry.isError) return t('errors.checkFailed');
    if (remainingAttemptCount === PIN_MAX_ATTEMPT_COUNT) return null;
    if (remainingAttemptCount === 1) return t('errors.lastAttempt');
    return t('errors.wrongPin', { count: remainingAttemptCount });
  }

  return (
    <PinPad
      {...padProps}
      value={value}
      onChange={handleChange}
      minLength={length}
      maxLength={length}
      error={getError()}
      isDisabled={value.length === length}
    />
  );
}
