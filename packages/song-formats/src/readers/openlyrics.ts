import { hasChildren, isTag, isText, type AnyNode, type Element } from 'domhandler';

import { formatBodyDirective, readProperties } from '../draft/properties.ts';
import { buildDraft, ensureTitle } from '../draft/song-draft.ts';
import { splitSourceLines } from '../draft/source-text.ts';
import type { SongDraft } from '../types.ts';
import { findElements, findText, findTexts } from './markup.ts';
import { formatOpenLyricsChord } from './openlyrics-chords.ts';
import { formatSectionLabel } from './section-codes.ts';

/** Returns the ChordPro text of `node`. Whitespace in the XML is layout; only `<br/>` and `<line>` end a line. */
function convertNode(node: AnyNode): string {
  if (isText(node)) return node.data.replace(/\s+/g, ' ');
  const content = hasChildren(node) ? node.children.map(convertNode).join('') : '';
  if (!isTag(node)) return content;
  switch (node.name) {
    case 'chord':
      return `[${formatOpenLyricsChord(node.attribs)}]${content}`;
    case 'comment':
      return `\n${formatBodyDirective('comment', content.trim())}\n`;
    case 'beat':
      return `${content} `;
    case 'br':
    case 'line':
    case 'lines':
      return node.attribs.repeat ? `${content.trimEnd()} (${node.attribs.repeat}x)\n` : `${content}\n`;
    default:
      return content;
  }
}

function convertVerse(verse: Element): string[] {
  const label = verse.attribs.name ? formatSectionLabel(verse.attribs.name) : '';
  const lines = splitSourceLines(`${label}\n${convertNode(verse)}`);
  return ['', ...lines.map((line) => line.trim().replace(/ +/g, ' ')).filter(Boolean)];
}

export function readOpenLyrics(song: Element, fileName: string): SongDraft {
  const verseOrder = findText('verseorder', song).trim();
  const { fields, lines } = readProperties({
    title: findText('titles > title', song),
    artist: [...new Set(findTexts('author:not([type="translation"])', song))].join(', '),
    key: findText('properties > key', song),
    tempo: findText('properties > tempo', song),
    time: findText('timesignature', song),
    tag: findTexts('themes > theme', song).join(';'),
    copyright: findText('copyright', song),
    ccli: findText('cclino', song),
    comment_italic: findTexts('comments > comment', song).join(' '),
    comment: verseOrder && `Flow: ${verseOrder.toUpperCase()}`,
  });
  const sheetLines = findElements('lyrics > verse, lyrics > instrument', song).flatMap(convertVerse);
  return ensureTitle(
    buildDraft({ fields, lines: [...sheetLines, '', ...lines] }, 'viewCapo', fileName),
    fileName,
  );
}
