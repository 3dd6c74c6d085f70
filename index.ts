import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createExpoDevice } from '@/device/createExpoDevice';
import { createServices } from '@/services/createServices';
import { createSocketLiveUpdateGateway } from '@/sync/live/socketLiveUpdateGateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');

const services = createServices({
  device: createExpoDevice(apiUrl),
  apiUrl,
  // Only XMLHttpRequest uploads a file by its URI.
  httpAdapter: getAdapter('xhr'),
  liveUpdates: createSocketLiveUpdateGateway(apiUrl),
});

registerRootComponent(() => createElement(App, { services }));
