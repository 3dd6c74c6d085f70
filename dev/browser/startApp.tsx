import { registerRootComponent } from 'expo';
import { BackHandler, TextInput } from 'react-native';

import { App } from '@/App';
import { createServices } from '@/services/createServices';
import { createSocketLiveUpdateGateway } from '@/sync/live/socketLiveUpdateGateway';

import { createBrowserDevice } from './createBrowserDevice';
import { createNetworkBoundAdapter, createNetworkBoundLiveUpdates } from './networkBoundTransports';

export async function startApp(): Promise<void> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start with `npm run dev`.');

  // The bottom sheet's text input calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // A browser has no Android Back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => undefined });

  const device = await createBrowserDevice();
  const services = createServices({
    device,
    apiUrl,
    httpAdapter: createNetworkBoundAdapter(device.network),
    liveUpdates: createNetworkBoundLiveUpdates(
      createSocketLiveUpdateGateway(apiUrl),
      device.network,
    ),
  });
  window.wheeltapDev = { device, services };
  registerRootComponent(() => <App services={services} />);
}
