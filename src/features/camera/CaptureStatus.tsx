import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Photo } from '@/domain/finding';
import { isSameTarget } from '@/domain/photoTarget';
import type { PhotoTarget } from '@/domain/photoTarget';
import type { CaptureFailure, CaptureState } from '@/services/photoCapture/captureStore';
import { useServices } from '@/services/ServicesContext';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import type { IconName } from '@/shared/components/Icon';
import { Pill } from '@/shared/components/Pill';
import { Spinner } from '@/shared/components/Spinner';
import { useFormat } from '@/shared/hooks/useFormat';

import { LatestPhotoCard } from './LatestPhotoCard';

const FAILURE_ICONS: Record<CaptureFailure, IconName> = {
  permissionDenied: 'camera-off',
  permissionBlocked: 'camera-off',
  locationUnavailable: 'crosshairs-off',
  cameraFailed: 'camera-off',
  interrupted: 'camera-retake',
};

const PROGRESS_ICONS = {
  locating: 'crosshairs-gps',
  capturing: 'camera',
  saving: 'content-save',
} satisfies Record<string, IconName>;

interface CaptureStatusProps {
  state: CaptureState;
  target: PhotoTarget;
  photos: Photo[];
}

/** The body of the camera screen in each phase of a capture. */
export function CaptureStatus({ state, target, photos }: CaptureStatusProps): ReactElement {
  const { t } = useTranslation(['camera', 'common']);

  switch (state.phase) {
    case 'cancelled':
    case 'idle': {
      const photo = photos.at(-1);
      if (!photo) return <EmptyState icon="camera" message={t('section.prompt')} />;
      return <LatestPhotoCard photo={photo} number={photos.length} />;
    }
    case 'failed': {
      const { failure } = state;
      const message =
        failure === 'locationUnavailable'
          ? t('common:locationUnavailable')
          : t(`failures.${failure}.message`);
      return (
        <ErrorState
          icon={FAILURE_ICONS[failure]}
          title={t(`failures.${failure}.title`)}
          message={message}
        />
      );
    }
    case 'unsaved':
      return (
        <ErrorState
          icon="content-save-alert"
          title={t('unsaved.title')}
          message={t(
            isSameTarget(state.capture, target) ? 'unsaved.message' : 'unsaved.otherTarget',
          )}
        />
      );
    default:
      return (
        <EmptyState
          icon={PROGRESS_ICONS[state.phase]}
          title={t(`progress.${state.phase}.title`)}
          message={t(`progress.${state.phase}.message`)}
        >
          {state.phase === 'capturing' ? <CurrentFixPill /> : <Spinner />}
        </EmptyState>
      );
  }
}

function CurrentFixPill(): ReactElement | null {
  const format = useFormat();
  const fix = useStore(useServices().location.store, ({ lastFix }) => lastFix);
  return fix && <Pill tone="green" icon="map-marker" label={format.formatCoordinates(fix)} />;
}
