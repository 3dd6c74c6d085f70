import { io } from 'socket.io-client';

import type { LiveUpdateGateway } from './LiveUpdateGateway';

export function createSocketLiveUpdateGateway(apiUrl: string): LiveUpdateGateway {
  return {
    connect(accessToken, listener) {
      // Long polling needs sticky sessions, which the server's workers do not have.
      const socket = io(apiUrl, {
        transports: ['websocket'],
        auth: { token: accessToken },
        forceNew: true,
      });
      socket.on('connect', () => listener.onConnect());
      socket.on('update', (update: unknown) => listener.onUpdate(update));
      return () => void socket.disconnect();
    },
  };
}
