import { create } from 'zustand';

export interface StoredSession {
  token: string;
  userId: string;
}

interface SessionState {
  /** True until the keychain and the offline cache have been read. */
  restoring: boolean;
  session: StoredSession | null;
  /** The server ended the last session, which Sign-in then explains. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({
  restoring: true,
  session: null,
  expired: false,
}));

export const useUserId = (): string | null => useSession(state => state.session?.userId ?? null);
