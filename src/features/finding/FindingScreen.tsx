import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { LoadingState } from '@/shared/components/LoadingState';
import { Screen } from '@/shared/components/Screen';
import { useInspection } from '@/shared/hooks/useInspection';

import { FindingEditor } from './FindingEditor';
import { useOpenedFinding } from './useOpenedFinding';

export function FindingScreen({ navigation, route }: ScreenProps<'Finding'>): ReactElement {
  const { t } = useTranslation('finding');
  const { inspectionId, findingId } = route.params;
  const { data: openedFinding, isError, refetch } = useOpenedFinding(inspectionId, findingId);
  // The editor's parts read slices of this query, and must not render before it has data.
  const { isPending } = useInspection(inspectionId, () => null);

  if (openedFinding && !isPending) return <FindingEditor key={findingId} {...openedFinding} />;

  function renderPlaceholder(): ReactElement {
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    if (openedFinding === null)
      return <EmptyState tone="grey" icon="file-remove-outline" message={t('notFound')} />;
    return <LoadingState />;
  }

  return (
    <Screen>
      <GradientHeader title={t('loadingTitle')} onBack={navigation.goBack} />
      {renderPlaceholder()}
    </Screen>
  );
}
