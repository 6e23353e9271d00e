import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { SongScope } from '../../data/song-list/song-filter.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { useHasOpened } from '../../ui/overlay/use-has-opened.ts';
import { SPACING } from '../../ui/tokens.ts';
import { SongFilterBottomSheet, type KeyAndTagFilter } from './SongFilterBottomSheet.tsx';
import { SongSearchField } from './SongSearchField.tsx';

export interface SongCriteria extends KeyAndTagFilter {
  searchText: string;
}

interface SongFinderProps {
  scope: SongScope;
  criteria: SongCriteria;
  /** The chips that choose `scope`. */
  chips?: ReactNode;
  /** Shown in the bottom sheet, above the filters. */
  sortControl?: ReactNode;
  onChange: (criteria: SongCriteria) => void;
}

/** The search field of a song list, with its filter button and a chip for each active filter. */
export function SongFinder({ scope, criteria, chips, sortControl, onChange }: SongFinderProps): ReactElement {
  const translate = useTranslate();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const hasOpenedFilter = useHasOpened(isFilterOpen);
  const { searchText, ...filter } = criteria;
  const activeFilters = [
    {
      name: 'originalKey',
      label: filter.originalKey && translate('library.filter.key', { key: filter.originalKey }),
    },
    { name: 'tag', label: filter.tag },
  ].flatMap(({ name, label }) => (label ? [{ name, label }] : []));

  function openFilter(): void {
    Keyboard.dismiss();
    setIsFilterOpen(true);
  }

  return (
    <View style={styles.finder}>
      <SongSearchField
        value={searchText}
        onChangeText={(text) => onChange({ ...filter, searchText: text })}
        action={
          <IconButton
            icon={ListFilter}
            color={activeFilters.length > 0 ? 'accent' : 'text'}
            label={translate('library.filter')}
            onPress={openFilter}
          />
        }
      />
      {(chips || activeFilters.length > 0) && (
        <ChipRow>
          {activeFilters.map(({ name, label }) => (
            <Chip
              key={name}
              icon={X}
              label={label}
              accessibilityLabel={translate('library.filter.remove', { filter: label })}
              isSelected
              onPress={() => onChange({ ...criteria, [name]: undefined })}
            />
          ))}
          {chips}
        </ChipRow>
      )}
      {hasOpenedFilter && (
        <SongFilterBottomSheet
          isOpen={isFilterOpen}
          scope={scope}
          filter={filter}
          onChange={(nextFilter) => onChange({ ...nextFilter, searchText })}
          onClose={() => setIsFilterOpen(false)}
        >
          {sortControl}
        </SongFilterBottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ finder: { gap: SPACING.xs, paddingBottom: SPACING.xs } });
