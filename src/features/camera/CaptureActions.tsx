import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/limits';
import type { CaptureState } from '@/services/photoCapture/captureStore';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { useDialog } from '@/shared/hooks/useDialog';

interface CaptureActionsProps {
  state: CaptureState;
  photoCount: number;
  onTakePhoto: () => void;
  onClose: () => void;
}

/** The buttons of the camera screen in each phase of a capture. */
export function CaptureActions({
  state,
  photoCount,
  onTakePhoto,
  onClose,
}: CaptureActionsProps): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const { lifecycle } = useServices().device;

  switch (state.phase) {
    case 'cancelled':
    case 'idle':
      return (
        <>
          {photoCount < LIMITS.photoCount ? (
            <Button
              variant="tonal"
              icon="camera-plus"
              label={t(photoCount === 0 ? 'takePhoto' : 'takeAnother')}
              onPress={onTakePhoto}
            />
          ) : (
            <Text variant="caption" tone="secondary" align="center">
              {t('limitReached')}
            </Text>
          )}
          <Button label={t('common:buttons.done')} onPress={onClose} />
        </>
      );
    case 'failed': {
      const isBlocked = state.failure === 'permissionBlocked';
      return (
        <>
          {isBlocked && (
            <Button
              icon="cog"
              label={t('common:buttons.openSettings')}
              onPress={() => void lifecycle.openSettings()}
            />
          )}
          <Button
            variant={isBlocked ? 'tonal' : 'primary'}
            icon="refresh"
            label={state.failure === 'interrupted' ? t('retake') : t('common:buttons.retry')}
            onPress={onTakePhoto}
          />
        </>
      );
    }
    case 'unsaved':
      return <UnsavedPhotoActions />;
    case 'saving':
      return <Button isLoading label={t('common:buttons.done')} onPress={onClose} />;
    default:
      return <Button variant="neutral" label={t('common:buttons.cancel')} onPress={onClose} />;
  }
}

function UnsavedPhotoActions(): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const { photoCapture } = useServices();
  const dialog = useDialog();

  async function discardPhoto(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      tone: 'red',
      icon: 'trash-can-outline',
      title: t('unsaved.discardTitle'),
      message: t('unsaved.discardMessage'),
      confirmLabel: t('unsaved.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await photoCapture.discardUnsavedPhoto();
  }

  return (
    <>
      <Button
        variant="destructive"
        label={t('unsaved.discard')}
        onPress={() => void discardPhoto()}
      />
      <Button
        icon="refresh"
        label={t('unsaved.retry')}
        onPress={() => void photoCapture.retryUnsavedPhoto()}
      />
    </>
  );
}
