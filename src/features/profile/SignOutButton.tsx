import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/features/auth/useSignOut';
import { useStatusCounts } from '@/features/home/useStatusCounts';
import { Button } from '@/shared/components/Button';
import { useDialog } from '@/shared/hooks/useDialog';
import type { ConfirmOptions } from '@/store/dialogStore';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('profile');
  const dialog = useDialog();
  const signOut = useSignOut();
  const queuedCount = useStatusCounts().data?.queued ?? 0;

  function getConfirmation(): ConfirmOptions {
    if (queuedCount === 0) {
      return {
        icon: 'logout',
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.label'),
      };
    }
    return {
      icon: 'cloud-clock-outline',
      title: t('signOut.queuedTitle', { count: queuedCount }),
      message: t('signOut.queuedMessage'),
      confirmLabel: t('signOut.confirmQueued'),
      cancelLabel: t('signOut.cancelQueued'),
      isCancelPrimary: true,
    };
  }

  async function confirmSignOut(): Promise<void> {
    if (await dialog.confirm({ ...getConfirmation(), isDestructive: true })) signOut();
  }

  return (
    <Button
      variant="destructive"
      icon="logout"
      label={t('signOut.label')}
      onPress={() => void confirmSignOut()}
    />
  );
}
