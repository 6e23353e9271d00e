import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../http/errors.ts';

export const FONT_PATH = '/fonts/:fileName';
const STYLESHEET_NAME = 'fonts.css';
/** Not inline, because Chromium names the page as the referrer of an inline style's fonts, whatever the policy. */
export const FONT_STYLESHEET_PATH = FONT_PATH.replace(':fileName', STYLESHEET_NAME);
const CACHE_SECONDS = 30 * 24 * 60 * 60;

/** The Latin subsets of the app's typefaces. Other scripts fall back to the system's font. */
const FONTS = [
  { family: 'Inter', packageName: 'inter', weight: 400 },
  { family: 'Inter', packageName: 'inter', weight: 600 },
  { family: 'Inter', packageName: 'inter', weight: 700 },
  { family: 'Bricolage Grotesque', packageName: 'bricolage-grotesque', weight: 700 },
  { family: 'JetBrains Mono', packageName: 'jetbrains-mono', weight: 400 },
].map((font) => ({ ...font, fileName: `${font.packageName}-latin-${font.weight}-normal.woff2` }));

const FONT_STYLES = FONTS.map(({ family, weight, fileName }) => {
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url(${fileName}); }`;
}).join('\n');

/** Serves the fonts from memory. They are the same for everyone, so any cache may keep them. */
export const fontRoutes: FastifyPluginAsyncZod = async (server) => {
  const { resolve } = createRequire(import.meta.url);
  const filesByName = new Map([[STYLESHEET_NAME, { type: 'text/css', bytes: Buffer.from(FONT_STYLES) }]]);
  for (const { packageName, fileName } of FONTS) {
    const bytes = await readFile(resolve(`@fontsource/${packageName}/files/${fileName}`));
    filesByName.set(fileName, { type: 'font/woff2', bytes });
  }

  server.route({
    method: 'GET',
    url: FONT_PATH,
    schema: { params: z.object({ fileName: z.string() }) },
    handler: async (request, reply) => {
      const file = filesByName.get(request.params.fileName);
      if (!file) throw new ApiError('notFound', 'fileName is not a font');
      return reply
        .type(file.type)
        .header('cache-control', `public, max-age=${CACHE_SECONDS}`)
        .send(file.bytes);
    },
  });
};
