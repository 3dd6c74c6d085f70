import { expect } from '@playwright/test';
import type { WebSocketRoute } from '@playwright/test';

import { RECONNECT_INTERVAL_MS } from '@/sync/live/socketLiveUpdateGateway';

import { test } from './support/fixtures';
import { launchSignedIn } from './support/launch';

// Socket.IO packet types, after Engine.IO's message type 4.
const CONNECT = '40';
const DISCONNECT = '41';
const CONNECT_ERROR = '44';

/** An Engine.IO handshake whose heartbeat timeout, which also reconnects, is longer than the test. */
const OPEN_PACKET = `0${JSON.stringify({ sid: 'first', upgrades: [], pingInterval: 1e7, pingTimeout: 1e7 })}`;

function answerHandshake(socket: WebSocketRoute, packets: string[]) {
  return new Promise<void>((resolve) => {
    socket.onMessage((message) => {
      if (!String(message).startsWith(CONNECT)) return;
      for (const packet of packets) socket.send(packet);
      resolve();
    });
    socket.send(OPEN_PACKET);
  });
}

for (const [event, packets] of Object.entries({
  'disconnects it': [`${CONNECT}{"sid":"first"}`, DISCONNECT],
  'refuses it': [`${CONNECT_ERROR}{"message":"Connection rejected by server"}`],
  'leaves its handshake unanswered': [],
})) {
  test(`the socket reconnects after the server ${event}`, async ({ page, session }) => {
    let firstHandshake: Promise<void> | undefined;
    let isAcceptedByServer = false;
    await page.routeWebSocket(/\/socket\.io\//, (socket) => {
      if (!firstHandshake) return void (firstHandshake = answerHandshake(socket, packets));
      socket.connectToServer().onMessage((message) => {
        isAcceptedByServer ||= String(message).startsWith(CONNECT);
        socket.send(message);
      });
    });
    await page.clock.install();
    await launchSignedIn(page, session);
    await expect(page.getByRole('button', { name: 'New inspection' }).first()).toBeVisible();
    await expect.poll(() => firstHandshake?.then(() => true)).toBe(true);

    await page.clock.fastForward(RECONNECT_INTERVAL_MS);

    await expect.poll(() => isAcceptedByServer).toBe(true);
  });
}
