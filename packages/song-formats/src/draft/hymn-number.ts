const HYMNAL = '(?:hino|hymn|c[aâ]ntico|canto|harpa(?: crist[aã])?|HC|HCC|CC|HNC|HASD|NC)';
const NUMBER_SIGN = '(?:#|n[º°o.]\\.?)';
/** `120`, `120 B`, `Nº 120`, `Hino 120-A`. */
const HYMN_NUMBER_PATTERN = new RegExp(
  `^(?:${HYMNAL} ?)?(?:${NUMBER_SIGN} ?)?\\d{1,4}(?:[ .-]?[a-z])?\\.?$`,
  'i',
);
/** A number without a label, a letter or a leading zero can be a title. */
const BARE_NUMBER_PATTERN = /^[1-9]\d*$/;

export function isHymnNumber(text: string): boolean {
  return HYMN_NUMBER_PATTERN.test(text.trim());
}

/** Returns whether `text` is a hymn number with a label, a letter or a leading zero. */
export function isMarkedHymnNumber(text: string): boolean {
  return isHymnNumber(text) && !BARE_NUMBER_PATTERN.test(text);
}
