import type { Sheet, SongFields } from '@setlist/protocol';

import type { Write } from './intent.ts';
import { getSongKey, getUserKey, splitLines } from './keys.ts';
import { formatKeyAndCapo } from './sheets.ts';
import { buildCreationWrites, buildFieldWrites } from './writes.ts';

/** An edit of the body has taken effect if the song has the lines that it added. Other lines may be merged in. */
function buildBodyWrite(songKey: string, before: string, after: string): Write {
  const key = `${songKey}/body`;
  const addedLines = splitLines(after).filter((line) => !splitLines(before).includes(line));
  return {
    key,
    value: addedLines,
    isSatisfied: (values) => addedLines.every((line) => splitLines(values.get(key) as string).includes(line)),
  };
}

/** A key that loses is reported as a conflict. */
function buildKeyWrite(songKey: string, sheet: Sheet): Write {
  const key = `${songKey}/keyAndCapo`;
  const value = formatKeyAndCapo(sheet);
  return {
    key,
    value,
    isSatisfied: (values) =>
      [values.get(key), ...(values.get(`${songKey}/offeredKeys`) as string[])].includes(value),
  };
}

/**
 * The body, key and capo count as one field, so a later edit of either may carry the other along. It may not bring
 * back one of `replacedBodies`, nor erase a key.
 */
function buildSheetWrites(songKey: string, base: Sheet, sheet: Sheet, replacedBodies: Set<string>): Write[] {
  const hasNewBody = sheet.body !== base.body;
  const hasNewKey = formatKeyAndCapo(sheet) !== formatKeyAndCapo(base);
  if (!hasNewBody && !hasNewKey) return [];

  const key = `${songKey}/body`;
  const carriedBody: Write = {
    key,
    value: 'any body that was not replaced',
    isOptional: true,
    isSatisfied: (values) => !replacedBodies.has(values.get(key) as string),
  };
  const keyWrite = { ...buildKeyWrite(songKey, sheet), isOptional: !hasNewKey };
  return [
    hasNewBody ? buildBodyWrite(songKey, base.body, sheet.body) : carriedBody,
    ...(hasNewKey || sheet.originalKey !== null ? [keyWrite] : []),
  ];
}

export function buildSongWrites(
  base: SongFields & { id: string },
  edited: Partial<SongFields>,
  replacedBodies: Set<string>,
) {
  const key = getSongKey(base.id);
  const { body, originalKey, writtenCapoFret, ...details } = edited;
  return [
    ...buildFieldWrites(key, base, details),
    ...buildSheetWrites(key, base, { ...base, ...edited }, replacedBodies),
  ];
}

/**
 * Returns the writes of keeping the other sheet of a conflict. An edit that another device has made on its lines may
 * arrive afterwards, and is then merged into it: `derivedBodies` are the results of such edits.
 */
export function buildKeptSheetWrites(
  base: SongFields & { id: string },
  sheet: Sheet,
  { replacedBodies, derivedBodies }: { replacedBodies: Set<string>; derivedBodies: Set<string> },
): Write[] {
  const key = `${getSongKey(base.id)}/body`;
  const derivedWrites = [...derivedBodies]
    .filter((body) => body !== base.body)
    .map((body) => ({ key, value: body, isOptional: true }));
  return [...buildSongWrites(base, sheet, replacedBodies), ...derivedWrites];
}

export function buildSongCreationWrites(songId: string, ownerId: string, fields: SongFields) {
  const key = getSongKey(songId);
  const { body, originalKey, writtenCapoFret, ...details } = fields;
  return [
    ...buildCreationWrites(key, details, [getUserKey(ownerId)]),
    buildBodyWrite(key, '', body),
    buildKeyWrite(key, fields),
  ];
}
