import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../http/errors.ts';

export const FONT_PATH = '/fonts/:fileName';
const CACHE_SECONDS = 30 * 24 * 60 * 60;

/** The Latin subsets of the app's typefaces. Other scripts fall back to the system's font. */
const FONTS = [
  { family: 'Inter', packageName: 'inter', weight: 400 },
  { family: 'Inter', packageName: 'inter', weight: 600 },
  { family: 'Inter', packageName: 'inter', weight: 700 },
  { family: 'Bricolage Grotesque', packageName: 'bricolage-grotesque', weight: 700 },
  { family: 'JetBrains Mono', packageName: 'jetbrains-mono', weight: 400 },
].map((font) => ({ ...font, fileName: `${font.packageName}-latin-${font.weight}-normal.woff2` }));

export const FONT_STYLES = FONTS.map(({ family, weight, fileName }) => {
  const url = FONT_PATH.replace(':fileName', fileName);
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url(${url}); }`;
}).join('\n');

/** Serves the fonts from memory. They are the same for everyone, so any cache may keep them. */
export const fontRoutes: FastifyPluginAsyncZod = async (server) => {
  const { resolve } = createRequire(import.meta.url);
  const bytesByFileName = new Map<string, Buffer>();
  for (const { packageName, fileName } of FONTS) {
    bytesByFileName.set(fileName, await readFile(resolve(`@fontsource/${packageName}/files/${fileName}`)));
  }

  server.route({
    method: 'GET',
    url: FONT_PATH,
    schema: { params: z.object({ fileName: z.string() }) },
    handler: async (request, reply) => {
      const bytes = bytesByFileName.get(request.params.fileName);
      if (!bytes) throw new ApiError('notFound', 'fileName is not a font');
      return reply.type('font/woff2').header('cache-control', `public, max-age=${CACHE_SECONDS}`).send(bytes);
    },
  });
};
