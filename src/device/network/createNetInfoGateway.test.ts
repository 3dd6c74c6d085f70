import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetInfoGateway } from './createNetInfoGateway';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it.each(['https://example.com/api', 'https://example.com/api/'])(
  'probes the health route of %s',
  (apiUrl) => {
    createNetInfoGateway(apiUrl);

    expect(configure).toHaveBeenLastCalledWith({
      reachabilityUrl: 'https://example.com/api/health',
    });
  },
);

it.each([
  [
    { isConnected: null, isInternetReachable: null },
    { isConnected: true, isReachable: null },
  ],
  [
    { isConnected: true, isInternetReachable: false },
    { isConnected: true, isReachable: false },
  ],
  [
    { isConnected: false, isInternetReachable: false },
    { isConnected: false, isReachable: false },
  ],
])('reports %j as %j', (netInfoState, expected) => {
  const listener = jest.fn();
  createNetInfoGateway('https://example.com').subscribe(listener);
  (addEventListener as jest.Mock).mock.lastCall[0](netInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
