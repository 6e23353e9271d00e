import { is } from 'css-select';
import type { AnyNode, Document, Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { readProperties } from '../../draft/properties.ts';
import { findElements } from '../markup.ts';
import { getPreformattedText, type PageContent } from './page-text.ts';

/** Attribute selectors match the current layout, whose title and artist are JSON-LD; the others, the print layout. */
const SELECTORS = {
  title: 'h1.t1',
  artist: 'h2.t2, h2.t3',
  key: '[data-anchor="--chord-tone"], #cifra_tom',
  capo: '[data-anchor="--chord-capo"], #cifra_capo',
  sheet: 'pre[data-chord-content], .cifra_cnt pre',
};
const KEY_LABEL_PATTERN = /^(?:tom|tono|key)\s*:?/i;
const CAPO_LABEL_PATTERN = /^(?:capotraste|capo|cejilla)\s*:?/i;

function filterElements(elements: readonly Element[], selector: string): Element[] {
  return elements.filter((element) => is<AnyNode, Element>(element, selector));
}

function getFirstText(elements: readonly Element[], selector: string): string {
  return DomUtils.textContent(filterElements(elements, selector).slice(0, 1)).trim();
}

function readSong(elements: readonly Element[]): PageContent {
  const { fields } = readProperties({
    title: getFirstText(elements, SELECTORS.title),
    artist: getFirstText(elements, SELECTORS.artist),
    key: getFirstText(elements, SELECTORS.key).replace(KEY_LABEL_PATTERN, ''),
    capo: getFirstText(elements, SELECTORS.capo).replace(CAPO_LABEL_PATTERN, ''),
  });
  const sheetText = filterElements(elements, SELECTORS.sheet)
    .map((element) => getPreformattedText(element).replace(/\r?\n$/, ''))
    .join('\n');
  return { fields, sheetText };
}

/** Returns at least one result, and one per song of a printed list, where each new title starts a song. */
export function readCifraClub(page: Document): PageContent[] {
  const elementsBySong: Element[][] = [[]];
  let currentTitle = '';
  for (const element of findElements(Object.values(SELECTORS).join(), page)) {
    const title = getFirstText([element], SELECTORS.title) || currentTitle;
    if (currentTitle !== '' && title !== currentTitle) elementsBySong.push([]);
    elementsBySong.at(-1)?.push(element);
    currentTitle = title;
  }
  return elementsBySong.map(readSong);
}
