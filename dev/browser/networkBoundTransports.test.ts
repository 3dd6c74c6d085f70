import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import { FakeNetworkGateway } from '../gateways/FakeNetworkGateway';
import { createNetworkBoundAdapter, createNetworkBoundLiveUpdates } from './networkBoundTransports';

const REQUEST = { url: '/health' } as InternalAxiosRequestConfig;

function createNetwork(isConnected: boolean) {
  return new FakeNetworkGateway({ isConnected, isReachable: isConnected });
}

it('sends no request while the network is off', async () => {
  const sendRequest = jest.fn();
  const response = createNetworkBoundAdapter(createNetwork(false), sendRequest)(REQUEST);

  await expect(response).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(sendRequest).not.toHaveBeenCalled();
});

it('fails a request in flight when the network goes off', async () => {
  const network = createNetwork(true);
  const response = createNetworkBoundAdapter(
    network,
    () => new Promise<AxiosResponse>(() => {}),
  )(REQUEST);
  network.setConnected(false);

  await expect(response).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('disconnects live updates while the network is off and reconnects afterwards', () => {
  const network = createNetwork(false);
  const events: string[] = [];
  const connect = () => {
    events.push('connect');
    return () => void events.push('disconnect');
  };
  createNetworkBoundLiveUpdates({ connect }, network).connect('token', {
    onConnect: jest.fn(),
    onUpdate: jest.fn(),
  });
  for (const isConnected of [true, true, false, true]) network.setConnected(isConnected);

  expect(events).toEqual(['connect', 'disconnect', 'connect']);
});
