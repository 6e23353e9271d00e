import ListTree from 'lucide-react-native/icons/list-tree';
import Music from 'lucide-react-native/icons/music';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';

import { useAddItems } from '../../../components/setlists/use-add-items.ts';
import { SongPickerBottomSheet } from '../../../components/song-list/SongPickerBottomSheet.tsx';
import { createSongItem, listSongIds, type SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { ActionMenu } from '../../../ui/overlay/ActionMenu.tsx';
import { HeadingBottomSheet, type HeadingRequest } from './HeadingBottomSheet.tsx';
import { useHeadingRequests } from './use-heading-requests.ts';

export type AddStep = 'menu' | 'songs' | null;

interface AddItemBottomSheetsProps {
  setlist: SetlistDetail;
  step: AddStep;
  onStepChange: (step: AddStep) => void;
  /** Called after items were appended. */
  onAdded: () => void;
}

/** The Add menu and the sheets that it opens. */
export function AddItemBottomSheets({
  setlist,
  step,
  onStepChange,
  onAdded,
}: AddItemBottomSheetsProps): ReactElement {
  const translate = useTranslate();
  const { ids } = useServices();
  const addItems = useAddItems();
  const { buildNewSetRequest, buildNewBreakRequest } = useHeadingRequests(setlist);
  const [headingRequest, setHeadingRequest] = useState<HeadingRequest | null>(null);

  async function addSongs(songIds: string[]): Promise<boolean> {
    const items = songIds.map((songId) => createSongItem(ids.createId(), songId));
    const isAdded = await addItems(setlist.id, items);
    if (isAdded) onAdded();
    return isAdded;
  }

  return (
    <>
      <ActionMenu
        isOpen={step === 'menu'}
        title={translate('setlists.add.title')}
        actions={[
          {
            icon: Music,
            label: translate('setlists.add.songs'),
            description: translate(setlist.band ? 'setlists.add.songsBand' : 'setlists.add.songsPersonal'),
            onPress: () => onStepChange('songs'),
          },
          {
            icon: ListTree,
            label: translate('setlists.add.heading'),
            description: translate('setlists.add.headingDescription'),
            onPress: () => setHeadingRequest(buildNewSetRequest(setlist.items.length)),
          },
          {
            icon: Timer,
            label: translate('setlists.add.break'),
            description: translate('setlists.add.breakDescription'),
            onPress: () => setHeadingRequest(buildNewBreakRequest()),
          },
        ]}
        onClose={() => onStepChange(null)}
      />
      <SongPickerBottomSheet
        isOpen={step === 'songs'}
        title={translate('setlists.add.songs')}
        bandId={setlist.bandId}
        addedSongIds={listSongIds(setlist.items)}
        canAddAgain
        onAdd={addSongs}
        onClose={() => onStepChange(null)}
      />
      <HeadingBottomSheet
        request={headingRequest}
        onSaved={onAdded}
        onClose={() => setHeadingRequest(null)}
      />
    </>
  );
}
