import { ErrorResponse, UserManager, WebStorageStateStore } from 'oidc-client-ts';

import { NetworkError, SessionEndedError } from '../api/errors';

const EXPIRY_MARGIN_SECONDS = 10;

const userManager = new UserManager({
  authority: location.origin,
  client_id: 'beltround-portal',
  redirect_uri: `${location.origin}${import.meta.env.BASE_URL}auth/callback`,
  redirectMethod: 'replace',
  // Shared by tabs, so that the link in an alert opens without another sign-in.
  userStore: new WebStorageStateStore({ store: localStorage }),
  // `getAccessToken` refreshes on demand, one tab at a time.
  automaticSilentRenew: false,
  requestTimeoutInSeconds: 20,
});

/** The signed-in user's id, or null. */
export async function getUserId(): Promise<string | null> {
  return (await userManager.getUser())?.profile.sub ?? null;
}

/** Calls `listener` when this tab or another signs in or out. Returns the unsubscribe function. */
export function subscribeToSession(listener: () => void): () => void {
  const removeLoaded = userManager.events.addUserLoaded(listener);
  const removeUnloaded = userManager.events.addUserUnloaded(listener);
  window.addEventListener('storage', listener);
  return () => {
    removeLoaded();
    removeUnloaded();
    window.removeEventListener('storage', listener);
  };
}

/** Returns an unexpired token other than `refusedToken`. */
export async function getAccessToken(refusedToken?: string): Promise<string> {
  // Refresh tokens rotate, and the server ends a sign-in whose tokens are used out of order.
  return navigator.locks.request('beltround-token', async () => {
    const user = await userManager.getUser();
    if (!user) throw new SessionEndedError();
    const isFresh = (user.expires_in ?? 0) > EXPIRY_MARGIN_SECONDS;
    return isFresh && user.access_token !== refusedToken ? user.access_token : refreshTokens();
  });
}

async function refreshTokens(): Promise<string> {
  try {
    return (await userManager.signinSilent())!.access_token;
  } catch (cause) {
    // Only the server's refusal ends a session.
    if (!(cause instanceof ErrorResponse)) throw new NetworkError('Refresh failed', { cause });
    await userManager.removeUser();
    throw new SessionEndedError();
  }
}

/** Leaves for the sign-in page, which returns to the current address. */
export async function redirectToSignIn(): Promise<void> {
  const path = location.pathname.slice(import.meta.env.BASE_URL.length);
  await userManager.signinRedirect({ state: `/${path}${location.search}` }).catch((cause) => {
    throw new NetworkError('The discovery document could not be loaded', { cause });
  });
}

/** Signs in without leaving the page, so that unsaved work stays. */
export async function signInWithPopup(): Promise<void> {
  await userManager.signinPopup({ popupAbortOnClose: true });
}

/** Returns the path that `redirectToSignIn` left, or null in a popup, which its opener closes. */
export async function completeSignIn(): Promise<string | null> {
  const user = await userManager.signinCallback();
  return user ? String(user.state) : null;
}

export async function signOut(): Promise<void> {
  // Without a connection the token cannot be revoked, but this browser still forgets it.
  await userManager.revokeTokens(['refresh_token']).catch(console.error);
  await userManager.removeUser();
  location.assign(import.meta.env.BASE_URL);
}
