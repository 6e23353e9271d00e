import { findPerson, listPeople } from '@setlist/protocol';
import { isSameShift } from '@setlist/chords';
import type { ReactElement } from 'react';

import { KeyPickerBottomSheet } from '../../../components/keys/KeyPickerBottomSheet.tsx';
import { PlayList } from '../../../components/setlists/PlayList.tsx';
import { useScheduleDate } from '../../../components/setlists/use-today.ts';
import { buildLastPlaysQuery, buildSingerKeysQuery } from '../../../data/setlists/history-queries.ts';
import type { SetlistDetail, SongItemDetail } from '../../../data/setlists/setlist-items.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useItemActions } from '../detail/use-item-actions.ts';
import { SingerChoice } from './SingerChoice.tsx';

const INITIAL_PLAY_COUNT = 3;

interface ItemKeyBottomSheetProps {
  setlist: SetlistDetail;
  /** Undefined while the bottom sheet is closed. */
  item: SongItemDetail | undefined;
  onClose: () => void;
}

/** Picks who sings an item and its key, beside the keys that the song has been played in. */
export function ItemKeyBottomSheet({ setlist, item, onClose }: ItemKeyBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { setKey, setSinger } = useItemActions(setlist);
  const scope = { bandId: setlist.bandId, scheduleDate: useScheduleDate() };
  const people = listPeople(setlist);
  const singerIds = people.map(({ id }) => id);
  const { data: singerKeys = [] } = useDatabaseQuery({
    ...buildSingerKeysQuery({
      songId: item?.songId ?? '',
      bandId: setlist.bandId,
      singerIds,
      ignoredItemId: item?.id ?? '',
    }),
    isPaused: !item,
  });
  const { data: lastPlays } = useDatabaseQuery(buildLastPlaysQuery(item ? [item.songId] : [], scope));
  const lastPlay = lastPlays?.find(({ songId }) => songId === item?.songId);

  function getCaption(semitones: number): string | undefined {
    const singerNames = singerKeys.flatMap(({ keyOverride, singer }) =>
      singer && isSameShift(keyOverride, semitones) ? [singer.name] : [],
    );
    if (singerNames.length > 0) return singerNames.join(', ');
    return lastPlay && isSameShift(lastPlay.keyOverride, semitones)
      ? translate('history.lastKey')
      : undefined;
  }

  function pickKey(keyOverride: number): void {
    onClose();
    if (item) void setKey(item, keyOverride);
  }

  return (
    <KeyPickerBottomSheet
      isOpen={item !== undefined}
      subtitle={translate(item?.song?.hasOnlyPages ? 'pages.item.keySubtitle' : 'setlists.item.keySubtitle', {
        title: item?.song?.title ?? '',
      })}
      originalKey={item?.song?.originalKey ?? null}
      semitones={item?.keyOverride ?? 0}
      getCaption={getCaption}
      header={
        item &&
        people.length > 0 && (
          <SingerChoice
            people={people}
            singerId={findPerson(setlist, item.singerId)?.id}
            onChange={(singerId) => setSinger(item, singerId)}
          />
        )
      }
      onChange={pickKey}
      onClose={onClose}
    >
      {item && <PlayList songId={item.songId} scope={scope} initialRowCount={INITIAL_PLAY_COUNT} />}
    </KeyPickerBottomSheet>
  );
}
