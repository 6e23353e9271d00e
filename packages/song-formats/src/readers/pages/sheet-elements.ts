import { parseSheet } from '@setlist/chords';
import { LIMITS } from '@setlist/protocol';
import { isTag, isText, type Document, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { collapseWhitespace } from '../../draft/properties.ts';
import { splitSourceLines } from '../../draft/source-text.ts';
import { findElements } from '../markup.ts';
import { isMusicLine } from '../text/text-header.ts';
import { getPreformattedText } from './page-text.ts';

const MAX_LABEL_LENGTH = 40;

interface Block {
  element: Element;
  text: string;
  /** The section label that the page shows between the previous `<pre>` and this one. */
  label: string | undefined;
  musicLineCount: number;
  lyricLineCount: number;
  sectionCount: number;
}

function readBlock(element: Element, textAbove: string): Block {
  const text = getPreformattedText(element);
  const lines = parseSheet(splitSourceLines(text.slice(0, LIMITS.songBodyLength)).join('\n'));
  const label = textAbove.length <= MAX_LABEL_LENGTH ? collapseWhitespace(textAbove) : '';
  return {
    element,
    text,
    label: parseSheet(label)[0]?.kind === 'section' ? label : undefined,
    musicLineCount: lines.filter(isMusicLine).length,
    lyricLineCount: lines.filter((line) => line.kind === 'lyrics' || line.kind === 'inline').length,
    sectionCount: lines.filter((line) => line.section).length,
  };
}

function listBlocks(page: Document): Block[] {
  const elements = new Set(findElements('pre:not(pre pre)', page));
  const blocks: Block[] = [];
  let textAbove = '';
  for (const node of DomUtils.filter((candidate) => isText(candidate) || isTag(candidate), page)) {
    if (isText(node) && node.data.trim() !== '') textAbove = node.data.trim();
    if (!isTag(node) || !elements.has(node)) continue;
    blocks.push(readBlock(node, blocks.at(-1)?.text.trimEnd().endsWith(textAbove) ? '' : textAbove));
  }
  return blocks;
}

/** Returns whether both are children of one element, or each has a wrapper of its own that is. */
function areSiblings({ parent: firstParent }: Element, { parent: secondParent }: Element): boolean {
  if (firstParent === secondParent) return true;
  if (!firstParent || !secondParent || !isTag(firstParent) || !isTag(secondParent)) return false;
  return firstParent.parent === secondParent.parent && firstParent.name === secondParent.name;
}

/** A legend of chords or a remark beside the sheet has neither a label nor a stanza. */
function isSongSection({ label, sectionCount, musicLineCount, lyricLineCount }: Block): boolean {
  return label !== undefined || sectionCount > 0 || lyricLineCount >= (musicLineCount > 0 ? 1 : 2);
}

/** Finds the `<pre>` that has the most chord lines, and joins it with the siblings that hold the song's other sections. */
export function findSheet(page: Document): { firstElement: Element; text: string } | undefined {
  const blocks = listBlocks(page);
  const [mainBlock] = blocks
    .filter((block) => block.musicLineCount > 0)
    .sort((first, second) => second.musicLineCount - first.musicLineCount);
  if (!mainBlock) return undefined;
  // Beside a block of several sections, another with as many is a second version of the song.
  const isOtherVersion = (block: Block): boolean => mainBlock.sectionCount > 1 && block.sectionCount > 1;
  const sheetBlocks = blocks.filter(
    (block) =>
      block === mainBlock ||
      (areSiblings(block.element, mainBlock.element) && isSongSection(block) && !isOtherVersion(block)),
  );
  const texts = sheetBlocks.map(({ label, text }) => {
    const stanza = text.replace(/^[\r\n]+/, '').trimEnd();
    return label ? `${label}\n${stanza}` : stanza;
  });
  return { firstElement: (sheetBlocks[0] ?? mainBlock).element, text: texts.join('\n\n') };
}
