import { createStore } from 'zustand/vanilla';

import { refreshTokens } from '../services/authApi';
import { Emitter } from '../utils/Emitter';
import { InvalidGrantError, NetworkError, ProblemError } from './errors';
import type { HttpClient, HttpRequest } from './HttpClient';
import type { Tokens, TokenStore } from './TokenStore';

export function getAuthorizationHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Sends requests as one user. It is never reused for another, so a record keeps its author. */
export class ApiClient {
  readonly tokens = createStore<Tokens | null>(() => null);
  readonly sessionExpired = new Emitter();
  readonly networkFailed = new Emitter();
  private pendingRefresh: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    readonly httpClient: HttpClient,
    private readonly tokenStore: TokenStore,
  ) {}

  async request<Body>(request: HttpRequest): Promise<Body> {
    try {
      return await this.requestWithRefresh<Body>(request);
    } catch (error) {
      if (error instanceof NetworkError) this.networkFailed.emit();
      throw error;
    }
  }

  async getAccessToken(): Promise<string> {
    return (await this.getTokens()).accessToken;
  }

  /** Replaces `refusedToken`, unless another request already has. */
  async refreshAccessToken(refusedToken: string): Promise<void> {
    const { accessToken, refreshToken } = await this.getTokens();
    if (accessToken !== refusedToken) return;
    this.pendingRefresh ??= this.rotateTokens(refreshToken).finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
  }

  close(): void {
    this.isClosed = true;
  }

  private async requestWithRefresh<Body>(request: HttpRequest): Promise<Body> {
    const accessToken = await this.getAccessToken();
    try {
      return await this.requestWithToken<Body>(request, accessToken);
    } catch (error) {
      if (!(error instanceof ProblemError && error.problem.status === 401)) throw error;
    }
    await this.refreshAccessToken(accessToken);
    return this.requestWithToken<Body>(request, await this.getAccessToken());
  }

  private requestWithToken<Body>(request: HttpRequest, accessToken: string): Promise<Body> {
    const headers = { ...request.headers, ...getAuthorizationHeaders(accessToken) };
    return this.httpClient.request<Body>({ ...request, headers });
  }

  private async getTokens(): Promise<Tokens> {
    if (this.isClosed) throw new InvalidGrantError('ApiClient is closed');
    if (!this.tokens.getState()) this.tokens.setState(await this.tokenStore.load(), true);
    const tokens = this.tokens.getState();
    if (tokens) return tokens;
    this.sessionExpired.emit();
    throw new InvalidGrantError('Secure storage holds no tokens');
  }

  private async rotateTokens(refreshToken: string): Promise<void> {
    try {
      const tokens = await refreshTokens(this.httpClient, refreshToken);
      if (this.isClosed) return;
      await this.tokenStore.save(tokens);
      this.tokens.setState(tokens, true);
    } catch (error) {
      if (error instanceof InvalidGrantError && !this.isClosed) this.sessionExpired.emit();
      throw error;
    }
  }
}
