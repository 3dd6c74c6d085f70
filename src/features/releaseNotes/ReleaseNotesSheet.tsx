import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingState } from '@/shared/components/LoadingState';
import { Pill } from '@/shared/components/Pill';
import { Sheet } from '@/shared/components/Sheet';
import { SheetContent } from '@/shared/components/SheetContent';

import { ReleaseNoteList } from './ReleaseNoteList';
import { useReleaseNotes } from './useReleaseNotes';

interface ReleaseNotesSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ReleaseNotesSheet({ isOpen, onClose }: ReleaseNotesSheetProps): ReactElement {
  const { t } = useTranslation('releaseNotes');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('title')} snapPoint={520}>
      <SheetContent>
        <ReleaseNotesContent />
      </SheetContent>
    </Sheet>
  );
}

function ReleaseNotesContent(): ReactElement {
  const { t } = useTranslation('releaseNotes');
  const { version } = useServices().device.appInfo;
  const notes = useReleaseNotes();

  if (notes.isPending) return <LoadingState />;
  if (notes.isError) {
    return (
      <ErrorState
        icon="cloud-off-outline"
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
        onRetry={() => void notes.refetch()}
      />
    );
  }
  if (notes.data.length === 0)
    return <EmptyState icon="text-box-outline" message={t('empty', { version })} />;
  return (
    <>
      <Pill
        tone="green"
        icon="tag-outline"
        label={t('version', { version })}
        style={{ alignSelf: 'flex-start', marginBottom: 6 }}
      />
      <ReleaseNoteList items={notes.data} />
    </>
  );
}
