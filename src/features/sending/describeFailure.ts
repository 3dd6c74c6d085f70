import type { TFunction } from 'i18next';

import type { Inspection, SendFailure } from '@/domain/inspection';
import { listConclusionFiles } from '@/domain/sending';
import type { MediaFile } from '@/domain/sending';

export function findFailedFile(inspection: Inspection): MediaFile | undefined {
  return listConclusionFiles(inspection).find(({ id }) => id === inspection.failure?.mediaId);
}

/** Names a file by its position among its finding's photos or voice notes. */
function describeFile(inspection: Inspection, file: MediaFile, t: TFunction<'sending'>): string {
  const finding = inspection.findings.find(({ id }) => id === file.findingId);
  const siblings =
    file.kind === 'photo' ? (finding ?? inspection).photos : (finding?.voiceNotes ?? []);
  const number = siblings.findIndex(({ id }) => id === file.id) + 1;
  if (!finding) return t('failure.carPhoto', { number });
  const key = file.kind === 'photo' ? 'failure.findingPhoto' : 'failure.findingVoiceNote';
  return t(key, { number, faultCode: finding.faultCode });
}

export function describeFailure(
  inspection: Inspection,
  { code, text }: SendFailure,
  t: TFunction<'sending'>,
): string {
  const failedFile = findFailedFile(inspection);
  if (!failedFile) return text ?? t('failure.conclusionTooLarge');
  const file = describeFile(inspection, failedFile, t);
  if (text !== null) return t('failure.fileRefused', { file, text });
  return t(code === 'media_file_missing' ? 'failure.fileMissing' : 'failure.fileTooLarge', {
    file,
  });
}
