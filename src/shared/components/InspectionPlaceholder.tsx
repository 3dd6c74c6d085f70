import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { GradientHeader } from './GradientHeader';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** The screen for a `useInspection` query without data: loading, failed or deleted. */
export function InspectionPlaceholder({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  const { t } = useTranslation('inspection');
  const navigation = useNavigation();
  return (
    <Screen>
      <GradientHeader title={t('title')} onBack={navigation.goBack} />
      <ScrollContent>
        {query.isPending && <LoadingState />}
        {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
        {query.isSuccess && (
          <EmptyState
            tone="grey"
            icon="file-remove-outline"
            title={t('notFound.title')}
            message={t('notFound.message')}
            action={{
              label: t('notFound.action'),
              onPress: () => navigation.navigate('Home', undefined, { pop: true }),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
