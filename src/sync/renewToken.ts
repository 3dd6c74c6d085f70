import { millisecondsInDay } from 'date-fns/constants';

import type { CoreServices } from '@/services/createServices';
import { refreshSession } from '@/shared/api/authApi';

import { hasIntervalElapsed } from './createRefreshTask';

/** Replaces a token that is more than a day old, so that a phone leaves coverage with a fresh one. */
export async function renewToken({ device, http, session }: CoreServices): Promise<void> {
  const current = session.getState().session;
  if (
    !current ||
    !hasIntervalElapsed(device.clock, Date.parse(current.issuedAt), millisecondsInDay)
  )
    return;
  await session.getState().replaceToken(current.accessToken, await refreshSession(http));
}
