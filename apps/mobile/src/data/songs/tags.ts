import { buildChanges, foldText, LIMITS, tagSchema, type MutationInput } from '@setlist/protocol';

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

export interface TaggedSong {
  id: string;
  tags: string[];
}

/** Returns the tags that every one of `songs` has. */
export function getCommonTags(songs: readonly TaggedSong[]): string[] {
  return songs[0]?.tags.filter((tag) => songs.every((song) => includesTag(song.tags, tag))) ?? [];
}

export interface TagEdit {
  mutations: MutationInput[];
  /** How many songs have no room for all of the edited tags. */
  overflowCount: number;
}

/** Replaces `initialTags` by `editedTags` in each of `songs`, and keeps their other tags. */
export function buildTagEdit(
  songs: readonly TaggedSong[],
  initialTags: readonly string[],
  editedTags: readonly string[],
): TagEdit {
  const removedTags = initialTags.filter((tag) => !editedTags.includes(tag));
  const edit: TagEdit = { mutations: [], overflowCount: 0 };
  for (const song of songs) {
    const tags = addTags(removeTags(song.tags, removedTags), editedTags);
    if (!editedTags.every((tag) => includesTag(tags, tag))) edit.overflowCount += 1;
    const changes = buildChanges(song, { tags });
    if (changes.tags) edit.mutations.push({ name: 'updateSong', songId: song.id, changes });
  }
  return edit;
}
