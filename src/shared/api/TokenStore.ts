import type { SecureStorage } from '../device/DeviceServices';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** One user's tokens in secure storage. */
export class TokenStore {
  private readonly key: string;

  constructor(
    private readonly storage: SecureStorage,
    userId: string,
  ) {
    this.key = `tokens.${userId}`;
  }

  async load(): Promise<Tokens | null> {
    const json = await this.storage.getItem(this.key);
    return json === null ? null : (JSON.parse(json) as Tokens);
  }

  save(tokens: Tokens): Promise<void> {
    return this.storage.setItem(this.key, JSON.stringify(tokens));
  }

  clear(): Promise<void> {
    return this.storage.removeItem(this.key);
  }
}
