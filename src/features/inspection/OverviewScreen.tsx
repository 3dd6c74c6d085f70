import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isEditable } from '@/domain/status';
import type { OverviewTabParams, ScreenProps } from '@/navigation/routes';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { LoadingState } from '@/shared/components/LoadingState';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useInspection } from '@/shared/hooks/useInspection';

import { HeaderScrollContext, useCollapsingHeader } from './collapsingHeader';
import { EquipmentTab } from './equipment/EquipmentTab';
import { FaultsTab } from './faults/FaultsTab';
import { OverviewHeader, selectHeaderFields } from './OverviewHeader';
import type { HeaderFields } from './OverviewHeader';
import { OverviewTabBar } from './OverviewTabBar';
import { PassportTab } from './passport/PassportTab';

const Tabs = createBottomTabNavigator<OverviewTabParams>();

export function OverviewScreen({ navigation, route }: ScreenProps<'Overview'>): ReactElement {
  const { t } = useTranslation('inspection');
  const query = useInspection(route.params.inspectionId, selectHeaderFields);

  if (query.data) return <Overview fields={query.data} />;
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
            action={{ label: t('notFound.action'), onPress: navigation.goBack }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function Overview({ fields }: { fields: HeaderFields }): ReactElement {
  const collapse = useCollapsingHeader();
  const tabProps = { inspectionId: fields.id, isReadOnly: !isEditable(fields.status) };
  return (
    <Screen>
      <OverviewHeader fields={fields} collapse={collapse} />
      <HeaderScrollContext value={collapse.scroll}>
        <Tabs.Navigator
          backBehavior="none"
          screenOptions={{ headerShown: false }}
          tabBar={({ state, navigation }) => (
            <OverviewTabBar {...tabProps} state={state} navigation={navigation} />
          )}
        >
          {/* The key returns the list to its top, where the send timeline appears. */}
          <Tabs.Screen name="Faults">
            {() => <FaultsTab key={String(tabProps.isReadOnly)} {...tabProps} />}
          </Tabs.Screen>
          <Tabs.Screen name="Passport">{() => <PassportTab car={fields.car} />}</Tabs.Screen>
          <Tabs.Screen name="Equipment">{() => <EquipmentTab {...tabProps} />}</Tabs.Screen>
        </Tabs.Navigator>
      </HeaderScrollContext>
    </Screen>
  );
}
