import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { StackHeader } from '../../../ui/StackHeader.tsx';
import { useNavigateWithData } from '../../account/use-navigate-with-data.ts';
import { SetlistExportMenu } from '../../export/SetlistExportMenu.tsx';
import { buildSessionHref } from '../../session/session-source.ts';
import { KeyPickerSheet } from '../../sheet/KeyPickerSheet.tsx';
import { buildSheetQueries } from '../../sheet/use-open-song.ts';
import { listSongEntries, type SetlistDetail, type SetlistEntry } from '../setlist-entries.ts';
import { SetlistLoader } from '../SetlistLoader.tsx';
import { AddItemSheets, type AddStep } from './AddItemSheets.tsx';
import { EntryList } from './EntryList.tsx';
import { EntryMenu } from './EntryMenu.tsx';
import { SetlistMenu } from './SetlistMenu.tsx';
import { useEntryActions } from './use-entry-actions.ts';
import { useScrollToEnd } from './use-scroll-to-end.ts';

function SetlistContent({ setlist }: { setlist: SetlistDetail }): ReactElement {
  const translate = useTranslate();
  const navigateWithData = useNavigateWithData();
  const { changeKey } = useEntryActions(setlist.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isExportMenuOpen, setIsExportMenuOpen] = useState(false);
  const [addStep, setAddStep] = useState<AddStep>(null);
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null);
  const [keyEntryId, setKeyEntryId] = useState<string | null>(null);
  const { listRef, scrollToEnd, handleContentSizeChange } = useScrollToEnd<SetlistEntry>();
  const openSongPicker = useCallback(() => setAddStep('songs'), []);

  const songEntries = listSongEntries(setlist.entries);
  const firstSongId = songEntries.find(({ song }) => song !== null)?.songId;
  const hasPlayableSong = firstSongId !== undefined;
  const keyEntry = songEntries.find(({ id }) => id === keyEntryId);

  function startSession(): void {
    const href = buildSessionHref({ kind: 'setlist', id: setlist.id });
    if (hasPlayableSong) void navigateWithData(href, buildSheetQueries(firstSongId));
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
            icon={Play}
            label={translate('setlists.start')}
            isDisabled={!hasPlayableSong}
            onPress={startSession}
            style={styles.startButton}
          />
        </View>
      }
    >
      <EntryList
        ref={listRef}
        setlist={setlist}
        onAddSongsPress={openSongPicker}
        onEntryPress={setMenuEntryId}
        onKeyPress={setKeyEntryId}
        onContentSizeChange={handleContentSizeChange}
      />
      <SetlistMenu setlist={setlist} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      <SetlistExportMenu
        setlistId={setlist.id}
        isOpen={isExportMenuOpen}
        onClose={() => setIsExportMenuOpen(false)}
      />
      <AddItemSheets setlist={setlist} step={addStep} onStepChange={setAddStep} onAdded={scrollToEnd} />
      <EntryMenu
        setlist={setlist}
        entry={setlist.entries.find(({ id }) => id === menuEntryId)}
        onKeyPress={setKeyEntryId}
        onClose={() => setMenuEntryId(null)}
      />
      <KeyPickerSheet
        isOpen={keyEntry !== undefined}
        subtitle={translate('setlists.item.keySubtitle', { title: keyEntry?.song?.title ?? '' })}
        originalKey={keyEntry?.song?.originalKey ?? null}
        semitones={keyEntry?.keyOverride ?? 0}
        onChange={(keyOverride) => keyEntry && changeKey(keyEntry, keyOverride)}
        onClose={() => setKeyEntryId(null)}
      />
    </Screen>
  );
}

export function SetlistDetailScreen(): ReactElement {
  return <SetlistLoader>{(setlist) => <SetlistContent setlist={setlist} />}</SetlistLoader>;
}

const styles = StyleSheet.create({
  // With large text the buttons wrap to one each line.
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  addButton: { flexGrow: 1 },
  startButton: { flexGrow: 100 },
});
