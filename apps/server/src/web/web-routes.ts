import formBody from '@fastify/formbody';
import type { FastifyPluginAsync } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { calendarFileRoutes } from '../calendar/calendar-routes.ts';
import { getIpSubject, type RateLimits } from '../http/rate-limits.ts';
import type { WebServices } from '../services.ts';
import { deletionRoutes } from './delete-account/deletion-routes.ts';
import { sendErrorPage } from './error-page.ts';
import { fontRoutes } from './fonts.ts';
import { appAssociationRoutes } from './invite/app-association-routes.ts';
import { inviteRoutes } from './invite/invite-routes.ts';
import { reportPageRoutes } from './report/report-page-routes.ts';
import { buildSecurityHeaders } from './security-headers.ts';
import { shareRoutes } from './share/share-routes.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The limit that counts a web route's requests in place of `webRequestsPerIp`. */
    ipRateLimit?: keyof RateLimits;
  }
}

const MAX_FORM_BYTES = 64 * 1024;

const RATE_LIMITED_ROUTES: FastifyPluginAsyncZod<{ services: WebServices }>[] = [
  shareRoutes,
  appAssociationRoutes,
  deletionRoutes,
  calendarFileRoutes,
  inviteRoutes,
  reportPageRoutes,
];

/** The routes for people without the app. They need no sign-in, and are not part of the OpenAPI description. */
export const webRoutes: FastifyPluginAsync<{ services: WebServices }> = async (server, { services }) => {
  server.setErrorHandler(sendErrorPage);
  server.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers(buildSecurityHeaders());
  });
  server.removeAllContentTypeParsers();
  await server.register(formBody, { bodyLimit: MAX_FORM_BYTES });

  // A font costs less to send than to count.
  await server.register(fontRoutes);
  await server.register(async (limitedServer) => {
    limitedServer.addHook('onRequest', async (request) => {
      const { ipRateLimit = 'webRequestsPerIp' } = request.routeOptions.config;
      await services.rateLimiter.countRequest(ipRateLimit, getIpSubject(request.ip));
    });
    for (const routes of RATE_LIMITED_ROUTES) await limitedServer.register(routes, { services });
  });
};
