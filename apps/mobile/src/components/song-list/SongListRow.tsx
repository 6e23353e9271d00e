import type { ReactElement } from 'react';

import type { TextSpan } from '../../data/song-list/matching-line.ts';
import type { SongSummary } from '../../data/song-list/song-list-queries.ts';
import { KeyBadge } from '../../ui/Badge.tsx';
import { CheckboxMark } from '../../ui/forms/CheckboxMark.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { SongOwnerMark } from '../songs/SongOwnerMark.tsx';

function MatchingLine({ spans }: { spans: readonly TextSpan[] }): ReactElement {
  return (
    <Text preset="secondary" numberOfLines={2}>
      {spans.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} preset="secondaryStrong" color="accent">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

interface SongListRowProps {
  song: SongSummary;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  hidesArtist?: boolean;
  /** A short status at the end of the row. */
  status?: string;
  /** A line under the artist, unless a search shows its matching line there. */
  detail?: string;
  onPress: (song: SongSummary) => void;
  /** Called by the menu button and by a long press. */
  onMenuPress?: (song: SongSummary) => void;
}

export function SongListRow({
  song,
  isChecked,
  isSelected,
  isDisabled,
  hidesArtist = false,
  status,
  detail,
  onPress,
  onMenuPress,
}: SongListRowProps): ReactElement {
  const isCheckbox = isChecked !== undefined;
  const openMenu = onMenuPress && (() => onMenuPress(song));
  const detailLine = detail ? (
    <Text preset="secondary" color="textMuted" numberOfLines={2}>
      {detail}
    </Text>
  ) : null;
  return (
    <ListRow
      title={song.title}
      subtitle={hidesArtist ? undefined : song.artistName}
      detail={song.matchingLine ? <MatchingLine spans={song.matchingLine} /> : detailLine}
      leading={<KeyBadge keyName={song.originalKey} />}
      value={status}
      accessory={
        <>
          <SongOwnerMark ownerId={song.ownerId} />
          {isCheckbox && <CheckboxMark isChecked={isChecked} />}
        </>
      }
      role={isCheckbox ? 'checkbox' : 'button'}
      isChecked={isChecked}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress(song)}
      onLongPress={openMenu}
      onMenuPress={openMenu}
    />
  );
}
