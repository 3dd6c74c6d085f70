import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection, SendFailure } from '@/domain/inspection';
import { useUnsavedPhotoTarget } from '@/features/camera/useUnsavedPhotoTarget';
import { useServices } from '@/services/ServicesContext';
import { showWriteFailure } from '@/services/showWriteFailure';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';

import { describeFailure, findFailedFile } from './describeFailure';

interface FailureNoticeProps {
  inspection: Inspection;
  failure: SendFailure;
  onRefreshCar(): void;
}

/** The reason for a failed send. The primary button is the one most likely to resolve it. */
export function FailureNotice({
  inspection,
  failure,
  onRefreshCar,
}: FailureNoticeProps): ReactNode {
  const { t } = useTranslation('sending');
  const services = useServices();
  const navigation = useNavigation();
  const sendAgain = useMutation({
    mutationFn: () => services.sync.sendAgain(inspection.id),
    onError: (error) => showWriteFailure(services, error),
  });
  const unsavedPhotoTarget = useUnsavedPhotoTarget(inspection.id);
  const failedFile = findFailedFile(inspection);
  const findingId = failedFile?.findingId;
  const isCarOutdated = failure.code === 'fault_not_covered';

  /** Sending would drop an unsaved photo, so the user first saves or discards it. */
  function requestSendAgain(): void {
    if (unsavedPhotoTarget) navigation.navigate('Camera', unsavedPhotoTarget);
    else sendAgain.mutate();
  }

  return (
    <>
      <Banner
        tone="red"
        title={describeFailure(inspection, failure, t)}
        message={t(failedFile ? 'failure.fileHint' : 'failure.conclusionHint')}
      />
      {findingId && (
        <Button
          isCompact
          icon="pencil"
          label={t('buttons.openFinding')}
          onPress={() => navigation.navigate('Finding', { inspectionId: inspection.id, findingId })}
        />
      )}
      {!failedFile && (
        <Button
          isCompact
          variant={isCarOutdated ? 'primary' : 'tonal'}
          icon="sync"
          label={t('buttons.refreshCar')}
          onPress={onRefreshCar}
        />
      )}
      <Button
        isCompact
        variant={failedFile || isCarOutdated ? 'tonal' : 'primary'}
        icon="send"
        label={t('buttons.sendAgain')}
        isLoading={sendAgain.isPending}
        onPress={requestSendAgain}
      />
    </>
  );
}
