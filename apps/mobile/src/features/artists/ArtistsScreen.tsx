import { LIMITS } from '@setlist/protocol';
import { router } from 'expo-router';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { PagedList } from '../../components/song-list/PagedList.tsx';
import type { ArtistSummary } from '../../data/artists/artist-queries.ts';
import { useArtistList } from '../../data/artists/use-artist-list.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getArtistHref } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { SearchField } from '../../ui/forms/SearchField.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { PromptBottomSheet } from '../../ui/overlay/PromptBottomSheet.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ArtistMenu } from './ArtistMenu.tsx';
import { useArtistActions } from './use-artist-actions.ts';

function openArtist(artistId: string): void {
  Keyboard.dismiss();
  router.navigate(getArtistHref(artistId));
}

export function ArtistsScreen(): ReactElement {
  const translate = useTranslate();
  const { createArtist } = useArtistActions();
  // Undefined until the user types, so that clearing a search with no results keeps the field.
  const [searchText, setSearchText] = useState<string>();
  const [isCreating, setIsCreating] = useState(false);
  const [menuArtist, setMenuArtist] = useState<ArtistSummary | null>(null);
  const typedName = searchText?.trim() ?? '';
  const artistList = useArtistList(typedName);
  const hasSearchField = searchText !== undefined || artistList.rows?.length !== 0;
  const createAction = { icon: Plus, label: translate('artists.new'), onPress: () => setIsCreating(true) };

  function renderArtist({ item: artist }: { item: ArtistSummary }): ReactElement {
    return (
      <ListRow
        title={artist.name}
        subtitle={translate('common.songCount', { count: artist.songCount })}
        leading={<Avatar name={artist.name} />}
        onPress={() => openArtist(artist.id)}
        onLongPress={() => setMenuArtist(artist)}
        onMenuPress={() => setMenuArtist(artist)}
      />
    );
  }

  const emptyState =
    typedName === '' ? (
      <EmptyState
        icon={MicVocal}
        title={translate('artists.empty.title')}
        message={translate('artists.empty.message')}
      >
        <Button {...createAction} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={translate('artists.noResults.title')}
        message={translate('artists.noResults.message', { text: typedName })}
      >
        <Button {...createAction} variant="muted" />
      </EmptyState>
    );

  return (
    <Screen
      header={<StackHeader fallbackHref="/" actions={<IconButton {...createAction} />} />}
      contentStyle={styles.content}
    >
      <ScreenTitle title={translate('artists.title')} />
      {hasSearchField && (
        <SearchField
          label={translate('artists.search')}
          placeholder={translate('artists.search')}
          value={searchText ?? ''}
          maxLength={LIMITS.artistNameLength}
          onChangeText={setSearchText}
        />
      )}
      <PagedList pagedRows={artistList} renderItem={renderArtist} emptyState={emptyState} />
      <ArtistMenu artist={menuArtist} onClose={() => setMenuArtist(null)} />
      <PromptBottomSheet
        isOpen={isCreating}
        title={translate('artists.new')}
        label={translate('artists.name')}
        initialValue={typedName}
        maxLength={LIMITS.artistNameLength}
        autoCapitalize="words"
        submitLabel={translate('common.create')}
        onSubmit={createArtist}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xs } });
