import { hasChildren, isTag, isText, type AnyNode, type Element } from 'domhandler';

import type { DeclaredFields } from '../../draft/declared-fields.ts';

/** What one rule found on a page. `sheetText` is empty when it found no sheet. */
export interface PageContent {
  fields: DeclaredFields;
  sheetText: string;
}

const BLOCK_ELEMENTS = new Set(['div', 'p', 'li', 'tr', 'section']);
const NON_TEXT_ELEMENTS = new Set(['script', 'style', 'template', 'noscript', 'svg', 'button', 'iframe']);

/** Returns the text of `element` with the line breaks that a browser shows. */
export function getPreformattedText(element: Element): string {
  const pieces: string[] = [];

  function endLine(): void {
    if (pieces.at(-1)?.endsWith('\n') === false) pieces.push('\n');
  }

  function appendNode(node: AnyNode): void {
    if (isText(node)) pieces.push(node.data);
    if (!hasChildren(node)) return;
    const name = isTag(node) ? node.name : '';
    if (NON_TEXT_ELEMENTS.has(name)) return;
    if (name === 'br') pieces.push('\n');
    if (BLOCK_ELEMENTS.has(name)) endLine();
    node.children.forEach(appendNode);
    if (BLOCK_ELEMENTS.has(name)) endLine();
  }

  appendNode(element);
  return pieces.join('');
}
