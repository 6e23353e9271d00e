/** The page margin in points. On iOS, pass it to expo-print's `margins` too. */
export const PRINT_MARGIN = 40;
/** WebKit prints a CSS pixel as 0.8 points where Chromium prints 0.75, so less fits on a page on iOS. */
const WEBKIT_SCALE = 0.8 / 0.75;
/** The printable area, in CSS points, that A4 (595 by 842) and Letter (612 by 792) have in common. */
export const PRINT_WIDTH = Math.floor((595 - 2 * PRINT_MARGIN) / WEBKIT_SCALE);
export const PRINT_HEIGHT = Math.floor((792 - 2 * PRINT_MARGIN) / WEBKIT_SCALE);

const BASE_STYLES = `
@page { margin: ${PRINT_MARGIN}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  --text: #1d1a16; --muted: #6a6257; --accent: #a3380a; --rule: #d5cec2;
  color: var(--text);
  font: 11.5pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
}
`;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns an element that holds the escaped `text`, or an empty string if there is no text. */
export function renderText(tagName: string, className: string, text: string | null | undefined): string {
  return text ? `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>` : '';
}

/** Returns a self-contained document, which runs no script and loads nothing. */
export function renderDocument(title: string, styles: string, bodyHtml: string): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<title>${escapeHtml(title)}</title>
<style>${BASE_STYLES}${styles}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
