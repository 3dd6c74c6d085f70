import { zodResolver } from '@hookform/resolvers/zod';
import { getExampleNumber } from 'libphonenumber-js/min';
import type { CountryCode } from 'libphonenumber-js/min';
import exampleNumbers from 'libphonenumber-js/mobile/examples';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { formatPhoneInput, formatPhoneNumber, parsePhoneNumber } from '@/domain/phoneNumber';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/shared/components/Button';
import { TextField } from '@/shared/components/TextField';

import { SignInErrorBanner } from './SignInErrorBanner';
import type { SignIn } from './useSignIn';

function createPhoneSchema(region: CountryCode) {
  const phone = z.string().transform((text) => parsePhoneNumber(text, region));
  return z.object({ phone: phone.pipe(z.string()) });
}

/** A real number as the placeholder would look like an entered value. */
function maskNationalDigits(formattedNumber: string): string {
  return formattedNumber.replace(/\s\d+/g, (group) => group.replace(/\d/g, '0'));
}

interface PhoneFormProps {
  signIn: SignIn;
  /** E.164. */
  initialPhone: string | null;
}

export function PhoneForm({ signIn, initialPhone }: PhoneFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { appInfo, haptics } = useServices().device;
  const region = appInfo.phoneRegion;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPhoneSchema(region)),
    defaultValues: { phone: formatPhoneInput(initialPhone ?? '', '', region) },
  });
  const { field, fieldState } = useController({ control, name: 'phone' });
  const exampleNumber = formatPhoneNumber(getExampleNumber(region, exampleNumbers)?.number ?? '');
  const { error } = signIn;

  function handleChange(text: string): void {
    field.onChange(formatPhoneInput(text, field.value, region));
    signIn.clearError();
  }

  function submitPhone(): void {
    void handleSubmit(
      ({ phone }) => signIn.requestCode(phone),
      () => haptics.play('error'),
    )();
  }

  return (
    <>
      <TextField
        label={t('phone.label')}
        placeholder={maskNationalDigits(exampleNumber)}
        value={field.value}
        onChangeText={handleChange}
        onSubmitEditing={submitPhone}
        error={fieldState.invalid ? t('phone.incomplete', { exampleNumber }) : null}
        inputMode="tel"
        autoComplete="tel"
      />
      {error && (
        <SignInErrorBanner
          error={error}
          // The app can be closed while the user reads the SMS, whose code is then still valid.
          action={
            error.kind === 'tooManyAttempts'
              ? { label: t('phone.haveCode'), onPress: () => signIn.openStep('code') }
              : undefined
          }
        />
      )}
      <Button label={t('phone.submit')} isLoading={signIn.isRequesting} onPress={submitPhone} />
    </>
  );
}
