import type { ReactElement, ReactNode } from 'react';

import { PlayedDate } from '../../../components/setlists/PlayedDate.tsx';
import type { EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useOpenSong } from '../../../navigation/use-open-song.ts';
import { KeyBadge } from '../../../ui/Badge.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { useSelectedRoute } from '../../../ui/screen/pane.ts';
import { Text } from '../../../ui/Text.tsx';

interface RepertoireEntryRowProps {
  entry: EntrySummary;
  isNew: boolean;
  control: ReactNode;
  /** Without the button, a long press opens the menu. */
  hasMenuButton: boolean;
  onOpenMenu: () => void;
}

export function RepertoireEntryRow({
  entry,
  isNew,
  control,
  hasMenuButton,
  onOpenMenu,
}: RepertoireEntryRowProps): ReactElement {
  const translate = useTranslate();
  const openSong = useOpenSong();
  const isSelected = useSelectedRoute()?.params?.songId === entry.songId;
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
  const newSubtitle = (
    <>
      <Text preset="secondary" color="accent">
        {translate('repertoire.new')}
      </Text>
      {entry.artistName && ` · ${entry.artistName}`}
    </>
  );
  return (
    <ListRow
      title={entry.title}
      subtitle={isNew ? newSubtitle : entry.artistName}
      leading={<KeyBadge keyName={entry.originalKey} />}
      detail={entry.lastPlayedDate !== undefined && <PlayedDate date={entry.lastPlayedDate} />}
      trailing={control}
      accessibilityActions={[{ name: 'longpress', label: translate('repertoire.options') }]}
      onAccessibilityAction={onOpenMenu}
      isSelected={isSelected}
      onPress={() => openSong({ id: entry.songId })}
      onLongPress={onOpenMenu}
      onMenuPress={hasMenuButton ? onOpenMenu : undefined}
    />
  );
}
