import {
  ApiError,
  errorResponseSchema,
  isSessionErrorCode,
  type SessionErrorCode,
} from '@waypost/domain/errors';
import { SECOND_MS, SERVER_TIME_HEADER } from '@waypost/domain/time';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { DeviceServices } from '../services/services';
import { ConnectionError } from './request-errors';
import type { ServerClock } from './server-clock';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

export type ApiRequest = Omit<AxiosRequestConfig, 'headers'> & {
  url: string;
  headers?: Record<string, string>;
};

type HttpServices = Pick<DeviceServices, 'apiUrl' | 'httpClient' | 'deviceClock'>;

interface ApiClientOptions {
  token?: string;
  clock?: ServerClock;
  /** Aborts every request in flight, and refuses later ones. */
  signal?: AbortSignal;
  onSessionError?: (code: SessionErrorCode) => void;
}

export class ApiClient {
  private readonly services: HttpServices;
  private readonly options: ApiClientOptions;

  constructor(services: HttpServices, options: ApiClientOptions = {}) {
    this.services = services;
    this.options = options;
  }

  /** Rejects with an ApiError when the backend refuses, and with a ConnectionError when it does not answer. */
  async sendRequest<Data>(request: ApiRequest): Promise<AxiosResponse<Data>> {
    const { httpClient, apiUrl, deviceClock } = this.services;
    const { token, clock, signal } = this.options;
    const sentAt = deviceClock.getNow();

    const response = await httpClient
      .request<Data>({
        baseURL: apiUrl,
        timeout: DEFAULT_TIMEOUT_MS,
        validateStatus: null,
        // By default axios returns a body that it cannot parse, such as a truncated one, as text.
        responseType: 'json',
        transitional: { silentJSONParsing: false },
        signal,
        ...request,
        headers: { ...(token && { Authorization: `Bearer ${token}` }), ...request.headers },
      })
      .catch(() => {
        // The axios error is not kept as `cause`, because its config holds the token.
        throw new ConnectionError('Request failed without a response');
      });

    const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
    if (typeof serverTime !== 'string') {
      throw new ConnectionError(
        `Response with status ${response.status} lacks the ${SERVER_TIME_HEADER} header`,
      );
    }
    clock?.recordServerTime(new Date(serverTime), sentAt);
    if (response.status >= 400) this.throwResponseError(response);
    return response;
  }

  async fetchJson<Data>(request: ApiRequest): Promise<Data> {
    const response = await this.sendRequest<Data>(request);
    return response.data;
  }

  private throwResponseError(response: AxiosResponse): never {
    const parsedBody = errorResponseSchema.safeParse(response.data);
    if (!parsedBody.success)
      throw new ApiError('internal_error', `Response with status ${response.status} has no known error code`);
    const { code, message, details } = parsedBody.data.error;
    if (isSessionErrorCode(code)) this.options.onSessionError?.(code);
    throw new ApiError(code, message, details);
  }
}
