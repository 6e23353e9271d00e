import ListTree from 'lucide-react-native/icons/list-tree';
import Music from 'lucide-react-native/icons/music';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { useAddSongs } from '../../../components/setlists/use-add-songs.ts';
import { SongPickerBottomSheet } from '../../../components/song-list/SongPickerBottomSheet.tsx';
import { listSongIds, type SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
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
  onLineupPress: () => void;
}

/** The Add menu and the sheets that it opens. */
export function AddItemBottomSheets({
  setlist,
  step,
  onStepChange,
  onAdded,
  onLineupPress,
}: AddItemBottomSheetsProps): ReactElement {
  const translate = useTranslate();
  const addSongs = useAddSongs();
  const { buildNewSetRequest, buildNewBreakRequest } = useHeadingRequests(setlist);
  const [headingRequest, setHeadingRequest] = useState<HeadingRequest | null>(null);

  async function appendSongs(songIds: string[]): Promise<boolean> {
    const isAdded = await addSongs(setlist, songIds);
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
          {
            icon: Users,
            label: translate('lineup.title'),
            description: translate('lineup.description'),
            onPress: onLineupPress,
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
        onAdd={appendSongs}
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
