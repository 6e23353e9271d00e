import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../http/errors.ts';
import { getIpSubject, type RateLimits } from '../http/rate-limits.ts';
import type { Services } from '../services.ts';
import { verifyAuthToken, type Principal } from './auth-tokens.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The limit that counts the route's requests in place of `requestsPerUser`. */
    userRateLimit?: keyof RateLimits;
  }
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/**
 * Requires a bearer token on every route of `server`, before its body is read. A public route opts out with
 * `security: []` in its schema, which is also how OpenAPI describes it.
 */
export function requireAuthentication(server: FastifyInstance, services: Services): void {
  server.decorateRequest('principal', null);
  server.addHook('preParsing', async (request) => {
    if (request.routeOptions.schema?.security?.length === 0) return;

    const authToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const principal = authToken && (await verifyAuthToken(services, authToken));
    if (!principal) {
      // Checked after the lookup, so that one client cannot get the valid tokens of its address rate-limited.
      await services.rateLimiter.countRequest('invalidTokensPerIp', getIpSubject(request.ip));
      throw new ApiError('unauthorized', 'bearer token is missing, expired or revoked');
    }
    const { userRateLimit = 'requestsPerUser' } = request.routeOptions.config;
    await services.rateLimiter.countRequest(userRateLimit, principal.userId);
    request.setDecorator('principal', principal);
  });
}

export function getPrincipal(request: FastifyRequest): Principal {
  return request.getDecorator<Principal>('principal');
}
