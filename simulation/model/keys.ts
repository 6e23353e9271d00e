// A key names one value. `a/b` is a value inside the entity `a`, whose own value is whether it exists.

export const PRESENT = true;
/** The value of an entity that does not exist, and of a neutral vote. */
export const ABSENT = undefined;

export const getUserKey = (userId: string) => `user:${userId}`;
export const getArtistKey = (artistId: string) => `artist:${artistId}`;
export const getSongKey = (songId: string) => `song:${songId}`;
export const getNoteKey = (userId: string, songId: string) => `${getUserKey(userId)}/${songId}`;
export const getSetlistKey = (setlistId: string) => `setlist:${setlistId}`;
export const getItemKey = (setlistId: string, itemId: string) => `${getSetlistKey(setlistId)}/item:${itemId}`;
export const getPerformerKey = (setlistId: string, performerId: string) =>
  `${getSetlistKey(setlistId)}/performer:${performerId}`;
export const getBandKey = (bandId: string) => `band:${bandId}`;
export const getMemberKey = (bandId: string, userId: string) => `${getBandKey(bandId)}/member:${userId}`;
export const getAdminKey = (bandId: string, userId: string) => `${getMemberKey(bandId, userId)}/isAdmin`;
export const getConsentKey = (bandId: string, userId: string) =>
  `${getMemberKey(bandId, userId)}/hasLinkConsent`;
export const getSuggestionKey = (bandId: string, suggestionId: string) =>
  `${getBandKey(bandId)}/suggestion:${suggestionId}`;
/** Present while the band's repertoire or one of its setlists holds the song. */
export const getShareKey = (bandId: string, songId: string) => `${getBandKey(bandId)}/share:${songId}`;
export const getEntryKey = (bandId: string, songId: string) => `${getBandKey(bandId)}/entry:${songId}`;
export const getVoteKey = (bandId: string, songId: string, userId: string) =>
  `${getEntryKey(bandId, songId)}/vote:${userId}`;

/** Returns the keys of the entities that hold `key`, outermost first. */
export function listAncestorKeys(key: string) {
  const segments = key.split('/');
  return segments.slice(1).map((_, index) => segments.slice(0, index + 1).join('/'));
}

/** Returns whether `key` names an entity, a vote, a tag or a line, as opposed to a field. */
export function isEntityKey(key: string) {
  return key.split('/').at(-1)!.includes(':');
}

/** The free-text fields, whose lines are separate values. */
const NOTE_FIELD_NAMES = ['text', 'notes', 'note'];
const LIST_FIELD_NAMES = ['tags', 'pages'];

export function splitLines(text: string | null | undefined) {
  return text ? text.split('\n') : [];
}

/**
 * Returns the values of the entity `key`. Each tag, page and line of a note is a value of its own.
 *
 * @example flattenFields('song:1', { bpm: 90, tags: ['a'] }) // Map { 'song:1/bpm' => 90, 'song:1/tags:a' => PRESENT }
 */
export function flattenFields(key: string, fields: object) {
  const entries = Object.entries(fields).flatMap(([name, value]): [string, unknown][] => {
    const isNote = NOTE_FIELD_NAMES.includes(name);
    if (!isNote && !LIST_FIELD_NAMES.includes(name)) return [[`${key}/${name}`, value]];
    const elements: (string | { id: string })[] = isNote ? splitLines(value) : value;
    return elements.map((element) => [
      `${key}/${name}:${typeof element === 'string' ? element : element.id}`,
      PRESENT,
    ]);
  });
  return new Map(entries);
}
