import type { ReactElement, ReactNode } from 'react';

import { PlayedDate } from '../../../components/setlists/PlayedDate.tsx';
import { useAccount } from '../../../data/account/account-context.ts';
import { useFindMemberMark } from '../../../data/bands/member-marks.ts';
import type { EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useOpenSong } from '../../../navigation/use-open-song.ts';
import { KeyBadge } from '../../../ui/Badge.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { useSelectedRoute } from '../../../ui/screen/pane.ts';
import { Text } from '../../../ui/Text.tsx';

interface RepertoireEntryRowProps {
  entry: EntrySummary;
  control: ReactNode;
  onOpenMenu: () => void;
}

export function RepertoireEntryRow({ entry, control, onOpenMenu }: RepertoireEntryRowProps): ReactElement {
  const translate = useTranslate();
  const openSong = useOpenSong();
  const isSelected = useSelectedRoute()?.params?.songId === entry.songId;
  const { userId } = useAccount();
  const findMemberMark = useFindMemberMark();
  const author = entry.addedBy && entry.addedBy !== userId ? findMemberMark(entry.addedBy) : undefined;
  if (entry.isSongRemoved) {
    return (
      <ListRow
        title={translate('repertoire.removedSong')}
        titleColor="textMuted"
        subtitle={translate('repertoire.removedSong.reason')}
        trailing={control}
      />
    );
  }
  return (
    <ListRow
      title={entry.title}
      subtitle={entry.artistName}
      leading={<KeyBadge keyName={entry.originalKey} />}
      detail={
        <>
          {author && (
            <Text preset="caption" color="textMuted" numberOfLines={2}>
              {translate('repertoire.addedBy', { name: author.name })}
            </Text>
          )}
          {entry.lastPlayedDate !== undefined && <PlayedDate date={entry.lastPlayedDate} />}
        </>
      }
      trailing={control}
      accessibilityActions={[{ name: 'longpress', label: translate('repertoire.options') }]}
      onAccessibilityAction={onOpenMenu}
      isSelected={isSelected}
      onPress={() => openSong({ id: entry.songId })}
      onLongPress={onOpenMenu}
    />
  );
}
