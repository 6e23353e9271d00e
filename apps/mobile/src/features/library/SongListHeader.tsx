import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectMode } from '../../components/song-list/use-select-mode.ts';
import type { SongSort } from '../../data/song-list/song-list-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { SortButton } from './SortButton.tsx';

interface SongListHeaderProps {
  sort: SongSort;
  isSearching: boolean;
  selectMode: SelectMode;
  isEveryRowSelected: boolean;
  onSortChange: (sort: SongSort) => void;
  onSelectAll: () => void;
}

/** The line above the Library's rows: their order and the Select button, or the size of the selection. */
export function SongListHeader({
  sort,
  isSearching,
  selectMode,
  isEveryRowSelected,
  onSortChange,
  onSelectAll,
}: SongListHeaderProps): ReactElement {
  const translate = useTranslate();
  if (selectMode.isActive) {
    return (
      <View style={styles.header}>
        <Text aria-live="polite" preset="secondaryStrong" style={styles.label}>
          {translate('library.select.count', { count: selectMode.selectedIds.size })}
        </Text>
        <Button
          variant="text"
          size="compact"
          label={translate(isEveryRowSelected ? 'library.select.none' : 'library.select.all')}
          onPress={isEveryRowSelected ? () => selectMode.replaceSelection([]) : onSelectAll}
          style={styles.label}
        />
      </View>
    );
  }
  return (
    <View style={styles.header}>
      {isSearching ? (
        <Text preset="secondaryStrong" color="textMuted" style={styles.label}>
          {translate('library.search.results')}
        </Text>
      ) : (
        <SortButton sort={sort} onChange={onSortChange} />
      )}
      <Button
        variant="text"
        size="compact"
        label={translate('library.select')}
        onPress={() => selectMode.startSelecting([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  label: { flexShrink: 1 },
});
