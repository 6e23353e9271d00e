import { errorResponseSchema, PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@setlist/protocol';
import type { z } from 'zod';
import { BackendError, type BackendErrorCode } from './backend.ts';

const TOO_MANY_REQUESTS = 429;
const NETWORK_AUTHENTICATION_REQUIRED = 511;
/** The statuses with which a firewall, a proxy or the server refuses one request for its content or size. */
const REFUSAL_STATUSES = [400, 403, 406, 413];
/** 16 kbit/s. A request's timeout is extended by the time that its body takes at this rate. */
const MIN_UPLOAD_CHARACTERS_PER_MS = 2;

/** A code that only a newer server knows is a `serverError`. */
const receivedErrorSchema = errorResponseSchema.extend({
  code: errorResponseSchema.shape.code.catch('serverError'),
});

export interface JsonRequest {
  method: 'GET' | 'POST' | 'DELETE';
  timeoutMs: number;
  headers?: Record<string, string>;
  body?: unknown;
}

interface JsonResponse {
  status: number;
  headers: Headers;
  /** Undefined when the body is not JSON. */
  body: unknown;
}

export function buildAuthHeaders(authToken: string): Record<string, string> {
  return { Authorization: `Bearer ${authToken}`, [PROTOCOL_VERSION_HEADER]: String(PROTOCOL_VERSION) };
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Resolves with what `readResponse` returns for a response of any status. Rejects with `offline` or `timeout`. */
export async function sendRequest<Result>(
  url: string,
  { timeoutMs, ...init }: RequestInit & { timeoutMs: number },
  readResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await readResponse(await fetch(url, { ...init, signal: controller.signal }));
  } catch (cause) {
    throw new BackendError(controller.signal.aborted ? 'timeout' : 'offline', { cause });
  } finally {
    clearTimeout(timer);
  }
}

export async function readJsonResponse(response: Response): Promise<JsonResponse> {
  return { status: response.status, headers: response.headers, body: parseJson(await response.text()) };
}

export function sendJsonRequest(
  url: string,
  { method, timeoutMs, headers, body }: JsonRequest,
): Promise<JsonResponse> {
  const json = body === undefined ? undefined : JSON.stringify(body);
  const request = {
    method,
    timeoutMs: timeoutMs + (json?.length ?? 0) / MIN_UPLOAD_CHARACTERS_PER_MS,
    headers: body === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
    body: json,
  };
  return sendRequest(url, request, readJsonResponse);
}

/** Retry-After holds a number of seconds or a date. */
function readRetryAfterSeconds(headers: Headers): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const seconds = /^\d+$/.test(value) ? Number(value) : (Date.parse(value) - Date.now()) / 1000;
  return seconds > 0 ? Math.ceil(seconds) : undefined;
}

/** For a response that the server did not write: a reverse proxy did, or the network's login page. */
function getProxyErrorCode(status: number): BackendErrorCode {
  if (status === TOO_MANY_REQUESTS) return 'rateLimited';
  return status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED ? 'serverError' : 'offline';
}

/** Returns the body of a successful `response`, and throws the `BackendError` of any other. */
export function parseResponse<Body>({ status, headers, body }: JsonResponse, schema: z.ZodType<Body>): Body {
  const success = schema.safeParse(body);
  if (status < 300 && success.success) return success.data;
  const failure = status >= 400 ? receivedErrorSchema.safeParse(body).data : undefined;
  throw new BackendError(failure?.code ?? getProxyErrorCode(status), {
    retryAfterSeconds: failure?.retryAfterSeconds ?? readRetryAfterSeconds(headers),
    isRefusal: REFUSAL_STATUSES.includes(status),
  });
}
