import type { Band } from '@setlist/protocol';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';

import { AddToSetlistBottomSheet } from '../../../components/setlists/AddToSetlistBottomSheet.tsx';
import { useAccount } from '../../../data/account/account-context.ts';
import type { EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { ActionMenu, type MenuAction } from '../../../ui/overlay/ActionMenu.tsx';
import { canRemoveEntry } from './repertoire-rules.ts';
import type { RepertoireActions } from './use-repertoire-actions.ts';

interface RepertoireEntryMenuProps {
  band: Band;
  /** Null closes the menu. */
  entry: EntrySummary | null;
  actions: RepertoireActions;
  onClose: () => void;
}

export function RepertoireEntryMenu({
  band,
  entry,
  actions,
  onClose,
}: RepertoireEntryMenuProps): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  const [setlistSongIds, setSetlistSongIds] = useState<string[]>([]);
  const author = band.members.find((member) => member.userId === entry?.addedBy);

  function listMenuActions(): MenuAction[] {
    if (!entry) return [];
    const canRemove = canRemoveEntry(entry, band, userId);
    return [
      {
        icon: Play,
        label: translate('repertoire.rehearseFromHere'),
        onPress: () => actions.startRehearsal(entry.songId),
      },
      {
        icon: ListPlus,
        label: translate('library.addToSetlist'),
        onPress: () => setSetlistSongIds([entry.songId]),
      },
      {
        icon: CircleMinus,
        label: translate('repertoire.remove'),
        description: canRemove ? undefined : translate('repertoire.remove.notAllowed'),
        isDestructive: true,
        isDisabled: !canRemove,
        onPress: () => actions.removeEntry(entry),
      },
    ];
  }

  return (
    <>
      <ActionMenu
        isOpen={entry !== null}
        title={entry?.title ?? ''}
        subtitle={author && translate('repertoire.addedBy', { name: author.displayName })}
        actions={listMenuActions()}
        onClose={onClose}
      />
      <AddToSetlistBottomSheet
        isOpen={setlistSongIds.length > 0}
        songIds={setlistSongIds}
        onClose={() => setSetlistSongIds([])}
      />
    </>
  );
}
