import { INVITE_PATH_PREFIX } from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { ApiError } from '../../http/errors.ts';
import type { WebServices } from '../../services.ts';

export const APPLE_ASSOCIATION_PATH = '/.well-known/apple-app-site-association';
export const ASSET_LINKS_PATH = '/.well-known/assetlinks.json';

/** The files with which iOS and Android verify that the app may open this server's invites. */
export const appAssociationRoutes: FastifyPluginAsyncZod<{ services: WebServices }> = async (
  server,
  { services },
) => {
  const { identifier, appleTeamId, androidFingerprints } = services.publishedApp;

  server.get(APPLE_ASSOCIATION_PATH, async () => {
    if (!identifier || !appleTeamId) throw new ApiError('notFound', 'APPLE_TEAM_ID is not set');
    const components = [{ '/': `${INVITE_PATH_PREFIX}*` }];
    return { applinks: { details: [{ appIDs: [`${appleTeamId}.${identifier}`], components }] } };
  });

  // On Android, the app's intent filter limits the paths.
  server.get(ASSET_LINKS_PATH, async () => {
    if (!identifier || !androidFingerprints)
      throw new ApiError('notFound', 'ANDROID_FINGERPRINTS is not set');
    const target = {
      namespace: 'android_app',
      package_name: identifier,
      sha256_cert_fingerprints: androidFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
};
