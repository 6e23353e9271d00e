import { getInlineLyrics, type ParsedLine } from '@setlist/chords';
import { LINE_CHECKSUM_MODULUS } from '@setlist/protocol';

import { orderSong } from '../../../data/songs/order-song.ts';
import type { SongRow } from '../../../database/view-tables.ts';

const CHECKSUM_MULTIPLIER = 31;

/** By song snapshot, then by section order. The stage reads them several times for each message. */
const cachedChecksums = new WeakMap<SongRow, Map<string, number[]>>();

function computeChecksum(text: string): number {
  let checksum = 0;
  for (let index = 0; index < text.length; index++)
    checksum = (checksum * CHECKSUM_MULTIPLIER + text.charCodeAt(index)) % LINE_CHECKSUM_MODULUS;
  return checksum;
}

/** Omits chord names, which a rewrite changes, and tablature. */
function getWords(line: ParsedLine): string {
  if (line.kind === 'inline') return getInlineLyrics(line).text.trim();
  if (line.kind === 'chords' || line.kind === 'tablature') return line.section?.label ?? '';
  return line.text.trim();
}

/** A line with no words is identified by its kind, its chord count and the next words below it. */
function computeLineChecksums(lines: readonly ParsedLine[]): number[] {
  const checksums: number[] = [];
  let nextWords = '';
  for (const line of [...lines].reverse()) {
    const words = getWords(line);
    checksums.push(computeChecksum(words || `${line.kind} ${line.tokens.length} ${nextWords}`));
    nextWords = words || nextWords;
  }
  return checksums.reverse();
}

/** Returns one checksum for each line of `song` when it is played in `sectionOrder`. Null is the written order. */
export function getLineChecksums(song: SongRow, sectionOrder: string[] | null): number[] {
  const checksumsByOrder = cachedChecksums.get(song) ?? new Map<string, number[]>();
  const orderKey = JSON.stringify(sectionOrder);
  const checksums =
    checksumsByOrder.get(orderKey) ??
    computeLineChecksums(orderSong(song, { sectionOrder: sectionOrder ?? [] }).lines);
  cachedChecksums.set(song, checksumsByOrder.set(orderKey, checksums));
  return checksums;
}

export function getPageChecksums({ pages }: SongRow): number[] {
  return pages.map(({ id }) => computeChecksum(id));
}
