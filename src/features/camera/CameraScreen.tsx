import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { BottomBar } from '@/shared/components/BottomBar';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';

import { CaptureActions } from './CaptureActions';
import { CaptureStatus } from './CaptureStatus';
import { LowStorageBanner } from './LowStorageBanner';
import { useTargetPhotos } from './useTargetPhotos';

/** Opens the system camera as soon as there is a fix. Closes if the first photo is cancelled. */
export function CameraScreen({
  navigation,
  route: { params: target },
}: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation('camera');
  const { photoCapture } = useServices();
  const userId = useCurrentUser().id;
  const state = useStore(photoCapture.store);
  const photos = useTargetPhotos(target).data?.photos ?? [];

  const takeFirstPhoto = useEffectEvent(async () => {
    await photoCapture.takePhoto(userId, target);
    const isCancelled = photoCapture.store.getState().phase === 'cancelled';
    if (isCancelled && navigation.isFocused()) navigation.goBack();
  });

  useEffect(() => {
    void takeFirstPhoto();
    return () => photoCapture.cancelAttempt();
  }, [photoCapture]);

  return (
    <Screen>
      <GradientHeader title={t('title')} onBack={navigation.goBack} />
      <ScrollContent>
        <LowStorageBanner />
        <CaptureStatus state={state} target={target} photos={photos} />
      </ScrollContent>
      <BottomBar>
        <CaptureActions
          state={state}
          photoCount={photos.length}
          onTakePhoto={() => void photoCapture.takePhoto(userId, target)}
          onClose={navigation.goBack}
        />
      </BottomBar>
    </Screen>
  );
}
