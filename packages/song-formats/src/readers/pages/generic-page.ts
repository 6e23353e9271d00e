import { isTag, isText, type Document, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';
import { z } from 'zod';

import type { DeclaredFields } from '../../draft/declared-fields.ts';
import { collapseWhitespace, readProperties } from '../../draft/properties.ts';
import { jsonTextSchema } from '../json-text.ts';
import { findText, findTexts } from '../markup.ts';
import { parseHeaderLine } from '../text/header-line.ts';
import { parseChordsByArtist } from '../text/title-line.ts';
import type { PageContent } from './page-text.ts';
import { findSheet } from './sheet-elements.ts';

const entitySchema = z.object({
  '@type': z.union([z.string(), z.array(z.string())]).catch(''),
  name: z.string().catch(''),
  byArtist: z.object({ name: z.string() }).optional().catch(undefined),
});
const linkedDataSchema = jsonTextSchema.pipe(z.union([z.array(entitySchema), entitySchema])).catch([]);

const MAX_PAGE_TITLE_LENGTH = 500;
const CIFRA_CLUB_TITLE_PATTERN = /^(.+) - (.+) - Cifra Club$/;
const SITE_NAME_SUFFIX_PATTERN = / [|@] .*$/;
const KEY_OR_CAPO_LABEL_PATTERN = /^(?:key|tom|capo|capotraste)\b/i;

function readLinkedData(page: Document): DeclaredFields {
  const scripts = findTexts('script[type="application/ld+json"]', page);
  const entities = scripts.flatMap((script) => linkedDataSchema.parse(script));
  return readProperties({
    title: entities.find((entity) => entity['@type'].includes('MusicComposition'))?.name ?? '',
    artist: entities.find((entity) => entity.byArtist)?.byArtist?.name ?? '',
  }).fields;
}

function readPageTitle(page: Document): DeclaredFields {
  const pageTitle = collapseWhitespace(findText('title:not(svg *)', page) || findText('h1', page));
  if (pageTitle.length > MAX_PAGE_TITLE_LENGTH) return {};
  const [, title = pageTitle.replace(SITE_NAME_SUFFIX_PATTERN, ''), artist = ''] =
    CIFRA_CLUB_TITLE_PATTERN.exec(pageTitle) ?? [];
  return parseChordsByArtist(title) ?? readProperties({ title, artist }).fields;
}

/** Reads the key and the capo that a page shows above `sheet`. A label and its value may be two text nodes. */
function readFieldsAbove(sheet: Element, page: Document): DeclaredFields {
  const nodes = DomUtils.filter((node) => isText(node) || node === sheet, page);
  const texts = nodes
    .slice(0, nodes.findIndex(isTag))
    .map((node) => DomUtils.textContent(node).trim())
    .filter((text) => text !== '' && text !== ':');
  let fields: DeclaredFields = {};
  for (const [index, text] of texts.entries()) {
    if (!KEY_OR_CAPO_LABEL_PATTERN.test(text)) continue;
    const headerLine = parseHeaderLine(text) ?? parseHeaderLine(`${text} ${texts[index + 1] ?? ''}`);
    if (headerLine?.hasRemark === false) fields = { ...fields, ...headerLine.fields };
  }
  return fields;
}

export function readGenericPage(page: Document): PageContent {
  const sheet = findSheet(page);
  return { fields: sheet ? readFieldsAbove(sheet.firstElement, page) : {}, sheetText: sheet?.text ?? '' };
}

/** Reads the title and the artist from the metadata that a page of any site can have. */
export function readPageNames(page: Document): DeclaredFields {
  return { ...readPageTitle(page), ...readLinkedData(page) };
}
