import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import type { AuthorizationBrowser } from '../DeviceServices';

export const expoAuthorizationBrowser: AuthorizationBrowser = {
  async requestGrant(authorizationUrl, clientId) {
    const redirectUri = makeRedirectUri({ native: 'beltround://auth' });
    const request = new AuthRequest({ clientId, redirectUri, usePKCE: true });
    const result = await request.promptAsync(
      { authorizationEndpoint: authorizationUrl },
      // Phones are shared, so the sign-in page keeps no cookies.
      { preferEphemeralSession: true },
    );
    if (result.type === 'error') {
      throw result.error ?? new Error('Authorization failed without an error code');
    }
    if (result.type !== 'success') return null;

    const { code } = result.params;
    const { codeVerifier } = request;
    if (!code || !codeVerifier) throw new Error('Authorization returned no code or codeVerifier');
    return { code, codeVerifier, redirectUri };
  },
};
