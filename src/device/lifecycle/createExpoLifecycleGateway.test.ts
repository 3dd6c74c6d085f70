import { AppState, type AppStateStatus } from 'react-native';

import { createExpoLifecycleGateway } from './createExpoLifecycleGateway';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

function collectChanges(states: AppStateStatus[]) {
  const changes: string[] = [];
  createExpoLifecycleGateway().subscribe((visibility) => changes.push(visibility));
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of states) emitState(state);
  return changes;
}

it('reports leaving and returning once each', () => {
  const changes = collectChanges(['inactive', 'background', 'background', 'inactive', 'active']);

  expect(changes).toEqual(['background', 'foreground']);
});

it('reports no change for an iOS system prompt', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([]);
});
