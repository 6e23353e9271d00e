import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import type { FastifyInstance } from 'fastify';

const CHANNEL_NAME = 'fastify.initialization';

/**
 * Returns a list that receives every route of the next server, as `GET /path`, also those that OpenAPI hides.
 * Call it before `setUpTestServer`. The HEAD route that Fastify adds to each GET route is left out.
 */
export function recordRoutes() {
  const routes: string[] = [];
  function addRouteHook(message: unknown) {
    unsubscribe(CHANNEL_NAME, addRouteHook);
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      routes.push(...[method].flat().flatMap((name) => (name === 'HEAD' ? [] : `${name} ${url}`)));
    });
  }
  beforeAll(() => subscribe(CHANNEL_NAME, addRouteHook));
  return routes;
}
