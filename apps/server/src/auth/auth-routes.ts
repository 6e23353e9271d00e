import {
  API_PATHS,
  authTokenRequestSchema,
  authTokenResponseSchema,
  errorResponseSchema,
  okResponseSchema,
  signInCodeRequestSchema,
} from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getIpSubject } from '../http/rate-limits.ts';
import type { Services } from '../services.ts';
import { revokeAuthToken } from './auth-tokens.ts';
import { getPrincipal } from './authentication.ts';
import { sendEmailCode } from './email-codes.ts';
import { signIn } from './sign-in.ts';

export const authRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (server, { services }) => {
  server.route({
    method: 'POST',
    url: API_PATHS.signInCodes,
    schema: {
      summary: 'Mail a one-time sign-in code',
      security: [],
      body: signInCodeRequestSchema,
      response: { 200: okResponseSchema, default: errorResponseSchema },
    },
    onRequest: async (request) =>
      services.rateLimiter.countRequest('signInCodesPerIp', getIpSubject(request.ip)),
    handler: async (request) => {
      await sendEmailCode(services, 'signInCode', request.body);
      return { ok: true } as const;
    },
  });

  server.route({
    method: 'POST',
    url: API_PATHS.authTokens,
    schema: {
      summary: 'Exchange a sign-in code for a bearer token',
      security: [],
      body: authTokenRequestSchema,
      response: { 200: authTokenResponseSchema, default: errorResponseSchema },
    },
    onRequest: async (request) =>
      services.rateLimiter.countRequest('signInAttemptsPerIp', getIpSubject(request.ip)),
    handler: (request) => signIn(services, request.body),
  });

  server.route({
    method: 'DELETE',
    url: API_PATHS.currentAuthToken,
    schema: {
      summary: 'Sign out: revoke the bearer token and close its sockets',
      response: { 200: okResponseSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      await revokeAuthToken(services, getPrincipal(request));
      return { ok: true } as const;
    },
  });
};
