import { isTag, type AnyNode, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { normalizeCharacters } from '../../draft/source-text.ts';
import type { PositionedText } from '../../pdf/types.ts';
import { createCharacterMeasurer } from './font-widths.ts';
import { applyProperties, findChild, isSwitchedOn, type Format, type Styles } from './styles.ts';

const DEFAULT_FONT_SIZE = 11;
const DEFAULT_TAB_WIDTH = 36;
/** A longer line wraps on the page, so no chord is aligned with it. */
const MAX_MEASURED_LENGTH = 400;
/** Properties, tracked deletions, and the copy of a text box that is kept for old readers. */
const SKIPPED_ELEMENTS = new Set(['w:ppr', 'w:rpr', 'w:del', 'w:movefrom', 'mc:fallback']);
const CHARACTERS_BY_ELEMENT = new Map([
  ['w:tab', '\t'],
  ['w:ptab', '\t'],
  ['w:nobreakhyphen', '-'],
]);

/** `xs` is shorter than `text` when a font is unknown or the line is too long to measure. */
export interface WordLine extends PositionedText {
  startsPage: boolean;
  styleName: string | undefined;
}

function findNextTabStop(x: number, { tabStops = [] }: Format): number {
  return tabStops.find((stop) => stop > x) ?? (Math.floor(x / DEFAULT_TAB_WIDTH) + 1) * DEFAULT_TAB_WIDTH;
}

function appendText(line: WordLine, text: string, format: Format): void {
  const { fontName, fontSize = DEFAULT_FONT_SIZE, isBold = false } = format;
  line.text += text;
  if (fontName === undefined || line.text.length > MAX_MEASURED_LENGTH) return;
  const measureCharacter = createCharacterMeasurer(fontName, isBold);
  line.fontSize = fontSize;
  for (const character of text.split('')) {
    line.xs.push(line.right);
    line.right =
      character === '\t'
        ? findNextTabStop(line.right, format)
        : line.right + measureCharacter(character) * fontSize;
  }
}

/** Positions count from the middle of the page. Word does not count the spaces at the end of a line. */
function centerLine(line: WordLine): WordLine {
  const offset = (line.xs[line.text.trimEnd().length] ?? line.right) / 2;
  return { ...line, xs: line.xs.map((x) => x - offset), right: line.right - offset };
}

/** Returns the lines of `paragraph`, with the position at which Word draws each character. */
export function readParagraph(paragraph: Element, styles: Styles): WordLine[] {
  const properties = findChild('w:ppr', paragraph);
  const paragraphFormat = applyProperties(styles.defaultFormat, properties, styles);
  const { indent = 0, firstLineIndent = 0, styleName } = paragraphFormat;
  const createLine = (left: number, startsPage: boolean): WordLine => ({
    text: '',
    xs: [],
    right: left,
    fontSize: DEFAULT_FONT_SIZE,
    startsPage,
    styleName,
  });
  const pageBreakBefore = findChild('w:pagebreakbefore', properties);
  let line = createLine(
    indent + firstLineIndent,
    pageBreakBefore !== undefined && isSwitchedOn(pageBreakBefore),
  );
  const lines = [line];
  const textBoxLines: WordLine[][] = [];

  function readNode(node: AnyNode, format: Format): void {
    if (!isTag(node) || SKIPPED_ELEMENTS.has(node.name)) return;
    const text =
      node.name === 'w:t'
        ? normalizeCharacters(DomUtils.textContent(node))
        : CHARACTERS_BY_ELEMENT.get(node.name);
    if (text !== undefined) {
      appendText(line, text, format);
    } else if (node.name === 'w:br' || node.name === 'w:cr') {
      line = createLine(indent, node.attribs['w:type'] === 'page');
      lines.push(line);
    } else if (node.name === 'w:p') {
      textBoxLines.push(readParagraph(node, styles));
    } else {
      const runFormat = applyProperties(format, findChild('w:rpr', node), styles);
      for (const child of node.children) readNode(child, runFormat);
    }
  }

  for (const child of paragraph.children) readNode(child, paragraphFormat);
  return [...textBoxLines.flat(), ...(paragraphFormat.isCentered ? lines.map(centerLine) : lines)];
}
