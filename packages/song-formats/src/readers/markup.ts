import { selectAll, selectOne } from 'css-select';
import {
  DomHandler,
  hasChildren,
  isTag,
  type AnyNode,
  type ChildNode,
  type Document,
  type Element,
} from 'domhandler';
import { DomUtils, Parser } from 'htmlparser2';

import { ImportError } from '../import-error.ts';
import { IMPORT_LIMITS } from '../import-limits.ts';

/** Twice the depth at which browsers stop nesting. The parser's time grows with the square of the depth. */
const MAX_ELEMENT_DEPTH = 1024;

const PARSER_OPTIONS = { lowerCaseTags: true, lowerCaseAttributeNames: true };

/** Counts `node`, its attributes and its descendants. */
function countNodes(node: AnyNode): number {
  const ownCount = isTag(node) ? 1 + Object.keys(node.attribs).length : 1;
  return hasChildren(node)
    ? node.children.reduce((count, child) => count + countNodes(child), ownCount)
    : ownCount;
}

/** Refuses a tree that would take too much time or memory. */
class LimitedHandler extends DomHandler {
  nodeCount = 0;
  private readonly fileName: string;

  constructor(fileName: string, xmlMode: boolean, onElement?: (element: Element) => void) {
    super(null, { xmlMode }, onElement);
    this.fileName = fileName;
  }

  protected override addNode(node: ChildNode): void {
    if (this.tagStack.length > MAX_ELEMENT_DEPTH) throw new ImportError('damaged', this.fileName);
    this.nodeCount += countNodes(node);
    if (this.nodeCount > IMPORT_LIMITS.markupNodes) throw new ImportError('tooComplex', this.fileName);
    super.addNode(node);
  }
}

function parseMarkup(text: string, fileName: string, xmlMode: boolean): Document {
  if (text.length > IMPORT_LIMITS.markupBytes) {
    throw new ImportError('tooLarge', fileName, { limit: IMPORT_LIMITS.markupBytes });
  }
  const handler = new LimitedHandler(fileName, xmlMode);
  new Parser(handler, { ...PARSER_OPTIONS, xmlMode }).end(text);
  return handler.root;
}

/**
 * Returns a parser for XML that arrives in pieces. It passes each outermost element that has one of `names` to
 * `onElement` and then discards it, so the document is never in memory as a whole.
 */
export function createElementParser(
  names: readonly string[],
  fileName: string,
  onElement: (element: Element) => void,
): { write: (xml: string) => void; end: () => void } {
  const hasName = (node: AnyNode): boolean => isTag(node) && names.includes(node.name);
  const isNested = ({ parent }: AnyNode): boolean => parent !== null && (hasName(parent) || isNested(parent));
  let isRootClosed = false;
  const handler = new LimitedHandler(fileName, true, (element) => {
    if (element.parent === handler.root) isRootClosed = true;
    if (!hasName(element) || isNested(element)) return;
    onElement(element);
    handler.nodeCount -= countNodes(element);
    DomUtils.removeElement(element);
  });
  const parser = new Parser(handler, { ...PARSER_OPTIONS, xmlMode: true });
  return {
    write: (xml) => parser.write(xml),
    end: () => {
      if (!isRootClosed) throw new ImportError('damaged', fileName);
    },
  };
}

export function parseHtml(html: string, fileName: string): Document {
  return parseMarkup(html, fileName, false);
}

/** Returns the root element of `xml`, with names in lower case. */
export function parseXml(xml: string, fileName: string): Element {
  const root = findElement('*', parseMarkup(xml, fileName, true));
  // The parser accepts a truncated document, whose song would lack its end.
  if (!root || !xml.toLowerCase().includes(`</${root.name}>`)) throw new ImportError('damaged', fileName);
  return root;
}

export function findElement(selector: string, scope: AnyNode): Element | undefined {
  return selectOne<AnyNode, Element>(selector, scope) ?? undefined;
}

export function findElements(selector: string, scope: AnyNode): Element[] {
  return selectAll<AnyNode, Element>(selector, scope);
}

/** Returns the text of each match of `selector`. */
export function findTexts(selector: string, scope: AnyNode): string[] {
  return findElements(selector, scope).map((element) => DomUtils.textContent(element));
}

/** Returns the text of the first match of `selector`, or an empty string. */
export function findText(selector: string, scope: AnyNode): string {
  const element = findElement(selector, scope);
  return element ? DomUtils.textContent(element) : '';
}
