import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';

import { createTestApp } from './testServices';
import type { TestApp } from './testServices';

/** Renders one component inside the app's providers, with no user signed in. */
export async function renderComponent(component: ReactElement): Promise<TestApp> {
  const app = createTestApp();
  await render(<AppProviders services={app.services}>{component}</AppProviders>);
  return app;
}
