import type { Translate } from '../../i18n/use-translate.ts';
import { joinLabels } from '../../ui/join-labels.ts';

/** A browser reads a backslash as a slash, and what precedes the last `@` as credentials. */
const HOST_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?(?<host>[^/\\?#]*)/i;

/** Returns "92 BPM · 4/4", one of the two parts, or an empty string. */
export function describeTempo(
  { bpm, timeSignature }: { bpm: number | string | null; timeSignature: string | null },
  translate: Translate,
): string {
  return joinLabels(bpm ? translate('sheet.bpm', { bpm }) : null, timeSignature);
}

/** Returns the site that the http or https `url` opens, without `www.`. */
export function getHostName(url: string): string {
  return HOST_PATTERN.exec(url)?.groups?.host || url;
}
