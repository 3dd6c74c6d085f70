import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/domain/inspection';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Spinner } from '@/shared/components/Spinner';
import { useFormat } from '@/shared/hooks/useFormat';

import { useDeleteInspection } from './useDeleteInspection';

interface DraftActionsProps {
  inspection: Inspection;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function DraftActions({
  inspection,
  isRefreshing,
  onRefresh,
}: DraftActionsProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const format = useFormat();
  const deleteInspection = useDeleteInspection(inspection);
  const loadedAt = t('refresh.loadedAt', { time: format.formatDateTime(inspection.carFetchedAt) });
  return (
    <Card padding="rows">
      <ListRow
        icon="refresh"
        iconTone="green"
        title={t('refresh.action')}
        description={isRefreshing ? t('common:loading') : loadedAt}
        right={isRefreshing && <Spinner />}
        onPress={onRefresh}
      />
      <ListRow
        icon="delete-outline"
        iconTone="red"
        title={t('delete.action')}
        right={false}
        onPress={() => void deleteInspection()}
      />
    </Card>
  );
}
