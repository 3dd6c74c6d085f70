import { z } from 'zod/v3';

import type { Unsubscribe } from '@/device/types';
import type { CoreServices } from '@/services/createServices';
import type { LiveUpdate } from '@/shared/api/types';

import { disposeWithScope } from '../UserScope';
import type { UserScope } from '../UserScope';

const liveUpdateSchema: z.ZodType<LiveUpdate, z.ZodTypeDef, unknown> = z.object({
  kind: z.enum(['delivery', 'car', 'catalog']),
  id: z.string().nullable().default(null),
});

interface LiveUpdateHandlers {
  onConnect(): void;
  onUpdate(update: LiveUpdate): void;
}

/** Feeds socket events and push messages to `onUpdate`, and ignores those of an unknown shape. */
export function connectLiveUpdates(
  { device: { push }, liveUpdates, session }: CoreServices,
  scope: UserScope,
  { onConnect, onUpdate }: LiveUpdateHandlers,
): void {
  let connectedToken: string | null = null;
  let disconnect: Unsubscribe | undefined;

  function receiveMessage(message: unknown): void {
    const { data: update } = liveUpdateSchema.safeParse(message);
    if (update) onUpdate(update);
  }

  function connectWithCurrentToken(): void {
    const current = session.getState().session;
    if (current?.user.id !== scope.userId || current.accessToken === connectedToken) return;
    connectedToken = current.accessToken;
    disconnect?.();
    disconnect = liveUpdates.connect(connectedToken, { onConnect, onUpdate: receiveMessage });
    // Polling covers a phone that push messages do not reach.
    push.register(connectedToken).catch(() => undefined);
  }

  connectWithCurrentToken();
  disposeWithScope(
    scope,
    session.subscribe(connectWithCurrentToken),
    push.onMessage(receiveMessage),
    () => disconnect?.(),
  );
}
