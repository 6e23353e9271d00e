import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileX from 'lucide-react-native/icons/file-x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatSongDuration } from '../../../i18n/duration.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconBadge, KeyBadge } from '../../../ui/Badge.tsx';
import { joinLabels, LABEL_SEPARATOR } from '../../../ui/join-labels.ts';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { formatSemitones, formatShiftedKey } from '../../sheet/transposition.ts';
import type { SongEntry } from '../setlist-entries.ts';
import { getEntryTitle } from '../setlist-labels.ts';
import { DragHandle } from './DragHandle.tsx';
import { RowFrame } from './RowFrame.tsx';
import { useRowInteractions, type RowCallbacks } from './use-row-interactions.ts';

function KeyButton({ entry, onPress }: { entry: SongEntry; onPress: () => void }): ReactElement {
  const translate = useTranslate();
  const { preferFlats } = useProfile();
  const { song, keyOverride } = entry;
  if (!song) return <IconBadge icon={entry.isRemoved ? FileX : CloudDownload} tone="neutral" />;

  const keyName = formatShiftedKey(song.originalKey, keyOverride, preferFlats);
  const key = keyName ?? translate('setlists.item.noKey');
  return (
    <Touchable aria-label={translate('setlists.item.keyLabel', { title: song.title, key })} onPress={onPress}>
      <KeyBadge keyName={keyName} />
    </Touchable>
  );
}

interface SongEntryRowProps extends RowCallbacks {
  entry: SongEntry;
  /** From 1, counting songs only. */
  songNumber: number;
  onKeyPress: (entryId: string) => void;
}

export const SongEntryRow = memo(function SongEntryRow({
  entry,
  songNumber,
  onKeyPress,
  ...callbacks
}: SongEntryRowProps): ReactElement {
  const translate = useTranslate();
  const interactions = useRowInteractions(entry.id, callbacks);

  function renderSubtitle({ song, keyOverride, note, isRemoved }: SongEntry): ReactNode {
    if (!song)
      return translate(isRemoved ? 'setlists.item.removedDetail' : 'setlists.item.notDownloadedDetail');
    const details =
      note ||
      joinLabels(
        song.artistName,
        song.bpm !== null && translate('sheet.bpm', { bpm: song.bpm }),
        song.durationSeconds !== null && formatSongDuration(song.durationSeconds),
      );
    if (keyOverride === 0 || !song.originalKey) return details;
    return (
      <>
        <Text preset="secondary" color="accent">
          {translate('setlists.item.fromKey', { key: song.originalKey, shift: formatSemitones(keyOverride) })}
        </Text>
        {details && LABEL_SEPARATOR + details}
      </>
    );
  }

  const subtitle = renderSubtitle(entry);
  return (
    <RowFrame>
      <ListRow
        {...interactions}
        title={getEntryTitle(entry, translate)}
        titleColor={entry.song ? 'text' : 'textMuted'}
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
            <KeyButton entry={entry} onPress={() => onKeyPress(entry.id)} />
            <DragHandle />
          </>
        }
      />
    </RowFrame>
  );
});

const styles = StyleSheet.create({ number: { minWidth: 18, fontVariant: ['tabular-nums'] } });
