import { createContext, use } from 'react';
import type { User } from '../services/api/schema';

export const CurrentUserContext = createContext<User | null>(null);

/** For the screens behind sign-in, which unmount when the session ends. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called while signed out');
  return user;
}
