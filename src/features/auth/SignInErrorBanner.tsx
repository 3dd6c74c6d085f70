import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/Banner';

import type { SignInError } from './signInErrors';

interface SignInErrorBannerProps extends Pick<ComponentProps<typeof Banner>, 'action'> {
  error: SignInError;
}

export function SignInErrorBanner({ error, action }: SignInErrorBannerProps): ReactElement {
  const { t } = useTranslation('auth');
  const { kind, retryAfterSeconds } = error;
  const waitSeconds = kind === 'tooManyAttempts' ? (retryAfterSeconds ?? 0) : 0;
  const message =
    waitSeconds > 1
      ? t('errors.tooManyAttempts.waitMessage', { minutes: Math.ceil(waitSeconds / 60) })
      : t(`errors.${kind}.message`);
  return <Banner tone="red" title={t(`errors.${kind}.title`)} message={message} action={action} />;
}
