import { millisecondsInDay } from 'date-fns/constants';

import type { CoreServices } from '@/services/createServices';
import { refreshSession } from '@/shared/api/authApi';
import type { Session } from '@/shared/api/types';

import { hasIntervalElapsed } from './createRefreshTask';

const TOKEN_LIFETIME_MS = 30 * millisecondsInDay;

/** By the server's clock, in epoch milliseconds. */
export function getTokenIssueTime({ expiresAt }: Session): number {
  return Date.parse(expiresAt) - TOKEN_LIFETIME_MS;
}

/** Replaces a token that is more than a day old, so that a phone leaves coverage with a fresh one. */
export async function renewToken({ device, http, session }: CoreServices): Promise<void> {
  const current = session.getState().session;
  if (!current || !hasIntervalElapsed(device.clock, getTokenIssueTime(current), millisecondsInDay))
    return;
  await session.getState().replaceToken(current.accessToken, await refreshSession(http));
}
