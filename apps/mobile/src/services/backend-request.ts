import { errorResponseSchema } from '@setlist/protocol';
import type { z } from 'zod';
import { BackendError } from './backend.ts';

const NETWORK_AUTHENTICATION_REQUIRED = 511;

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
  return { Authorization: `Bearer ${authToken}` };
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Resolves with a response of any status. Rejects with the code `offline` or `timeout`. */
export async function sendJsonRequest(
  url: string,
  { method, timeoutMs, headers, body }: JsonRequest,
): Promise<JsonResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: body === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, headers: response.headers, body: parseJson(await response.text()) };
  } catch (cause) {
    throw new BackendError(controller.signal.aborted ? 'timeout' : 'offline', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the body of a successful `response`, and throws the `BackendError` of any other. */
export function parseResponse<Body>({ status, body }: JsonResponse, schema: z.ZodType<Body>): Body {
  const success = schema.safeParse(body);
  if (status < 300 && success.success) return success.data;
  const failure = errorResponseSchema.safeParse(body).data;
  if (failure) throw new BackendError(failure.code, { retryAfterSeconds: failure.retryAfterSeconds });
  // The server did not write this response: a reverse proxy did, or the network's login page.
  throw new BackendError(
    status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED ? 'serverError' : 'offline',
  );
}
