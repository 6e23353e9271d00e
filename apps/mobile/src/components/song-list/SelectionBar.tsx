import { LIMITS } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/account/account-context.ts';
import { listSongs, type SongListOptions, type SongSummary } from '../../data/song-list/song-list-queries.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import type { SongSelection } from './use-song-selection.ts';

interface SelectionBarProps {
  selection: SongSelection;
  listOptions: SongListOptions;
  /** The rows that the list has loaded. */
  rows: readonly SongSummary[];
  /** Songs that Select all leaves out. */
  excludedIds?: readonly string[];
}

/** The size of a selection, and the button that selects every matching song or clears it. */
export function SelectionBar({
  selection,
  listOptions,
  rows,
  excludedIds = [],
}: SelectionBarProps): ReactElement {
  const translate = useTranslate();
  const { database, userId } = useAccount();
  const { selectedIds, replaceSelection } = selection;
  const excludedIdSet = new Set(excludedIds);
  const isEveryRowSelected =
    selectedIds.size > 0 && rows.every(({ id }) => selectedIds.has(id) || excludedIdSet.has(id));

  // Also selects the matching songs that the list has not loaded.
  const selectAllSongs = useDatabaseAction(async () => {
    const songs = await database.read((executor) =>
      listSongs(executor, userId, listOptions, LIMITS.songsPerUser),
    );
    replaceSelection([...selectedIds, ...songs.map(({ id }) => id).filter((id) => !excludedIdSet.has(id))]);
  }, undefined);

  return (
    <View style={styles.bar}>
      <Text aria-live="polite" preset="secondaryStrong" style={styles.label}>
        {translate('library.select.count', { count: selectedIds.size })}
      </Text>
      <Button
        variant="text"
        size="compact"
        label={translate(isEveryRowSelected ? 'library.select.none' : 'library.select.all')}
        onPress={isEveryRowSelected ? () => replaceSelection([]) : selectAllSongs}
        style={styles.label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  label: { flexShrink: 1 },
});
