import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { z } from 'zod/v3';

import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/shared/components/Button';
import { DigitBoxes } from '@/shared/components/DigitBoxes';
import { FieldError } from '@/shared/components/FieldError';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

import { ResendButton } from './ResendButton';
import { SignInErrorBanner } from './SignInErrorBanner';
import type { CodeRequest, SignIn } from './useSignIn';

const CODE_LENGTH = 6;
/** With less room than this beside it, "Change" wraps under the phone number. */
const PHONE_NUMBER_WIDTH = 140;

const codeSchema = z.object({ code: z.string().length(CODE_LENGTH) });

interface CodeFormProps {
  signIn: SignIn;
  codeRequest: CodeRequest;
}

export function CodeForm({
  signIn,
  codeRequest: { phone, resendAt },
}: CodeFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { haptics } = useServices().device;
  const { control, handleSubmit, clearErrors } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const { error } = signIn;
  const isRefused = error?.kind === 'wrongCode' || error?.kind === 'expired';

  function submitCode(): void {
    void handleSubmit(
      ({ code }) => signIn.verifyCode(phone, code),
      () => haptics.play('error'),
    )();
  }

  function handleChange(code: string): void {
    if (code === field.value) return;
    field.onChange(code);
    clearErrors();
    signIn.clearError();
    if (code.length === CODE_LENGTH) submitCode();
  }

  return (
    <>
      <View style={styles.recipient}>
        <Text tone="secondary" style={{ flexGrow: 1, flexBasis: PHONE_NUMBER_WIDTH * fontScale }}>
          {t('code.sentTo', { phone: formatPhoneNumber(phone) })}
        </Text>
        <Button
          variant="text"
          label={t('common:buttons.change')}
          aria-label={t('code.changeNumber')}
          onPress={() => signIn.openStep('phone')}
        />
      </View>
      <DigitBoxes
        label={t('code.label')}
        value={field.value}
        length={CODE_LENGTH}
        isInvalid={isRefused || fieldState.invalid}
        onChangeText={handleChange}
        inputProps={{
          autoFocus: true,
          autoComplete: 'one-time-code',
          onSubmitEditing: submitCode,
          // A refused code is selected, so that typing or pasting replaces it.
          selection: isRefused ? { start: 0, end: CODE_LENGTH } : undefined,
        }}
      />
      <FieldError message={fieldState.invalid ? t('code.incomplete') : null} />
      {error && <SignInErrorBanner error={error} />}
      <Button label={t('code.submit')} isLoading={signIn.isVerifying} onPress={submitCode} />
      <View style={styles.resend}>
        <ResendButton
          key={resendAt}
          resendAt={resendAt}
          isLoading={signIn.isRequesting}
          onPress={() => signIn.requestCode(phone)}
        />
      </View>
    </>
  );
}

// The negative margins take back the padding of the 48 pt text buttons.
const useStyles = createStyles(({ spacing }) => ({
  recipient: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  resend: { marginTop: -spacing.sm, marginBottom: -spacing.md, marginHorizontal: -spacing.sm },
}));
