import { createContext, use } from 'react';

import type { User } from '@/shared/api/types';

export const CurrentUserContext = createContext<User | null>(null);

/** The user whose navigator is mounted. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside CurrentUserContext');
  return user;
}
