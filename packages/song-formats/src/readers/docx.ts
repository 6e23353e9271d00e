import { isTag, type AnyNode } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { splitSourceLines } from '../draft/source-text.ts';
import { parseXml } from './markup.ts';
import { extractHeaderLines } from './text-header.ts';
import { extractTitleLines } from './text-title.ts';

/** The entry that holds a Word document's text. Word for the web names it `document2.xml`. */
export const DOCX_ENTRY_PATTERN = /^word\/document\d?\.xml$/;

const PAGE_BREAK = '\f';

function convertNode(node: AnyNode): string {
  if (!isTag(node)) return '';
  switch (node.name) {
    case 'w:t':
      return DomUtils.textContent(node);
    case 'w:tab':
      return '\t';
    case 'w:nobreakhyphen':
      return '-';
    case 'w:br':
    case 'w:cr':
      return node.attribs['w:type'] === 'page' ? PAGE_BREAK : '\n';
    case 'w:pagebreakbefore':
      return ['0', 'false', 'off'].includes(node.attribs['w:val'] ?? '') ? '' : PAGE_BREAK;
    case 'w:p':
      return `${node.children.map(convertNode).join('')}\n`;
    // Tab stop definitions, tracked deletions, and the copy of a text box that is kept for old readers.
    case 'w:tabs':
    case 'w:del':
    case 'w:movefrom':
    case 'mc:fallback':
      return '';
    default:
      return node.children.map(convertNode).join('');
  }
}

function startsWithTitle(pageText: string): boolean {
  const page = { fields: {}, lines: splitSourceLines(pageText.trimStart()) };
  return extractHeaderLines(extractTitleLines(page, '')).fields.title !== undefined;
}

/** Returns the text of each song of a Word document. A page break that is followed by a title starts a song. */
export function splitDocxSongs(documentXml: string, fileName: string): string[] {
  const pageTexts = convertNode(parseXml(documentXml, fileName)).split(PAGE_BREAK);
  const [firstPageText = '', ...laterPageTexts] = pageTexts.filter((pageText) => pageText.trim() !== '');
  const pageTextsBySong = [[firstPageText]];
  for (const pageText of laterPageTexts) {
    if (startsWithTitle(pageText)) pageTextsBySong.push([pageText]);
    else pageTextsBySong.at(-1)?.push(pageText.replace(/^\n/, ''));
  }
  return pageTextsBySong.map((songPages) =>
    songPages.map((pageText) => pageText.replace(/\n$/, '')).join('\n'),
  );
}
