import { create } from 'zustand';

import type { CurrentUser } from '../shared/api/types';
import type { UserSession } from '../shared/session/UserSession';

export type AuthState =
  | { status: 'restoring' }
  | { status: 'restoreFailed' }
  | { status: 'signedOut'; expiredUserId: string | null }
  | { status: 'signedIn'; user: CurrentUser; session: UserSession };

/** Written by `SessionManager` alone. */
export const useAuthStore = create<AuthState>(() => ({ status: 'restoring' }));
