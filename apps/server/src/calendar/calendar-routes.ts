import {
  API_PATHS,
  calendarFeedRequestSchema,
  calendarFeedSchema,
  errorResponseSchema,
  shareTokenSchema,
  type CalendarFeed,
} from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { getPrincipal } from '../auth/authentication.ts';
import { generateShareToken } from '../auth/secrets.ts';
import { ApiError } from '../http/errors.ts';
import type { Services, WebServices } from '../services.ts';
import { listSetlistEvents } from './event-queries.ts';
import { deleteFeed, findFeedSettings, findFeedToken, saveFeed } from './feed-queries.ts';
import { formatCalendar } from './format-calendar.ts';

export const CALENDAR_FILE_PATH = '/calendar/:token.ics';

/** Returns the canonical name of `timeZone`, or null if it is not one. */
function resolveTimeZone(timeZone: string | null): string | null {
  if (timeZone === null) return null;
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    // A phone may know a newer zone than this server. Its feed still works in calendars that read floating times.
    return null;
  }
}

/** The API with which the app turns a user's feed on and off. */
export const calendarFeedRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (
  server,
  { services },
) => {
  const { database, publicUrl } = services;
  const response = { 200: calendarFeedSchema, default: errorResponseSchema };

  function buildFeed(token?: string): CalendarFeed {
    return { url: token && publicUrl ? publicUrl + CALENDAR_FILE_PATH.replace(':token', token) : null };
  }

  server.route({
    method: 'GET',
    url: API_PATHS.calendarFeed,
    schema: { summary: "Get the address of the user's calendar feed", response },
    handler: async (request) => buildFeed(await findFeedToken(database, getPrincipal(request).userId)),
  });

  server.route({
    method: 'POST',
    url: API_PATHS.calendarFeed,
    schema: {
      summary: 'Turn the calendar feed on, or replace its address',
      body: calendarFeedRequestSchema,
      response,
    },
    handler: async (request) => {
      if (!publicUrl) throw new ApiError('notFound', 'PUBLIC_URL is not set');
      const { userId } = getPrincipal(request);
      const { language, timeZone } = request.body;
      const token = generateShareToken();
      await saveFeed(database, { userId, token, language, timeZone: resolveTimeZone(timeZone) });
      return buildFeed(token);
    },
  });

  server.route({
    method: 'DELETE',
    url: API_PATHS.calendarFeed,
    schema: { summary: 'Turn the calendar feed off', response },
    handler: async (request) => {
      await deleteFeed(database, getPrincipal(request).userId);
      return buildFeed();
    },
  });
};

/** The file that calendars poll. Its token is the only credential. */
export const calendarFileRoutes: FastifyPluginAsyncZod<{ services: WebServices }> = async (
  server,
  { services },
) => {
  const { database, clock, rateLimiter } = services;

  server.route({
    method: 'GET',
    url: CALENDAR_FILE_PATH,
    schema: { params: z.object({ token: shareTokenSchema }) },
    handler: async (request, reply) => {
      const settings = await findFeedSettings(database, request.params.token);
      if (!settings) throw new ApiError('notFound', 'no calendar feed has this token');
      await rateLimiter.countRequest('calendarRequestsPerFeed', request.params.token);
      const events = await listSetlistEvents(database, settings.userId, clock.getTime());
      return reply.type('text/calendar; charset=utf-8').send(formatCalendar(events, settings));
    },
  });
};
