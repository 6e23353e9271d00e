import type { SongDraft } from '@setlist/song-formats';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { List } from '../../../ui/lists/List.tsx';
import { Text } from '../../../ui/Text.tsx';
import { FONT_SCALE_LIMIT, SPACING } from '../../../ui/tokens.ts';
import { CandidateRow } from './CandidateRow.tsx';
import { DraftPreviewBottomSheet } from './DraftPreviewBottomSheet.tsx';
import type { ImportCandidate } from './import-review.ts';

/** With less width for the hint, at normal text size, the button moves under it. */
const MIN_HINT_WIDTH = 120;

interface CandidateListProps {
  candidates: readonly ImportCandidate[];
  hint: string;
  /** Also holds the keys of the other tab, which this list leaves as they are. */
  selectedKeys: ReadonlySet<string>;
  onSelectionChange: (selectedKeys: ReadonlySet<string>) => void;
}

export function CandidateList({
  candidates,
  hint,
  selectedKeys,
  onSelectionChange,
}: CandidateListProps): ReactElement {
  const translate = useTranslate();
  const { fontScale } = useWindowDimensions();
  const [previewedSong, setPreviewedSong] = useState<SongDraft | null>(null);
  const areAllSelected = candidates.every(({ key }) => selectedKeys.has(key));

  function setSelected(changedCandidates: readonly ImportCandidate[], isSelected: boolean): void {
    const nextKeys = new Set(selectedKeys);
    for (const { key } of changedCandidates) {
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
        onPress={() => setSelected(candidates, !areAllSelected)}
      />
    </View>
  );
  return (
    <>
      <List
        data={candidates}
        extraData={selectedKeys}
        keyExtractor={(candidate) => candidate.key}
        getItemType={(candidate) => candidate.kind}
        ListHeaderComponent={header}
        renderItem={({ item: candidate }) => (
          <CandidateRow
            candidate={candidate}
            isSelected={selectedKeys.has(candidate.key)}
            onToggle={() => setSelected([candidate], !selectedKeys.has(candidate.key))}
            onPreview={setPreviewedSong}
          />
        )}
      />
      <DraftPreviewBottomSheet song={previewedSong} onClose={() => setPreviewedSong(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  hint: { flex: 1 },
});
