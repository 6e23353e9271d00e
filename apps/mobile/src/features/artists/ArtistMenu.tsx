import { LIMITS } from '@setlist/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { ArtistSummary } from '../../data/artists/artist-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ActionMenu, type MenuAction } from '../../ui/overlay/ActionMenu.tsx';
import { PromptBottomSheet } from '../../ui/overlay/PromptBottomSheet.tsx';
import { useArtistActions } from './use-artist-actions.ts';

interface ArtistMenuProps {
  /** The menu is open while this is not null. */
  artist: ArtistSummary | null;
  onDeleted?: () => void;
  onClose: () => void;
}

export function ArtistMenu({ artist, onDeleted, onClose }: ArtistMenuProps): ReactElement {
  const translate = useTranslate();
  const { renameArtist, deleteArtist } = useArtistActions();
  const [nameToEdit, setNameToEdit] = useState('');

  function listMenuActions(menuArtist: ArtistSummary): MenuAction[] {
    return [
      { label: translate('common.rename'), icon: Pencil, onPress: () => setNameToEdit(menuArtist.name) },
      {
        label: translate('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: async () => {
          if (await deleteArtist(menuArtist)) onDeleted?.();
        },
      },
    ];
  }

  return (
    <>
      <ActionMenu
        isOpen={artist !== null}
        title={artist?.name ?? ''}
        subtitle={translate('common.songCount', { count: artist?.songCount ?? 0 })}
        actions={artist ? listMenuActions(artist) : []}
        onClose={onClose}
      />
      <PromptBottomSheet
        isOpen={nameToEdit !== ''}
        title={translate('artists.rename.title')}
        label={translate('artists.name')}
        hint={translate('artists.rename.hint')}
        initialValue={nameToEdit}
        maxLength={LIMITS.artistNameLength}
        autoCapitalize="words"
        onSubmit={(name) => renameArtist(nameToEdit, name)}
        onClose={() => setNameToEdit('')}
      />
    </>
  );
}
