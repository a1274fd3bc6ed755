import AsyncStorage from '@react-native-async-storage/async-storage';

import { dismissDialog } from '../../store/useDialogStore';
import { type SessionState, useSessionStore } from '../../store/useSessionStore';
import { findSelectedSite, useSettingsStore } from '../../store/useSettingsStore';
import { TokenStore } from '../api/TokenStore';
import type { CurrentUser } from '../api/types';
import { getUserDatabase } from '../database/getUserDatabase';
import { listQueueEntries } from '../database/repositories/syncQueueRepository';
import {
  exchangeGrant,
  getAuthorizationUrl,
  OAUTH_CLIENT_ID,
  revokeRefreshToken,
} from '../services/authApi';
import { fetchTokenOwner } from '../services/currentUserApi';
import { checkHealth } from '../services/healthApi';
import { logError } from '../utils/logError';
import { trackUnsentRecords } from './trackUnsentRecords';
import { type SessionDependencies, UserSession } from './UserSession';

// Async storage decides who is signed in: the iOS keychain keeps tokens after an uninstall.
const ACTIVE_USER_KEY = 'activeUser';

function setSessionState(state: SessionState): void {
  useSessionStore.setState(state, true);
}

async function loadActiveUser(): Promise<CurrentUser | null> {
  const userJson = await AsyncStorage.getItem(ACTIVE_USER_KEY);
  return userJson === null ? null : (JSON.parse(userJson) as CurrentUser);
}

function getSelectedSiteId(): string | null {
  const state = useSessionStore.getState();
  if (state.status !== 'signedIn') return null;
  return findSelectedSite(state.user, useSettingsStore.getState().selectedSiteId)?.id ?? null;
}

/** Starts and ends user sessions. */
export class SessionManager {
  private closeActiveSession: (() => void) | null = null;
  private pendingRestore: Promise<void> | null = null;

  constructor(private readonly dependencies: SessionDependencies) {}

  /** Needs no network. A session that the background task has opened is kept, with its queue. */
  async restoreSession(): Promise<void> {
    if (this.closeActiveSession) return;
    this.pendingRestore ??= this.openStoredSession().finally(() => {
      this.pendingRestore = null;
    });
    await this.pendingRestore;
  }

  /** Uploads the signed-in user's waiting records, whether or not the app's screens are mounted. */
  async syncInBackground(): Promise<void> {
    const user = await loadActiveUser();
    if (!user) return;
    const database = await getUserDatabase(this.dependencies.device.sqlite, user.id);
    const entries = await database.read(listQueueEntries);
    if (entries.every((entry) => entry.state === 'rejected')) return;

    // While signed out, a stored user belongs to a sign-in or sign-out that is still under way.
    if (useSessionStore.getState().status !== 'signedOut') await this.restoreSession();
    const state = useSessionStore.getState();
    if (state.status === 'signedIn') await state.session.uploadWaitingRecords();
  }

  /** Resolves without a session when the user closes the sign-in page. */
  async signIn(): Promise<void> {
    const { device, httpClient } = this.dependencies;
    // Checked first: the browser's own error page would offer no way back to a retry.
    await checkHealth(httpClient);
    const grant = await device.authorizationBrowser.requestGrant(
      getAuthorizationUrl(httpClient),
      OAUTH_CLIENT_ID,
    );
    if (!grant) return;

    const tokens = await exchangeGrant(httpClient, grant);
    const user = await fetchTokenOwner(httpClient, tokens.accessToken);
    await new TokenStore(device.secureStorage, user.id).save(tokens);
    await AsyncStorage.setItem(ACTIVE_USER_KEY, JSON.stringify(user));
    await this.openSession(user);
  }

  /** Works offline too; the refresh token then expires on the server by itself. */
  async signOut(userId: string): Promise<void> {
    const { device, httpClient } = this.dependencies;
    const tokens = await new TokenStore(device.secureStorage, userId).load();
    await this.endSession(userId, false);
    if (tokens) revokeRefreshToken(httpClient, tokens.refreshToken).catch(() => undefined);
  }

  /** Stops background work and leaves the user signed in for the next launch. */
  suspend(): void {
    this.closeActiveSession?.();
    this.closeActiveSession = null;
    setSessionState({ status: 'restoring' });
  }

  private async openStoredSession(): Promise<void> {
    try {
      await useSettingsStore.persist.rehydrate();
      const user = await loadActiveUser();
      if (user) await this.openSession(user);
      else setSessionState({ status: 'signedOut', expiredUserId: null });
    } catch (error) {
      logError(error);
      this.suspend();
      setSessionState({ status: 'restoreFailed' });
    }
  }

  private async openSession(user: CurrentUser): Promise<void> {
    const database = await getUserDatabase(this.dependencies.device.sqlite, user.id);
    const session = new UserSession(this.dependencies, user.id, database, getSelectedSiteId);
    trackUnsentRecords(user, database);

    this.closeActiveSession?.();
    const subscriptions = [
      session.api.sessionExpired.subscribe(() => {
        this.endSession(user.id, true).catch(logError);
      }),
      session.bundleSync.userFetched.subscribe((fetchedUser) => {
        setSessionState({ status: 'signedIn', user: fetchedUser, session });
        AsyncStorage.setItem(ACTIVE_USER_KEY, JSON.stringify(fetchedUser)).catch(logError);
      }),
    ];
    this.closeActiveSession = () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      dismissDialog();
      session.stop();
    };
    setSessionState({ status: 'signedIn', user, session });
    session.start();
  }

  private async endSession(userId: string, hasExpired: boolean): Promise<void> {
    this.closeActiveSession?.();
    this.closeActiveSession = null;
    setSessionState({ status: 'signedOut', expiredUserId: hasExpired ? userId : null });
    await AsyncStorage.removeItem(ACTIVE_USER_KEY);
    await new TokenStore(this.dependencies.device.secureStorage, userId).clear();
  }
}
