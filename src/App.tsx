import type { ReactNode } from 'react';

import { AccessFlow } from '@/features/access/AccessFlow';
import { CrashBoundary } from '@/features/startup/CrashBoundary';
import { Startup } from '@/features/startup/Startup';
import { MainNavigator } from '@/navigation/MainNavigator';
import type { Services } from '@/services/createServices';

import { AppProviders } from './AppProviders';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <Startup>
        <CrashBoundary>
          <AccessFlow>
            <MainNavigator />
          </AccessFlow>
        </CrashBoundary>
      </Startup>
    </AppProviders>
  );
}
