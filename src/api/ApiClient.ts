import axios, { type AxiosRequestConfig } from 'axios';
import { isPlainObject } from 'es-toolkit';

import type { Platform } from '../platform/Platform';
import { ApiError, convertErrorReply } from './ApiError';
import { startRestartableTimer } from './restartableTimer';
import type { components } from './schema';

// The timer restarts while a reply arrives: a full sync page takes longer on a weak signal.
const REPLY_TIMEOUT_MS = 10_000;
// Enforced natively, so it also holds while Android pauses JavaScript timers in the background.
const TOTAL_TIMEOUT_MS = 120_000;

export type Schemas = components['schemas'];

/** One server and, after sign-in, one session on it. */
export interface ApiClient {
  platform: Platform;
  serverUrl: string;
  headers: Record<string, string>;
  /** Runs before a 401 is thrown. */
  onUnauthorized?: () => Promise<void>;
}

type ApiRequest = Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'>;

interface Reply {
  status: number;
  data: unknown;
}

async function sendRequest(client: ApiClient, request: ApiRequest): Promise<Reply> {
  const { clock, network } = client.platform;
  const controller = new AbortController();
  const timer = startRestartableTimer(clock, () => controller.abort(), REPLY_TIMEOUT_MS);
  try {
    return await axios.request({
      ...request,
      adapter: network.httpAdapter,
      baseURL: client.serverUrl,
      headers: client.headers,
      signal: controller.signal,
      timeout: TOTAL_TIMEOUT_MS,
      onDownloadProgress: timer.restart,
      validateStatus: () => true,
    });
  } catch (error) {
    throw new ApiError('needs_connection', `${request.method} got no reply: ${String(error)}`);
  } finally {
    timer.cancel();
  }
}

async function rejectReply(client: ApiClient, { status, data }: Reply): Promise<never> {
  const error = convertErrorReply(status, data);
  if (error.status === 401) {
    await client.onUnauthorized?.();
  }
  throw error;
}

/** A captive portal answers every request with 200 and a web page, so the body must be JSON. */
export async function readJsonReply<Body>(client: ApiClient, reply: Reply): Promise<Body> {
  const isJson = isPlainObject(reply.data) || Array.isArray(reply.data);
  return reply.status < 300 && isJson ? (reply.data as Body) : rejectReply(client, reply);
}

export async function requestJson<Body>(client: ApiClient, request: ApiRequest): Promise<Body> {
  return readJsonReply(client, await sendRequest(client, request));
}

export async function requestNoContent(client: ApiClient, request: ApiRequest): Promise<void> {
  const reply = await sendRequest(client, request);
  if (reply.status !== 202 && reply.status !== 204) {
    await rejectReply(client, reply);
  }
}
