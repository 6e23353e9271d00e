import { buildEntryDocumentId, getDocumentKey, type DocumentKind } from '@setlist/protocol';
import { isInList, prepareSelect } from '../../database/prepared-statements.ts';
import {
  profiles,
  repertoireEntries,
  repertoireVotes,
  setlistItems,
  setlists,
  songConflicts,
  songNotes,
  songSuggestions,
} from '../../database/view-tables.ts';
import { writeBands } from './band-view-writers.ts';
import {
  createRowWriter,
  createUniqueRowWriter,
  type RowWriter,
  type View,
  type WriteScope,
} from './row-writers.ts';
import { writeArtists, writeSongs } from './song-view-writers.ts';

type ViewWriter<Kind extends DocumentKind> = RowWriter<View<Kind>>;
type EntryRow = typeof repertoireEntries.$inferSelect;

const writeSuggestionRows = createUniqueRowWriter(songSuggestions, songSuggestions.id);
const writeConflictRows = createUniqueRowWriter(songConflicts, songConflicts.id);
const writeEntryRows = createUniqueRowWriter(repertoireEntries, repertoireEntries.id);
const writeVoteRows = createUniqueRowWriter(repertoireVotes, repertoireVotes.entryId);
const writeSetlistRows = createUniqueRowWriter(setlists, setlists.id);
const writeItemRows = createRowWriter(setlistItems, setlistItems.setlistId);
const selectEntries = prepareSelect((executor) =>
  executor.select().from(repertoireEntries).where(isInList(repertoireEntries.id)),
);

function isNotDeleted(view: { deletedAt: number | null }): boolean {
  return view.deletedAt === null;
}

async function haveEntriesChanged({ executor, keys }: WriteScope, rows: EntryRow[]): Promise<boolean> {
  const storedRows = await selectEntries(executor, keys);
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  return (
    rows.length !== storedRows.length ||
    rows.some(({ id, addedBy, addedAt }) => {
      const storedRow = storedRowsById.get(id);
      return storedRow?.addedBy !== addedBy || storedRow.addedAt !== addedAt;
    })
  );
}

const writeRepertoireEntries: ViewWriter<'repertoireEntry'> = async (scope, views) => {
  const rows = views.map((entry) => ({
    ...entry,
    id: getDocumentKey(buildEntryDocumentId(entry.bandId, entry.songId)),
  }));
  const voteRows = rows.map(({ id, score, ownVote }) => ({ entryId: id, score, ownVote }));
  await writeVoteRows(scope, voteRows);
  if (await haveEntriesChanged(scope, rows)) await writeEntryRows(scope, rows);
};

const writeSetlists: ViewWriter<'setlist'> = async (scope, views) => {
  const setlistRows = views.filter(isNotDeleted);
  const itemRows = setlistRows.flatMap((setlist) =>
    setlist.items.map((item, position) => ({
      setlistId: setlist.id,
      position,
      songId: item.kind === 'song' ? item.songId : null,
      item,
      singerId: item.kind === 'song' ? item.singerId : null,
      bandId: setlist.bandId,
      date: setlist.date,
      performanceDate: setlist.kind === 'rehearsal' ? null : setlist.date,
    })),
  );
  await writeSetlistRows(scope, setlistRows);
  await writeItemRows(scope, itemRows);
};

const VIEW_WRITERS: { [Kind in DocumentKind]: ViewWriter<Kind> } = {
  profile: createUniqueRowWriter(profiles, profiles.id),
  artist: writeArtists,
  song: writeSongs,
  songNote: createUniqueRowWriter(songNotes, songNotes.songId),
  songConflict: (scope, views) => writeConflictRows(scope, views.filter(isNotDeleted)),
  band: writeBands,
  repertoireEntry: writeRepertoireEntries,
  setlist: writeSetlists,
  songSuggestion: (scope, views) => writeSuggestionRows(scope, views.filter(isNotDeleted)),
};

/** Replaces the rows of the documents in `scope` by those of `views`. */
export function writeViews<Kind extends DocumentKind>(
  kind: Kind,
  scope: WriteScope,
  views: View<Kind>[],
): Promise<void> {
  return VIEW_WRITERS[kind](scope, views);
}
