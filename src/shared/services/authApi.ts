import type { HttpClient, HttpRequest } from '../api/HttpClient';
import type { Tokens } from '../api/TokenStore';
import type { AuthorizationGrant } from '../device/DeviceServices';

export const OAUTH_CLIENT_ID = 'beltround-app';

interface TokenResponse {
  access_token: string;
  refresh_token: string;
}

function createFormRequest(url: string, fields: Record<string, string>): HttpRequest {
  return {
    method: 'POST',
    url,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    data: new URLSearchParams({ client_id: OAUTH_CLIENT_ID, ...fields }).toString(),
  };
}

async function requestTokens(http: HttpClient, fields: Record<string, string>): Promise<Tokens> {
  const response = await http.request<TokenResponse>(createFormRequest('/oauth/token', fields));
  return { accessToken: response.access_token, refreshToken: response.refresh_token };
}

export function getAuthorizationUrl(http: HttpClient): string {
  return `${http.baseUrl}/oauth/authorize`;
}

export function exchangeGrant(http: HttpClient, grant: AuthorizationGrant): Promise<Tokens> {
  return requestTokens(http, {
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
}

export function refreshTokens(http: HttpClient, refreshToken: string): Promise<Tokens> {
  return requestTokens(http, { grant_type: 'refresh_token', refresh_token: refreshToken });
}

export async function revokeRefreshToken(http: HttpClient, refreshToken: string): Promise<void> {
  await http.send(
    createFormRequest('/oauth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' }),
  );
}
