import {
  create as createAxios,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import type { Clock } from '../utils/clock';
import { InvalidGrantError, NetworkError, ProblemError } from './errors';
import type { Problem } from './types';

const DEFAULT_IDLE_TIMEOUT_MS = 20_000;

export interface HttpRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data'
> {
  headers?: Record<string, string>;
  /** The request is aborted after this long without a byte sent or received. */
  idleTimeoutMs?: number;
}

function parseResponse<Body>({ status, headers, data }: AxiosResponse<unknown>): Body {
  const contentType = String(headers['content-type']);
  if (typeof data === 'object' && data !== null) {
    if (status < 300 && contentType.startsWith('application/json')) return data as Body;
    if (contentType.startsWith('application/problem+json') && 'code' in data) {
      throw new ProblemError(data as Problem);
    }
    if ('error' in data && data.error === 'invalid_grant') {
      throw new InvalidGrantError('Token endpoint returned invalid_grant');
    }
  }
  throw new NetworkError(`Not an API response: status ${status}, content type ${contentType}`);
}

/** Sends requests without credentials, and turns every failure into an error from errors.ts. */
export class HttpClient {
  private readonly axiosInstance: AxiosInstance;

  constructor(
    readonly baseUrl: string,
    adapter: AxiosRequestConfig['adapter'],
    private readonly clock: Clock,
  ) {
    this.axiosInstance = createAxios({
      baseURL: baseUrl,
      adapter,
      validateStatus: () => true,
      paramsSerializer: { indexes: null },
    });
  }

  async request<Body>(request: HttpRequest): Promise<Body> {
    return parseResponse<Body>(await this.send(request));
  }

  async send(request: HttpRequest): Promise<AxiosResponse<unknown>> {
    const { idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS, ...config } = request;
    const controller = new AbortController();
    const startIdleTimer = () => this.clock.startTimer(() => controller.abort(), idleTimeoutMs);
    let cancelIdleTimer = startIdleTimer();
    const restartIdleTimer = () => {
      cancelIdleTimer();
      cancelIdleTimer = startIdleTimer();
    };

    try {
      return await this.axiosInstance.request({
        ...config,
        signal: controller.signal,
        onUploadProgress: restartIdleTimer,
        onDownloadProgress: restartIdleTimer,
      });
    } catch (error) {
      throw new NetworkError(`Request to ${config.url} failed`, { cause: error });
    } finally {
      cancelIdleTimer();
    }
  }
}
