import { create } from 'zustand';

import type { CurrentUser } from '../shared/api/types';
import type { UserSession } from '../shared/session/UserSession';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'restoreFailed' }
  | { status: 'signedOut'; expiredUserId: string | null }
  | { status: 'signedIn'; user: CurrentUser; session: UserSession };

/** Written by `SessionManager` alone. */
export const useSessionStore = create<SessionState>(() => ({ status: 'restoring' }));
