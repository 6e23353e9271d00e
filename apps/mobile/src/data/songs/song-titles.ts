import { LIMITS } from '@setlist/protocol';

/** Returns `title` followed by `suffix`, cut so that the result is a valid title. */
export function appendTitleSuffix(title: string, suffix: string): string {
  return title.slice(0, LIMITS.songTitleLength - suffix.length) + suffix;
}
