import {
  buildShareLinkPath,
  detectPageFormat,
  PAGE_UPLOAD_MIME_TYPE,
  pageAddressSchema,
  type LineupSource,
  type PageAddress,
} from '@setlist/protocol';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { findSongWithImage, loadImage } from '../../attachments/page-queries.ts';
import { loadBandsWithRoleChanges } from '../../bands/band-queries.ts';
import { ApiError } from '../../http/errors.ts';
import { getIpSubject } from '../../http/rate-limits.ts';
import type { WebServices } from '../../services.ts';
import { resolveShareLink } from '../../setlists/share-link-access.ts';
import { buildLocalizedPath, getLanguage } from '../language.ts';
import { sendPage } from '../page.ts';
import { buildReportLink } from '../report/report-pages.ts';
import { formatGuestView, parseGuestView, type GuestView } from './guest-view.ts';
import { renderItems } from './render-items.ts';
import { renderSetlistContent } from './setlist-content.ts';
import type { ShareContext } from './share-context.ts';
import { SHARE_MESSAGES } from './share-messages.ts';
import { SHARE_SCRIPT } from './share-script.ts';
import { SHARE_STYLES } from './share-styles.ts';
import { sendUnavailableLinkPage } from './unavailable-page.ts';

export function buildSharedImagePath(token: string, { songId, hash }: PageAddress): string {
  return `${buildShareLinkPath(token)}/pages/${songId}/${hash}`;
}

export const SHARE_PAGE_PATH = buildShareLinkPath(':token');
export const SHARED_IMAGE_PATH = buildSharedImagePath(':token', { songId: ':songId', hash: ':hash' });

function buildContext(
  request: FastifyRequest,
  token: string,
  view: GuestView,
  people: LineupSource,
): ShareContext {
  const language = getLanguage(request);
  return {
    language,
    messages: SHARE_MESSAGES[language],
    view,
    people,
    buildViewUrl(anchor, changes) {
      const parameters = formatGuestView({ ...view, ...changes });
      return `${buildLocalizedPath(request, buildShareLinkPath(token), parameters)}#${anchor}`;
    },
    buildImageUrl: (address) => buildSharedImagePath(token, address),
  };
}

export const shareRoutes: FastifyPluginAsyncZod<{ services: WebServices }> = async (server, { services }) => {
  const { database, clock, rateLimiter } = services;

  server.route({
    method: 'GET',
    url: SHARE_PAGE_PATH,
    schema: { params: z.object({ token: z.string() }), querystring: z.record(z.string(), z.unknown()) },
    handler: async (request, reply) => {
      const { token } = request.params;
      const now = clock.getTime();
      const access = await resolveShareLink(database, token, now);
      if (!access) return sendUnavailableLinkPage(reply);

      const { setlist } = access;
      const [loadedBand] = setlist.bandId ? await loadBandsWithRoleChanges(database, [setlist.bandId]) : [];
      const band = loadedBand?.document.content ?? null;
      const view = parseGuestView(request.query, setlist.items);
      const context = buildContext(request, token, view, { band, lineup: setlist.lineup });
      const { items, updatedAt } = await renderItems(database, access, context, (count) =>
        rateLimiter.countRequest('webRequestsPerIp', getIpSubject(request.ip), count),
      );
      return sendPage(reply, {
        title: setlist.name,
        content: renderSetlistContent(context, {
          setlist,
          bandName: band?.name,
          items,
          elapsedMs: now - updatedAt,
        }),
        styles: SHARE_STYLES,
        script: SHARE_SCRIPT,
        footerLinks: services.operatorEmail ? [buildReportLink(request, token)] : [],
      });
    },
  });

  server.route({
    method: 'GET',
    url: SHARED_IMAGE_PATH,
    config: { ipRateLimit: 'sharedImagesPerIp' },
    schema: { params: pageAddressSchema.extend({ token: z.string() }) },
    handler: async (request, reply) => {
      const { token, songId, hash } = request.params;
      const access = await resolveShareLink(database, token, clock.getTime());
      const song = access?.sheetSongIds.has(songId) && (await findSongWithImage(database, songId, hash));
      if (!song) throw new ApiError('notFound', 'token does not show the page songId and hash');

      // A browser asks again on every load, so a revoked link loses its images, and a key change downloads none.
      const entityTag = `"${hash}"`;
      if (request.headers['if-none-match'] === entityTag)
        return reply.code(304).header('etag', entityTag).send();
      const bytes = await loadImage(database, song.ownerId, hash);
      if (!bytes) throw new ApiError('notFound', 'the image of this page has not been uploaded');
      return reply
        .header('etag', entityTag)
        .type(detectPageFormat(bytes)?.mimeType ?? PAGE_UPLOAD_MIME_TYPE)
        .send(bytes);
    },
  });
};
