import type { InjectOptions } from 'fastify';

/** Returns the request that a browser sends for a form with `fields`. */
export function buildFormRequest(url: string, fields: Record<string, string>): InjectOptions {
  return {
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams(fields)),
  };
}
