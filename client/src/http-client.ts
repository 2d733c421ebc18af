import type { ErrorBody } from '@berthbook/domain/errors';
import type { ListPage } from '@berthbook/domain/schemas/http';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, createOfflineError } from './api-error';

/** A total timeout would abort slow uploads that are still progressing, so only inactivity is timed. */
const INACTIVITY_TIMEOUT_MS = 45_000;

/** The scope of one session's traffic. A late 401 reaches only the `onUnauthorized` of its own session. */
export interface Connection {
  /** The server's origin, or an empty string for the page's own origin. */
  serverUrl: string;
  token?: string;
  signal?: AbortSignal;
  onUnauthorized?: () => void;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface RequestOptions extends TransferOptions {
  body?: unknown;
  query?: object;
}

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export type VersionedList<Item> = ListPage<Item> & { etag?: string };

export interface HttpClient {
  /** `path` is relative to `/api`. Rejects with an `ApiError`. */
  requestJson: <Result>(method: Method, path: string, options?: RequestOptions) => Promise<Result>;
  /** A conditional GET: resolves with `previousList` itself while its `etag` is current. */
  requestList: <Item>(path: string, previousList?: VersionedList<Item>) => Promise<VersionedList<Item>>;
  /** `url` is relative to the server's root, as in a record's `imageUrl`. Rejects with an `ApiError`. */
  requestFile: (method: Method, url: string, options?: RequestOptions) => Promise<DownloadedFile>;
  /** Sends `body` unencoded. A failed HEAD resolves, because it has no body to build an `ApiError` from. */
  requestHeaders: (
    method: string,
    url: string,
    headers: Record<string, string>,
    options: RequestOptions,
  ) => Promise<ResponseHead>;
}

interface ResponseHead {
  status: number;
  getHeader: (name: string) => string | undefined;
}

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}

/** Set on every API response. A proxy's error page or a ship's captive portal lacks it, whatever its status. */
export const API_MARKER_HEADER = 'berthbook-api';

/** The API sends only valid JSON, so `bodyText` that fails to parse was truncated in transit. */
function parseJsonBody(bodyText: string): unknown {
  try {
    return JSON.parse(bodyText);
  } catch {
    throw createOfflineError();
  }
}

export function createHttpClient(connection: Connection): HttpClient {
  async function sendRequest<Data>(
    config: AxiosRequestConfig,
    options: RequestOptions,
  ): Promise<AxiosResponse<Data>> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const parentSignals = [connection.signal, options.signal];
    if (parentSignals.some((signal) => signal?.aborted)) throw createOfflineError();
    for (const signal of parentSignals) signal?.addEventListener('abort', abortRequest);

    let inactivityTimer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
    function restartInactivityTimer(): void {
      clearTimeout(inactivityTimer);
      inactivityTimer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
    }

    try {
      const response = await axios.request<Data>({
        ...config,
        baseURL: connection.serverUrl,
        allowAbsoluteUrls: false,
        data: options.body,
        params: options.query,
        headers: { ...config.headers, Authorization: connection.token && `Bearer ${connection.token}` },
        signal: controller.signal,
        validateStatus: null,
        onDownloadProgress: restartInactivityTimer,
        onUploadProgress: ({ progress = 0 }) => {
          restartInactivityTimer();
          options.onProgress?.(progress);
        },
      });
      if (response.headers[API_MARKER_HEADER] === undefined) throw createOfflineError();
      return response;
    } catch (error) {
      throw axios.isAxiosError(error) ? createOfflineError() : error;
    } finally {
      clearTimeout(inactivityTimer);
      for (const signal of parentSignals) signal?.removeEventListener('abort', abortRequest);
    }
  }

  function throwApiError(status: number, bodyText: string): never {
    if (status === 401) connection.onUnauthorized?.();
    throw new ApiError(status, (parseJsonBody(bodyText) as ErrorBody).error);
  }

  return {
    async requestJson<Result>(method: Method, path: string, options: RequestOptions = {}): Promise<Result> {
      const { status, data } = await sendRequest<string>(
        { method, url: `/api${path}`, responseType: 'text' },
        options,
      );
      if (status >= 400) throwApiError(status, data);
      return (status === 204 ? undefined : parseJsonBody(data)) as Result;
    },

    async requestList<Item>(path: string, previousList?: VersionedList<Item>): Promise<VersionedList<Item>> {
      const { status, data, headers } = await sendRequest<string>(
        { url: `/api${path}`, responseType: 'text', headers: { 'If-None-Match': previousList?.etag } },
        {},
      );
      if (status === 304 && previousList) return previousList;
      if (status >= 400) throwApiError(status, data);
      return { ...(parseJsonBody(data) as ListPage<Item>), etag: headers.etag as string | undefined };
    },

    async requestHeaders(method, url, headers, options) {
      const response = await sendRequest<string>(
        // axios does not recognize React Native's `Blob`, and its default transform would send it as JSON.
        { method, url, headers, responseType: 'text', transformRequest: [] },
        options,
      );
      const { status } = response;
      if (status >= 400 && method !== 'HEAD') throwApiError(status, response.data);
      return { status, getHeader: (name) => response.headers[name.toLowerCase()] as string | undefined };
    },

    async requestFile(method, url, options = {}) {
      const { status, data, headers } = await sendRequest<ArrayBuffer>(
        { method, url, responseType: 'arraybuffer' },
        options,
      );
      if (status >= 400) throwApiError(status, new TextDecoder().decode(data));
      return { bytes: new Uint8Array(data), contentType: String(headers['content-type']) };
    },
  };
}
