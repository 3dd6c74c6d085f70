import type { PermissionResponse } from 'expo';

import type { PermissionResult } from './types';

export function convertPermissionResponse(response: PermissionResponse): PermissionResult {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'denied' : 'blocked';
}
