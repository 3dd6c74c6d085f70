import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/shared/components/Banner';

import type { VoiceRecorder } from './createVoiceRecorder';
import { RecordingMeter } from './RecordingMeter';

/** The running recording, or why the last one is not a voice note. */
export function RecorderStatus({ recorder }: { recorder: VoiceRecorder }): ReactNode {
  const { t } = useTranslation(['finding', 'common']);
  const { lifecycle } = useServices().device;
  const phase = useStore(recorder.store, (state) => state.phase);
  const failure = useStore(recorder.store, (state) => state.failure);

  if (phase === 'recording') return <RecordingMeter recorder={recorder} />;
  if (phase === 'unsaved') {
    return (
      <Banner
        tone="red"
        icon="content-save-alert"
        title={t('voice.unsaved.title')}
        message={t('voice.unsaved.message')}
        action={{ label: t('voice.unsaved.retry'), onPress: () => void recorder.finishRecording() }}
      />
    );
  }
  if (!failure) return null;
  const settingsAction = {
    label: t('common:buttons.openSettings'),
    onPress: () => void lifecycle.openSettings(),
  };
  return (
    <Banner
      tone="red"
      icon="microphone-off"
      title={t(`voice.failures.${failure}.title`)}
      message={t(`voice.failures.${failure}.message`)}
      action={failure === 'permissionBlocked' ? settingsAction : undefined}
    />
  );
}
