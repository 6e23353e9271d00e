import { foldText, LIMITS, tagSchema } from '@setlist/protocol';

export function includesTag(tags: readonly string[], tag: string): boolean {
  return tags.map(foldText).includes(foldText(tag));
}

/**
 * Returns `tags` followed by each of `newTags` that is valid and not yet present, ignoring case and accents,
 * up to `LIMITS.tagsPerSong`.
 *
 * @example addTags(['Forró'], ['forro', ' Rock ', '']) // ['Forró', 'Rock']
 */
export function addTags(tags: readonly string[], newTags: readonly string[]): string[] {
  const result = [...tags];
  for (const newTag of newTags) {
    const tag = tagSchema.safeParse(newTag).data;
    if (tag && result.length < LIMITS.tagsPerSong && !includesTag(result, tag)) result.push(tag);
  }
  return result;
}

export function removeTags(tags: readonly string[], removedTags: readonly string[]): string[] {
  return tags.filter((tag) => !includesTag(removedTags, tag));
}
