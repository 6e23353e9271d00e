import type { SongDraft } from '@setlist/song-formats';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { List } from '../../../ui/List.tsx';
import { Text } from '../../../ui/Text.tsx';
import { FONT_SCALE_LIMIT, SPACING } from '../../../ui/tokens.ts';
import { DraftPreviewSheet } from './DraftPreviewSheet.tsx';
import { EntryRow } from './EntryRow.tsx';
import type { ReviewEntry } from './import-review.ts';

/** With less width for the hint, at normal text size, the button moves under it. */
const MIN_HINT_WIDTH = 120;

interface EntryListProps {
  entries: readonly ReviewEntry[];
  hint: string;
  /** Also holds the keys of the other tab, which this list leaves as they are. */
  selectedKeys: ReadonlySet<string>;
  onSelectionChange: (selectedKeys: ReadonlySet<string>) => void;
}

export function EntryList({ entries, hint, selectedKeys, onSelectionChange }: EntryListProps): ReactElement {
  const translate = useTranslate();
  const { fontScale } = useWindowDimensions();
  const [previewedSong, setPreviewedSong] = useState<SongDraft | null>(null);
  const areAllSelected = entries.every(({ key }) => selectedKeys.has(key));

  function setSelected(changedEntries: readonly ReviewEntry[], isSelected: boolean): void {
    const nextKeys = new Set(selectedKeys);
    for (const { key } of changedEntries) {
      if (isSelected) nextKeys.add(key);
      else nextKeys.delete(key);
    }
    onSelectionChange(nextKeys);
  }

  const header = (
    <View style={styles.header}>
      <Text
        preset="secondary"
        color="textMuted"
        style={[styles.hint, { minWidth: MIN_HINT_WIDTH * Math.min(fontScale, FONT_SCALE_LIMIT) }]}
      >
        {hint}
      </Text>
      <Button
        variant="text"
        size="compact"
        label={translate(areAllSelected ? 'import.review.selectNone' : 'import.review.selectAll')}
        onPress={() => setSelected(entries, !areAllSelected)}
      />
    </View>
  );
  return (
    <>
      <List
        data={entries}
        extraData={selectedKeys}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.kind}
        ListHeaderComponent={header}
        renderItem={({ item: entry }) => (
          <EntryRow
            entry={entry}
            isSelected={selectedKeys.has(entry.key)}
            onToggle={() => setSelected([entry], !selectedKeys.has(entry.key))}
            onPreview={setPreviewedSong}
          />
        )}
      />
      <DraftPreviewSheet song={previewedSong} onClose={() => setPreviewedSong(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  hint: { flex: 1 },
});
