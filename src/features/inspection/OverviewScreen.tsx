import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { isEditable } from '@/domain/status';
import type { OverviewTabParams, ScreenProps } from '@/navigation/routes';
import { InspectionPlaceholder } from '@/shared/components/InspectionPlaceholder';
import { Screen } from '@/shared/components/Screen';
import { useInspection } from '@/shared/hooks/useInspection';

import { HeaderScrollContext, useCollapsingHeader } from './collapsingHeader';
import { EquipmentTab } from './equipment/EquipmentTab';
import { FaultsTab } from './faults/FaultsTab';
import { OverviewHeader, selectHeaderFields } from './OverviewHeader';
import type { HeaderFields } from './OverviewHeader';
import { OverviewTabBar } from './OverviewTabBar';
import { PassportTab } from './passport/PassportTab';

const Tabs = createBottomTabNavigator<OverviewTabParams>();

export function OverviewScreen({ route }: ScreenProps<'Overview'>): ReactElement {
  const query = useInspection(route.params.inspectionId, selectHeaderFields);
  return query.data ? <Overview fields={query.data} /> : <InspectionPlaceholder query={query} />;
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
