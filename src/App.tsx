import type { ReactNode } from 'react';

import { AccessFlow } from '@/features/access/AccessFlow';
import { Startup } from '@/features/startup/Startup';
import { MainNavigator } from '@/navigation/MainNavigator';
import type { Services } from '@/services/createServices';
import { DialogHost } from '@/shared/components/DialogHost';

import { AppProviders } from './AppProviders';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <Startup>
        <AccessFlow>
          <MainNavigator />
        </AccessFlow>
        <DialogHost />
      </Startup>
    </AppProviders>
  );
}
