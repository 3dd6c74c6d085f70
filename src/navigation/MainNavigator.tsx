import { NavigationContainer } from '@react-navigation/native';
import type { InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CameraScreen } from '@/features/camera/CameraScreen';
import { PhotoViewerScreen } from '@/features/camera/PhotoViewerScreen';
import { CarLookupScreen } from '@/features/carLookup/CarLookupScreen';
import { DecisionScreen } from '@/features/decision/DecisionScreen';
import { FindingScreen } from '@/features/finding/FindingScreen';
import { useEvidenceRecovery } from '@/features/finding/useEvidenceRecovery';
import { HomeScreen } from '@/features/home/HomeScreen';
import { OverviewScreen } from '@/features/inspection/OverviewScreen';
import { ChangePinScreen } from '@/features/pin/ChangePinScreen';
import { OfflineDataScreen } from '@/features/offlineData/OfflineDataScreen';
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { ReportScreen } from '@/features/report/ReportScreen';
import { useServices } from '@/services/ServicesContext';
import { LoadingState } from '@/shared/components/LoadingState';
import { SheetHost } from '@/shared/components/SheetHost';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';
import { useNavigationTheme } from '@/shared/theme/useNavigationTheme';

import { loadResumeState, storeResumeRecord } from './resumeRecord';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function MainNavigator(): ReactNode {
  const { repositories } = useServices();
  const userId = useCurrentUser().id;
  useEvidenceRecovery(userId);
  const theme = useNavigationTheme();
  const resumeState = useQuery({
    queryKey: ['resumeState', userId],
    queryFn: () => loadResumeState(repositories, userId),
    gcTime: 0,
  });

  function storeState(state: InitialState | undefined): void {
    // A lost resume record loses no content, and the next edit reports the storage fault.
    if (state) storeResumeRecord(repositories, userId, state).catch(() => undefined);
  }

  if (resumeState.isPending) return <LoadingState />;

  return (
    <NavigationContainer theme={theme} initialState={resumeState.data} onStateChange={storeState}>
      {/* Sheets render into this host, which the lock screen and the location gate cover. */}
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="ChangePin" component={ChangePinScreen} />
          <Stack.Screen name="OfflineData" component={OfflineDataScreen} />
          <Stack.Screen name="CarLookup" component={CarLookupScreen} />
          <Stack.Screen name="Overview" component={OverviewScreen} />
          <Stack.Screen name="Finding" component={FindingScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="Decision" component={DecisionScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
