import type { Person } from '@setlist/protocol';
import { formatSemitones, formatShiftedKey } from '@setlist/chords';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getItemTitle } from '../../../../components/setlists/setlist-labels.ts';
import type { SongItemDetail } from '../../../../data/setlists/setlist-items.ts';
import { formatSongDuration } from '../../../../i18n/duration.ts';
import { useTranslate, type Translate } from '../../../../i18n/use-translate.ts';
import { Avatar } from '../../../../ui/Avatar.tsx';
import { IconBadge, KeyBadge } from '../../../../ui/Badge.tsx';
import { RowMenuIcon } from '../../../../ui/dot-icons.tsx';
import { IconButton } from '../../../../ui/IconButton.tsx';
import { joinLabels, LABEL_SEPARATOR } from '../../../../ui/join-labels.ts';
import { useSelectedRoute } from '../../../../ui/screen/pane.ts';
import { Text } from '../../../../ui/Text.tsx';
import { createThemedStyles } from '../../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../../ui/tokens.ts';
import { Touchable } from '../../../../ui/Touchable.tsx';
import { DragHandle } from './DragHandle.tsx';
import { RowFrame } from './RowFrame.tsx';
import { useRowInteractions, type RowCallbacks } from './use-row-interactions.ts';

interface KeyButtonProps {
  item: SongItemDetail;
  preferFlats: boolean;
  onPress: () => void;
}

function KeyButton({ item, preferFlats, onPress }: KeyButtonProps): ReactElement {
  const translate = useTranslate();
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

function describeShift({ song, keyOverride }: SongItemDetail, translate: Translate): string | undefined {
  if (keyOverride === 0 || !song) return undefined;
  const key = song.originalKey ?? '';
  if (song.hasOnlyPages)
    return translate(key ? 'pages.item.otherKey' : 'pages.item.otherKey.unknown', { key });
  return key ? translate('setlists.item.fromKey', { key, shift: formatSemitones(keyOverride) }) : undefined;
}

function formatItemDetails(
  { song, note, isRemoved }: SongItemDetail,
  ownerLabel: string | undefined,
  translate: Translate,
): string {
  if (!song)
    return translate(isRemoved ? 'setlists.item.removedDetail' : 'setlists.item.notDownloadedDetail');
  return (
    note ||
    joinLabels(
      song.artistName,
      ownerLabel,
      song.bpm !== null && translate('sheet.bpm', { bpm: song.bpm }),
      song.durationSeconds !== null && formatSongDuration(song.durationSeconds),
    )
  );
}

interface SongItemRowProps extends RowCallbacks {
  item: SongItemDetail;
  /** From 1, counting songs only. */
  songNumber: number;
  singer: Person | undefined;
  /** Otherwise the singer is named under the title. */
  hasAvatar: boolean;
  /** Undefined for the user's own song. */
  ownerLabel: string | undefined;
  preferFlats: boolean;
  /** What a bandmate has changed since the user's last visit. */
  changeLabel: string | undefined;
  onKeyPress: (itemId: string) => void;
  onMenuPress: (itemId: string) => void;
}

export function SongItemRow({
  item,
  songNumber,
  singer,
  hasAvatar,
  ownerLabel,
  preferFlats,
  changeLabel,
  onKeyPress,
  onMenuPress,
  onPress,
  onMove,
}: SongItemRowProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const interactions = useRowInteractions(item.id, { onPress, onMove });
  const isSelected = useSelectedRoute()?.params?.itemId === item.id;
  const title = getItemTitle(item, translate);
  const highlight =
    changeLabel ?? joinLabels(item.hasSegue && translate('order.segue.mark'), describeShift(item, translate));
  const details = joinLabels(
    !hasAvatar && singer?.name,
    item.sectionOrder && translate('order.item.ownOrder'),
    formatItemDetails(item, ownerLabel, translate),
  );

  return (
    <RowFrame isSelected={isSelected}>
      <View style={styles.row}>
        <KeyButton item={item} preferFlats={preferFlats} onPress={() => onKeyPress(item.id)} />
        <Touchable {...interactions} isSelected={isSelected || undefined} style={styles.content}>
          <View style={styles.texts}>
            <View style={styles.titleLine}>
              <Text preset="bodyStrong" color="textMuted" style={styles.number}>
                {songNumber}
              </Text>
              <Text
                preset="bodyStrong"
                color={item.song ? 'text' : 'textMuted'}
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </Text>
              {changeLabel !== undefined && <View style={styles.changeMark} />}
            </View>
            {highlight || details ? (
              <Text preset="secondary" color="textMuted" numberOfLines={1}>
                {highlight ? (
                  <Text preset="secondary" color="accent">
                    {highlight}
                  </Text>
                ) : null}
                {highlight && details ? LABEL_SEPARATOR + details : details}
              </Text>
            ) : null}
          </View>
          {hasAvatar && singer && (
            <View role="img" aria-label={translate('history.sungBy', { name: singer.name })}>
              <Avatar name={singer.name} colorIndex={singer.colorIndex} size={24} />
            </View>
          )}
        </Touchable>
        <IconButton
          icon={RowMenuIcon}
          color="textMuted"
          label={translate('common.moreOptionsFor', { name: title })}
          onPress={() => onMenuPress(item.id)}
        />
        <DragHandle />
      </View>
    </RowFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.border },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 62,
    paddingLeft: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: 6 },
  number: { fontVariant: ['tabular-nums'] },
  title: { flexShrink: 1 },
  changeMark: {
    width: 8,
    height: 8,
    marginTop: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
