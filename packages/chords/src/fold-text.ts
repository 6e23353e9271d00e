const ASCII_PATTERN = /^[ -~]*$/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Returns `text` in lower case and without accents, for lookups in word tables. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return ASCII_PATTERN.test(text)
    ? lowerCaseText
    : lowerCaseText.normalize('NFD').replace(ACCENT_PATTERN, '');
}
