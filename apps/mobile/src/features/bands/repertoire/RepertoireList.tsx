import type { Band } from '@setlist/protocol';
import type { FlashListRef } from '@shopify/flash-list';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoSongsFound } from '../../../components/song-list/NoSongsFound.tsx';
import { useAccount } from '../../../data/account/account-context.ts';
import { buildNewEntryCountQuery, type EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import type { RepertoireSort } from '../../../data/bands/repertoire-sort.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { List } from '../../../ui/lists/List.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { canRemoveEntry, isNewEntry } from './repertoire-rules.ts';
import { RepertoireEntryMenu } from './RepertoireEntryMenu.tsx';
import { RepertoireEntryRow } from './RepertoireEntryRow.tsx';
import { SortBar } from './SortBar.tsx';
import type { RepertoireActions } from './use-repertoire-actions.ts';
import { VoteControl } from './VoteControl.tsx';

interface RepertoireListProps {
  band: Band;
  entries: EntrySummary[];
  songCount: number;
  searchText: string;
  sort: RepertoireSort;
  isOrderOutdated: boolean;
  /** Replaces each row's votes with its remove and menu buttons. */
  isEditing: boolean;
  /** The entries that bandmates added after this time are new. */
  previousVisitAt: number;
  actions: RepertoireActions;
  onSortChange: (sort: RepertoireSort) => void;
  /** Called for each touch, and for each vote, which a screen reader casts without a touch. */
  onInteraction: () => void;
  onEndReached: () => void;
}

function getEntryId(entry: EntrySummary): string {
  return entry.id;
}

interface RemoveButtonProps {
  band: Band;
  entry: EntrySummary;
  onPress: () => void;
}

function RemoveButton({ band, entry, onPress }: RemoveButtonProps): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  if (entry.isSongRemoved) {
    return (
      <Button
        variant="text"
        size="compact"
        label={translate('repertoire.removedSong.cleanUp')}
        onPress={onPress}
      />
    );
  }
  return (
    <IconButton
      icon={CircleMinus}
      color="danger"
      label={translate('repertoire.remove.song', { title: entry.title })}
      isDisabled={!canRemoveEntry(entry, band, userId)}
      onPress={onPress}
    />
  );
}

export function RepertoireList({
  band,
  entries,
  songCount,
  searchText,
  sort,
  isOrderOutdated,
  isEditing,
  previousVisitAt,
  actions,
  onSortChange,
  onInteraction,
  onEndReached,
}: RepertoireListProps): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  const { data: newCount = 0 } = useDatabaseQuery(buildNewEntryCountQuery(band.id, previousVisitAt));
  const listRef = useRef<FlashListRef<EntrySummary>>(null);
  const [menuEntry, setMenuEntry] = useState<EntrySummary | null>(null);
  const removedEntries = entries.filter((entry) => entry.isSongRemoved);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchText, sort]);

  const removeEntry = (entry: EntrySummary): Promise<void> =>
    entry.isSongRemoved ? actions.deleteEntries([entry]) : actions.removeEntry(entry);
  function renderEntry({ item: entry }: { item: EntrySummary }): ReactElement {
    const control =
      entry.isSongRemoved || isEditing ? (
        <RemoveButton band={band} entry={entry} onPress={() => removeEntry(entry)} />
      ) : (
        <VoteControl entry={entry} onVote={onInteraction} />
      );
    return (
      <RepertoireEntryRow
        entry={entry}
        isNew={isNewEntry(entry, previousVisitAt, userId)}
        hasMenuButton={isEditing}
        control={control}
        onOpenMenu={() => setMenuEntry(entry)}
      />
    );
  }

  if (entries.length === 0) return <NoSongsFound searchText={searchText} />;
  const cleanUpButton = (
    <Button
      variant="muted"
      size="compact"
      label={translate('repertoire.removedSong.cleanUpAll', { count: removedEntries.length })}
      onPress={() => actions.deleteEntries(removedEntries)}
      style={styles.cleanUpButton}
    />
  );
  return (
    <>
      <SortBar
        counts={{ songCount, newCount: searchText === '' ? newCount : 0 }}
        sort={sort}
        isOrderOutdated={isOrderOutdated}
        onSortChange={onSortChange}
      />
      <View style={styles.list} onTouchStart={onInteraction}>
        <List
          ref={listRef}
          data={entries}
          keyExtractor={getEntryId}
          renderItem={renderEntry}
          ListFooterComponent={removedEntries.length > 1 ? cleanUpButton : null}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
        />
      </View>
      <RepertoireEntryMenu
        band={band}
        entry={menuEntry}
        actions={actions}
        onClose={() => setMenuEntry(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  cleanUpButton: { marginTop: SPACING.lg },
});
