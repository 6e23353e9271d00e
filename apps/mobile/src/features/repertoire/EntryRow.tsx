import type { ReactElement, ReactNode } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { joinLabels } from '../../ui/join-labels.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { useOpenSong } from '../sheet/use-open-song.ts';
import type { EntrySummary } from './repertoire-queries.ts';

interface EntryRowProps {
  entry: EntrySummary;
  control: ReactNode;
  onOpenMenu: () => void;
}

export function EntryRow({ entry, control, onOpenMenu }: EntryRowProps): ReactElement {
  const translate = useTranslate();
  const openSong = useOpenSong();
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
      subtitle={joinLabels(entry.artistName, entry.originalKey)}
      trailing={control}
      accessibilityActions={[{ name: 'longpress', label: translate('repertoire.options') }]}
      onAccessibilityAction={onOpenMenu}
      onPress={() => openSong({ id: entry.songId })}
      onLongPress={onOpenMenu}
    />
  );
}
