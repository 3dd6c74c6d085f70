import { io } from 'socket.io-client';

import type { LiveUpdateGateway } from './LiveUpdateGateway';

export const RECONNECT_INTERVAL_MS = 60_000;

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
      // Socket.IO reconnects only after a transport failure. It does not after the server has
      // disconnected the socket, refused its handshake or left it unanswered.
      const reconnectTimer = setInterval(() => {
        if (!socket.connected) socket.disconnect().connect();
      }, RECONNECT_INTERVAL_MS);
      return () => {
        clearInterval(reconnectTimer);
        socket.disconnect();
      };
    },
  };
}
