import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { InspectionFilter } from '@/database/inspectionListRepository';
import { useRefreshOfflineData } from '@/features/offlineData/useRefreshOfflineData';
import type { ScreenProps } from '@/navigation/routes';
import { ErrorState } from '@/shared/components/ErrorState';
import { FloatingActionButton } from '@/shared/components/FloatingActionButton';
import { LoadingState } from '@/shared/components/LoadingState';
import { Screen } from '@/shared/components/Screen';
import { createStyles } from '@/shared/theme/createStyles';
import { useAppTheme } from '@/shared/theme/useAppTheme';

import { HomeBanners } from './HomeBanners';
import { HomeEmptyState } from './HomeEmptyState';
import { HomeHeader } from './HomeHeader';
import { InspectionCard } from './InspectionCard';
import { ListFilters } from './ListFilters';
import { useInspectionList } from './useInspectionList';
import { useMinuteCount } from './useMinuteCount';
import { useStatusCounts } from './useStatusCounts';

const ACTION_BUTTON_CLEARANCE = 96;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [filter, setFilter] = useState<InspectionFilter>({ status: 'all', query: '' });
  const countsQuery = useStatusCounts();
  const counts = countsQuery.data;
  // The Failed filter exists only while an inspection has failed.
  if (filter.status === 'failed' && counts?.failed === 0) setFilter({ ...filter, status: 'all' });
  const hasInspections = Object.values(counts ?? {}).some((count) => count > 0);
  const list = useInspectionList(filter);
  const { refresh, isRefreshing } = useRefreshOfflineData();
  const minuteCount = useMinuteCount();

  function reloadList(): void {
    void list.refetch();
    void countsQuery.refetch();
  }

  function renderEmptyList(): ReactElement {
    if (list.isError || countsQuery.isError) return <ErrorState onRetry={reloadList} />;
    if (list.isPending || !counts) return <LoadingState />;
    return <HomeEmptyState filter={hasInspections ? filter : null} />;
  }

  return (
    <Screen>
      <HomeHeader onOpenProfile={() => navigation.navigate('Profile')} />
      <FlashList
        data={list.data}
        extraData={minuteCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <InspectionCard
            inspection={item}
            onPress={() => navigation.navigate('Overview', { inspectionId: item.id })}
          />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <HomeBanners queuedCount={counts?.queued ?? 0} />
            {counts && hasInspections && (
              <ListFilters filter={filter} counts={counts} onChange={setFilter} />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        onEndReached={() => list.hasNextPage && void list.fetchNextPage({ cancelRefetch: false })}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        // Otherwise a card that moves to the top would land above the visible ones.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: ACTION_BUTTON_CLEARANCE + insets.bottom,
        }}
      />
      <FloatingActionButton
        label={t('newInspection')}
        icon="plus"
        onPress={() => navigation.navigate('CarLookup')}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  listHeader: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
}));
