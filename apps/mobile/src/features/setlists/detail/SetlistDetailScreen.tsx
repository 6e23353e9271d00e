import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  listSongItems,
  type SetlistDetail,
  type SetlistItemDetail,
} from '../../../data/setlists/setlist-items.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { getSetlistSongHref } from '../../../navigation/routes.ts';
import { buildSessionHref } from '../../../navigation/session-route.ts';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { useHasOpened } from '../../../ui/overlay/use-has-opened.ts';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { LineupBottomSheet } from '../lineup/LineupBottomSheet.tsx';
import { SetlistLoader } from '../SetlistLoader.tsx';
import { SetlistShareMenu } from '../sharing/SetlistShareMenu.tsx';
import { ItemKeyBottomSheet } from '../singers/ItemKeyBottomSheet.tsx';
import { AddItemBottomSheets, type AddStep } from './AddItemBottomSheets.tsx';
import { SetlistItemList } from './rows/SetlistItemList.tsx';
import { SetlistItemMenu } from './SetlistItemMenu.tsx';
import { SetlistMenu } from './SetlistMenu.tsx';
import { useScrollToEnd } from './use-scroll-to-end.ts';

function SetlistContent({ setlist }: { setlist: SetlistDetail }): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isExportMenuOpen, setIsExportMenuOpen] = useState(false);
  const [isLineupOpen, setIsLineupOpen] = useState(false);
  const [addStep, setAddStep] = useState<AddStep>(null);
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const [keyItemId, setKeyItemId] = useState<string | null>(null);
  const hasOpenedBottomSheet = useHasOpened(
    [isMenuOpen, isExportMenuOpen, isLineupOpen, addStep, menuItemId].some(Boolean),
  );
  const hasOpenedKeyPicker = useHasOpened(keyItemId !== null);
  const { listRef, scrollToEnd, handleContentSizeChange } = useScrollToEnd<SetlistItemDetail>();
  const openSongPicker = (): void => setAddStep('songs');
  const openLineup = (): void => setIsLineupOpen(true);

  const songItems = listSongItems(setlist.items);
  const hasPlayableSong = songItems.some(({ song }) => song !== null);

  /** A heading, and a song that is not on this phone, have only their menu. */
  function openItem(itemId: string): void {
    const item = songItems.find(({ id }) => id === itemId);
    if (item?.song) router.navigate(getSetlistSongHref(setlist.id, item));
    else setMenuItemId(itemId);
  }

  return (
    <Screen
      header={
        <StackHeader
          fallbackHref="/setlists"
          actions={
            <>
              <IconButton
                icon={Share}
                label={translate('common.share')}
                isDisabled={!hasPlayableSong}
                onPress={() => setIsExportMenuOpen(true)}
              />
              <IconButton
                icon={Ellipsis}
                label={translate('common.moreOptions')}
                onPress={() => setIsMenuOpen(true)}
              />
            </>
          }
        />
      }
      footer={
        <View style={styles.footer}>
          <Button
            variant="muted"
            icon={Plus}
            label={translate('common.add')}
            onPress={() => setAddStep('menu')}
            style={styles.addButton}
          />
          <Button
            variant={hasPlayableSong ? 'filled' : 'muted'}
            icon={Play}
            label={translate('setlists.start')}
            isDisabled={!hasPlayableSong}
            onPress={() => router.navigate(buildSessionHref({ kind: 'setlist', id: setlist.id }))}
            style={styles.startButton}
          />
        </View>
      }
    >
      <SetlistItemList
        ref={listRef}
        setlist={setlist}
        onAddSongsPress={openSongPicker}
        onLineupPress={openLineup}
        onItemPress={openItem}
        onMenuPress={setMenuItemId}
        onKeyPress={setKeyItemId}
        onContentSizeChange={handleContentSizeChange}
      />
      {hasOpenedBottomSheet && (
        <>
          <SetlistMenu setlist={setlist} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
          <SetlistShareMenu
            setlist={setlist}
            isOpen={isExportMenuOpen}
            onClose={() => setIsExportMenuOpen(false)}
          />
          <AddItemBottomSheets
            setlist={setlist}
            step={addStep}
            onStepChange={setAddStep}
            onAdded={scrollToEnd}
            onLineupPress={openLineup}
          />
          <SetlistItemMenu
            setlist={setlist}
            item={setlist.items.find(({ id }) => id === menuItemId)}
            onKeyPress={setKeyItemId}
            onClose={() => setMenuItemId(null)}
          />
          <LineupBottomSheet setlist={setlist} isOpen={isLineupOpen} onClose={() => setIsLineupOpen(false)} />
        </>
      )}
      {hasOpenedKeyPicker && (
        <ItemKeyBottomSheet
          setlist={setlist}
          item={listSongItems(setlist.items).find(({ id }) => id === keyItemId)}
          onClose={() => setKeyItemId(null)}
        />
      )}
    </Screen>
  );
}

export function SetlistDetailScreen(): ReactElement {
  return <SetlistLoader>{(setlist) => <SetlistContent key={setlist.id} setlist={setlist} />}</SetlistLoader>;
}

const styles = StyleSheet.create({
  // With large text the buttons wrap to one each line.
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  addButton: { flexGrow: 1 },
  startButton: { flexGrow: 100 },
});
