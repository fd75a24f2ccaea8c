import { create } from 'zustand';
import type { Session } from '../services/api/schema';

interface SessionState {
  session: Session | null;
  /** When false, nothing of the account is written to the phone's storage. */
  isRemembered: boolean;
}

/** Changed only by the functions in sessionLifecycle.ts. */
export const useSessionStore = create<SessionState>(() => ({ session: null, isRemembered: false }));

export function getToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}
