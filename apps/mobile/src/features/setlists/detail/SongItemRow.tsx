import { formatSemitones, formatShiftedKey } from '@setlist/chords';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getItemTitle } from '../../../components/setlists/setlist-labels.ts';
import { useProfile } from '../../../data/account/use-profile.ts';
import type { SongItemDetail } from '../../../data/setlists/setlist-items.ts';
import { formatSongDuration } from '../../../i18n/duration.ts';
import { useTranslate, type Translate } from '../../../i18n/use-translate.ts';
import { IconBadge, KeyBadge } from '../../../ui/Badge.tsx';
import { joinLabels, LABEL_SEPARATOR } from '../../../ui/join-labels.ts';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { DragHandle } from './DragHandle.tsx';
import { RowFrame } from './RowFrame.tsx';
import { useRowInteractions, type RowCallbacks } from './use-row-interactions.ts';

function KeyButton({ item, onPress }: { item: SongItemDetail; onPress: () => void }): ReactElement {
  const translate = useTranslate();
  const { preferFlats } = useProfile();
  const { song, keyOverride } = item;
  if (!song) return <IconBadge icon={item.isRemoved ? FileX : CloudDownload} tone="neutral" />;

  const keyName = formatShiftedKey(song.originalKey, keyOverride, preferFlats);
  const key = keyName ?? translate('setlists.item.noKey');
  return (
    <Touchable aria-label={translate('setlists.item.keyLabel', { title: song.title, key })} onPress={onPress}>
      <KeyBadge keyName={keyName} />
    </Touchable>
  );
}

function describeKeyChange(
  { originalKey: key, hasOnlyPages }: NonNullable<SongItemDetail['song']>,
  semitones: number,
  translate: Translate,
): string | null {
  if (hasOnlyPages)
    return key ? translate('pages.item.otherKey', { key }) : translate('pages.item.otherKey.unknown');
  return key && translate('setlists.item.fromKey', { key, shift: formatSemitones(semitones) });
}

interface SongItemRowProps extends RowCallbacks {
  item: SongItemDetail;
  /** From 1, counting songs only. */
  songNumber: number;
  onKeyPress: (itemId: string) => void;
}

export function SongItemRow({ item, songNumber, onKeyPress, ...callbacks }: SongItemRowProps): ReactElement {
  const translate = useTranslate();
  const interactions = useRowInteractions(item.id, callbacks);

  function renderSubtitle({ song, keyOverride, note, isRemoved }: SongItemDetail): ReactNode {
    if (!song)
      return translate(isRemoved ? 'setlists.item.removedDetail' : 'setlists.item.notDownloadedDetail');
    const details =
      note ||
      joinLabels(
        song.artistName,
        song.bpm !== null && translate('sheet.bpm', { bpm: song.bpm }),
        song.durationSeconds !== null && formatSongDuration(song.durationSeconds),
      );
    const keyChange = keyOverride !== 0 && describeKeyChange(song, keyOverride, translate);
    if (!keyChange) return details;
    return (
      <>
        <Text preset="secondary" color="accent">
          {keyChange}
        </Text>
        {details && LABEL_SEPARATOR + details}
      </>
    );
  }

  const subtitle = renderSubtitle(item);
  return (
    <RowFrame>
      <ListRow
        {...interactions}
        title={getItemTitle(item, translate)}
        titleColor={item.song ? 'text' : 'textMuted'}
        detail={
          subtitle ? (
            <Text preset="secondary" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null
        }
        leading={
          <Text
            preset="secondaryStrong"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.number}
          >
            {songNumber}
          </Text>
        }
        trailing={
          <>
            <KeyButton item={item} onPress={() => onKeyPress(item.id)} />
            <DragHandle />
          </>
        }
      />
    </RowFrame>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 18, fontVariant: ['tabular-nums'] } });
