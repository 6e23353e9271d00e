import { selectAll, selectOne } from 'css-select';
import { DomHandler, type AnyNode, type Document, type Element } from 'domhandler';
import { DomUtils, Parser } from 'htmlparser2';

import { ImportError } from '../import-error.ts';
import { IMPORT_LIMITS } from '../import-limits.ts';

/** Twice the depth at which browsers stop nesting. The parser's time grows with the square of the depth. */
const MAX_ELEMENT_DEPTH = 1024;

class DepthLimitedHandler extends DomHandler {
  override onopentag(name: string, attributes: Record<string, string>): void {
    if (this.tagStack.length > MAX_ELEMENT_DEPTH) {
      throw new RangeError(`element depth exceeds ${MAX_ELEMENT_DEPTH}`);
    }
    super.onopentag(name, attributes);
  }
}

function parseMarkup(text: string, fileName: string, xmlMode: boolean): Document {
  if (text.length > IMPORT_LIMITS.markupBytes) {
    throw new ImportError('tooLarge', fileName, { limit: IMPORT_LIMITS.markupBytes });
  }
  const handler = new DepthLimitedHandler(null, { xmlMode });
  try {
    new Parser(handler, { xmlMode, lowerCaseTags: true, lowerCaseAttributeNames: true }).end(text);
  } catch (error) {
    throw new ImportError('damaged', fileName, { cause: error });
  }
  return handler.root;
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
