import type { Document } from 'domhandler';
import { z } from 'zod';

import { readProperties } from '../../draft/properties.ts';
import { jsonTextSchema } from '../json-text.ts';
import { findElement } from '../markup.ts';
import type { PageContent } from './page-text.ts';

const textSchema = z.union([z.string(), z.number().transform(String)]).catch('');
const dataSchema = z.object({
  tab: z.object({ song_name: textSchema, artist_name: textSchema, tonality_name: textSchema }),
  tab_view: z.object({
    wiki_tab: z.object({ content: z.string() }),
    // The site sends an empty array for a sheet that has no metadata.
    meta: z.object({ tonality: textSchema, capo: textSchema }).catch({ tonality: '', capo: '' }),
  }),
});
const storeSchema = jsonTextSchema.pipe(
  z.object({ store: z.object({ page: z.object({ data: dataSchema }) }) }),
);

export function readUltimateGuitar(page: Document): PageContent {
  const storeText = findElement('.js-store[data-content]', page)?.attribs['data-content'];
  const data = storeSchema.safeParse(storeText).data?.store.page.data;
  if (!data) return { fields: {}, sheetText: '' };
  const { fields } = readProperties({
    title: data.tab.song_name,
    artist: data.tab.artist_name,
    key: data.tab_view.meta.tonality || data.tab.tonality_name,
    capo: data.tab_view.meta.capo,
  });
  return { fields, sheetText: data.tab_view.wiki_tab.content };
}
