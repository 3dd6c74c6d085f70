import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { isValidPin, PIN_MAX_LENGTH, PIN_MIN_LENGTH } from '@/domain/pin';
import { useServices } from '@/services/ServicesContext';

import { PinPad } from './PinPad';
import type { PinPadProps } from './PinPad';

const newPinSchema = z
  .object({ pin: z.string().refine(isValidPin), confirmation: z.string() })
  .refine(({ pin, confirmation }) => pin === confirmation, { path: ['confirmation'] });

interface NewPinFormProps extends Pick<PinPadProps, 'footerAction'> {
  title: string;
  titleRow?: PinPadProps['header']['titleRow'];
  onSaved?: () => void;
}

/** Takes a new PIN twice and stores it. */
export function NewPinForm({
  title,
  titleRow,
  footerAction,
  onSaved,
}: NewPinFormProps): ReactElement {
  const { t } = useTranslation(['pin', 'common']);
  const { access, device } = useServices();
  const [field, setField] = useState<'pin' | 'confirmation'>('pin');
  const [error, setError] = useState<'mismatch' | 'saveFailed' | null>(null);
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(newPinSchema),
    defaultValues: { pin: '', confirmation: '' },
  });
  const { pin = '', confirmation = '' } = useWatch({ control });
  const isConfirming = field === 'confirmation';
  const value = isConfirming ? confirmation : pin;

  function restartEntry(cause: typeof error): void {
    if (cause) device.haptics.play('error');
    reset();
    setField('pin');
    setError(cause);
  }

  async function savePin(): Promise<void> {
    try {
      await access.setPin(pin);
    } catch {
      restartEntry('saveFailed');
      return;
    }
    device.haptics.play('success');
    onSaved?.();
  }

  function handleChange(newValue: string): void {
    setValue(field, newValue);
    setError(null);
  }

  function handleContinue(): void {
    if (isConfirming) void handleSubmit(savePin, () => restartEntry('mismatch'))();
    else setField('confirmation');
  }

  return (
    <PinPad
      header={
        isConfirming
          ? { titleRow, title: t('confirm.title'), subtitle: t('confirm.subtitle') }
          : { titleRow, title, subtitle: t('lengthHint') }
      }
      value={value}
      onChange={handleChange}
      minLength={isConfirming ? pin.length : PIN_MIN_LENGTH}
      maxLength={PIN_MAX_LENGTH}
      error={error && t(`errors.${error}`)}
      isDisabled={formState.isSubmitting}
      extraKey={{
        label: t('common:buttons.continue'),
        icon: 'arrow-right',
        isPrimary: true,
        isDisabled: !isValidPin(value),
        onPress: handleContinue,
      }}
      footerAction={
        isConfirming ? { label: t('startOver'), onPress: () => restartEntry(null) } : footerAction
      }
    />
  );
}
