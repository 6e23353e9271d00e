import type { MutationInput, SongItem } from '@setlist/protocol';

import { useAccount } from '../../data/account/account-context.ts';
import { listPlays, type Play } from '../../data/setlists/history-queries.ts';
import { createSongItem, listSongItems, type SetlistDetail } from '../../data/setlists/setlist-items.ts';
import { readSetlist } from '../../data/setlists/setlist-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showUndoToast } from '../../ui/feedback/toast.ts';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { usePlayFormatters } from './play-labels.ts';
import { useAddItems } from './use-add-items.ts';
import { useScheduleDate } from './use-today.ts';

/** Without `afterItemId` it appends. It resolves with false when nothing was added. */
type AddSongs = (
  setlist: Pick<SetlistDetail, 'id' | 'bandId'>,
  songIds: readonly string[],
  afterItemId?: string,
) => Promise<boolean>;

function buildKeyMutations(
  setlistId: string,
  items: readonly SongItem[],
  plays: readonly Play[],
): MutationInput[] {
  return items.flatMap(({ id, songId }): MutationInput[] => {
    const play = plays.find((candidate) => candidate.songId === songId);
    if (!play) return [];
    const keyOverride = { value: play.keyOverride, base: 0, rewriteSemitones: play.rewriteSemitones };
    return [{ name: 'updateSetlistItem', setlistId, itemId: id, changes: { keyOverride } }];
  });
}

/** Returns a function that asks before it repeats a song of the setlist, and then offers the keys last played. */
export function useAddSongs(): AddSongs {
  const { database } = useAccount();
  const { ids } = useServices();
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const commitMutations = useCommitMutations();
  const addItems = useAddItems();
  const scheduleDate = useScheduleDate();
  const { formatKey } = usePlayFormatters(scheduleDate);

  async function confirmRepeats(setlistId: string, songIds: readonly string[]): Promise<boolean> {
    const setlist = await database.read((executor) => readSetlist(executor, setlistId));
    const songItems = listSongItems(setlist?.items ?? []);
    const repeatedSongs = songIds.flatMap(
      (songId) => songItems.find((item) => item.songId === songId)?.song ?? [],
    );
    const [firstSong] = repeatedSongs;
    if (!setlist || !firstSong) return true;
    const values = { count: repeatedSongs.length, title: firstSong.title, name: setlist.name };
    return confirmAction({
      title: translate('setlists.add.repeat.title', values),
      message: translate('setlists.add.repeat.message', values),
      confirmLabel: translate('setlists.add.repeat.confirm'),
    });
  }

  function showLastKeysToast(
    setlistId: string,
    items: readonly SongItem[],
    lastPlays: readonly Play[],
  ): void {
    const plays = lastPlays.filter(({ keyOverride }) => keyOverride !== 0);
    const [firstPlay] = plays;
    if (!firstPlay) return;
    const values = { count: plays.length, key: formatKey(firstPlay) ?? '' };
    showUndoToast(
      translate('history.lastKeys.message', values),
      () => commitMutations(...buildKeyMutations(setlistId, items, plays)),
      { undoLabel: translate('history.lastKeys.action', values) },
    );
  }

  const addSongs: AddSongs = async ({ id: setlistId, bandId }, songIds, afterItemId) => {
    if (!(await confirmRepeats(setlistId, songIds))) return false;
    const lastPlays = await database.read((executor) =>
      listPlays(executor, songIds, { bandId, scheduleDate }, 1),
    );
    const items = songIds.map((songId) => createSongItem(ids.createId(), songId));
    const isAdded = await addItems(setlistId, items, afterItemId);
    if (isAdded) showLastKeysToast(setlistId, items, lastPlays);
    return isAdded;
  };

  return useDatabaseAction(addSongs, false);
}
