import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspectionFilter } from '@/database/inspectionListRepository';
import { CarDrawing } from '@/shared/components/CarDrawing';
import { EmptyState } from '@/shared/components/EmptyState';
import { statusAppearances } from '@/shared/components/statusAppearances';

/** `filter` is null when the user has no inspections at all. */
export function HomeEmptyState({ filter }: { filter: InspectionFilter | null }): ReactElement {
  const { t } = useTranslation('home');
  if (!filter) {
    return <EmptyState illustration={<CarDrawing type="gondola" />} message={t('empty.none')} />;
  }
  const { status, query } = filter;
  if (status === 'all' || query.trim() !== '') {
    const message = t(status === 'all' ? 'empty.search.message' : 'empty.search.filteredMessage');
    return (
      <EmptyState
        isCompact
        icon="magnify"
        tone="grey"
        title={t('empty.search.title')}
        message={message}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      {...statusAppearances[status]}
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
    />
  );
}
