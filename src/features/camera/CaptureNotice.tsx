import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isSameTarget } from '@/domain/photoTarget';
import type { PhotoTarget } from '@/domain/photoTarget';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/shared/components/Banner';

interface CaptureNoticeProps {
  target: PhotoTarget;
  /** Undefined while the camera is unavailable. */
  onRetake?: () => void;
}

/** Reports a photo of `target` that is lost or still unsaved. */
export function CaptureNotice({ target, onRetake }: CaptureNoticeProps): ReactNode {
  const { t } = useTranslation('camera');
  const { photoCapture } = useServices();
  const state = useStore(photoCapture.store);

  if (state.phase === 'unsaved' && isSameTarget(state.capture, target)) {
    return (
      <Banner
        tone="red"
        icon="content-save-alert"
        title={t('unsaved.title')}
        message={t('unsaved.message')}
        action={{ label: t('unsaved.retry'), onPress: () => void photoCapture.retryUnsavedPhoto() }}
      />
    );
  }
  const isInterrupted = state.phase === 'failed' && state.failure === 'interrupted';
  if (!isInterrupted || !isSameTarget(state.target, target)) return null;
  return (
    <Banner
      tone="amber"
      icon="camera-retake"
      title={t('failures.interrupted.title')}
      message={t('failures.interrupted.message')}
      action={onRetake && { label: t('retake'), onPress: onRetake }}
    />
  );
}
