import type { Services } from '@/services/createServices';

export type RecordingFailure =
  'permissionDenied' | 'permissionBlocked' | 'recordingFailed' | 'lost';

/** Resolves when the dialog closes. */
export async function showRecordingFailure(
  { device, dialog, i18n }: Services,
  failure: RecordingFailure,
): Promise<void> {
  const content = {
    tone: 'amber',
    icon: 'microphone-off',
    title: i18n.t(`voice.failures.${failure}.title`, { ns: 'finding' }),
    message: i18n.t(`voice.failures.${failure}.message`, { ns: 'finding' }),
  } as const;
  device.haptics.play('error');
  if (failure !== 'permissionBlocked') return dialog.getState().alert(content);
  const confirmLabel = i18n.t('buttons.openSettings');
  if (await dialog.getState().confirm({ ...content, confirmLabel }))
    await device.lifecycle.openSettings();
}
