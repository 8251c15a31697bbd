import { bytesToHex } from '@noble/hashes/utils.js';
import createClient from 'openapi-fetch';
import { deriveDeviceId } from '../domain/session/joinCredentials';
import type { Runtime } from '../realtime/runtime';
import type { components, paths } from './schema';

type Schemas = components['schemas'];

export type SupportRequest = Schemas['SupportRequest'];
export type CreatedSession = Schemas['SessionResponse'];

/** `unreachable` also covers a timeout, and a reply that is not the API's. */
export type ApiErrorCode = Schemas['ProblemCode'] | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Create one for each launch. Every request rejects with an ApiError. */
export type ApiClient = {
  deviceId: string;
  /** Tells this launch from another one of the same device. */
  instanceId: string;
  /** With no trailing slash. */
  serverUrl: string;
  /** Cached until discardDeviceToken. */
  getDeviceToken(signal?: AbortSignal): Promise<string>;
  discardDeviceToken(): void;
  createSession(signal?: AbortSignal): Promise<CreatedSession>;
  sendSupportRequest(body: SupportRequest): Promise<void>;
};

type ApiClientOptions = {
  runtime: Pick<Runtime, 'fetch' | 'getRandomBytes'>;
  serverUrl: string;
  deviceSecret: string;
};

type Reply<Data> = {
  data?: Data;
  error?: Schemas['Problem'];
  response: Response;
};

type RequestOptions = { signal: AbortSignal; headers?: Record<string, string> };

const REQUEST_TIMEOUT_MS = 10_000;
const INSTANCE_ID_BYTE_COUNT = 8;

const sendRequest = async <Data>(
  request: (init: RequestOptions) => Promise<Reply<Data>>,
  signal?: AbortSignal,
): Promise<Data> => {
  const controller = new AbortController();
  const { data, error, response } = await new Promise<Reply<Data>>(
    (resolve, reject) => {
      const fail = (cause: unknown) => {
        clearTimeout(timeout);
        reject(new ApiError('unreachable', `Request failed: ${cause}`));
        controller.abort();
      };
      const timeout = setTimeout(
        () => fail(`no response in ${REQUEST_TIMEOUT_MS} ms`),
        REQUEST_TIMEOUT_MS,
      );
      signal?.addEventListener('abort', () => fail('aborted'));
      request({ signal: controller.signal }).then(reply => {
        clearTimeout(timeout);
        resolve(reply);
      }, fail);
    },
  );
  if (response.ok) return data as Data;
  throw new ApiError(
    error?.code ?? 'unreachable',
    error?.detail ?? error?.title ?? `HTTP status ${response.status}`,
  );
};

export const createApiClient = (options: ApiClientOptions): ApiClient => {
  const { runtime, deviceSecret } = options;
  const serverUrl = options.serverUrl.replace(/\/+$/, '');
  const deviceId = deriveDeviceId(deviceSecret);
  const http = createClient<paths>({
    baseUrl: serverUrl,
    fetch: request => runtime.fetch(request),
    // The default reads globalThis, which Safari 12.0 and Chrome 69 lack.
    Request,
  });
  let cachedToken: string | null = null;

  const getDeviceToken: ApiClient['getDeviceToken'] = async signal => {
    if (cachedToken !== null) return cachedToken;
    const body = { deviceId, deviceSecret };
    const { deviceToken } = await sendRequest(
      init => http.POST('/v1/tokens', { ...init, body }),
      signal,
    );
    cachedToken = deviceToken;
    return deviceToken;
  };

  const discardDeviceToken = () => {
    cachedToken = null;
  };

  /** Renews the device token once if the server refuses it. */
  const sendAuthorizedRequest = async <Data>(
    request: (init: RequestOptions) => Promise<Reply<Data>>,
    signal?: AbortSignal,
  ) => {
    const sendWithToken = async () => {
      const deviceToken = await getDeviceToken(signal);
      const headers = { Authorization: `Bearer ${deviceToken}` };
      return sendRequest(init => request({ ...init, headers }), signal);
    };
    try {
      return await sendWithToken();
    } catch (error) {
      const isRefused =
        error instanceof ApiError && error.code === 'unauthorized';
      if (!isRefused) throw error;
      discardDeviceToken();
      return sendWithToken();
    }
  };

  return {
    deviceId,
    instanceId: bytesToHex(runtime.getRandomBytes(INSTANCE_ID_BYTE_COUNT)),
    serverUrl,
    getDeviceToken,
    discardDeviceToken,
    createSession: signal =>
      sendAuthorizedRequest(init => http.POST('/v1/sessions', init), signal),
    sendSupportRequest: async body => {
      await sendAuthorizedRequest(init =>
        http.POST('/v1/support-requests', { ...init, body }),
      );
    },
  };
};
