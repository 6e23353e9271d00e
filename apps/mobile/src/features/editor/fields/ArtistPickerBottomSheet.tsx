import { foldText, LIMITS } from '@setlist/protocol';
import Check from 'lucide-react-native/icons/check';
import MicOff from 'lucide-react-native/icons/mic-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '../../../components/song-list/PagedList.tsx';
import type { ArtistSummary } from '../../../data/artists/artist-queries.ts';
import { useArtistList } from '../../../data/artists/use-artist-list.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Avatar } from '../../../ui/Avatar.tsx';
import { IconBadge } from '../../../ui/Badge.tsx';
import { SearchField } from '../../../ui/forms/SearchField.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';

interface ArtistPickerProps {
  /** The name of the current artist. */
  value: string | null;
  /** `artistId` is null for no artist, and for a name that no artist has yet. */
  onChange: (name: string | null, artistId: string | null) => void;
}

function ArtistPicker({ value, onChange }: ArtistPickerProps): ReactElement {
  const translate = useTranslate();
  const [searchText, setSearchText] = useState('');
  const artistList = useArtistList(searchText);
  const typedName = searchText.trim();
  const typedArtist = artistList.rows?.find((artist) => foldText(artist.name) === foldText(typedName));
  const checkMark = <Icon icon={Check} color="accent" />;

  function submitTypedName(): void {
    if (typedName !== '') onChange(typedArtist?.name ?? typedName, typedArtist?.id ?? null);
  }

  function renderArtist({ item: artist }: { item: ArtistSummary }): ReactElement {
    const isChecked = foldText(artist.name) === foldText(value ?? '');
    return (
      <ListRow
        role="radio"
        isChecked={isChecked}
        title={artist.name}
        subtitle={translate('common.songCount', { count: artist.songCount })}
        leading={<Avatar name={artist.name} />}
        accessory={isChecked && checkMark}
        onPress={() => onChange(artist.name, artist.id)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={translate('artists.name')}
          placeholder={translate('artists.picker.placeholder')}
          value={searchText}
          maxLength={LIMITS.artistNameLength}
          autoCapitalize="words"
          enterKeyHint="done"
          onChangeText={setSearchText}
          onSubmitEditing={submitTypedName}
        />
      </View>
      {typedName === '' && (
        <ListRow
          role="radio"
          isChecked={!value}
          title={translate('artists.picker.none')}
          leading={<IconBadge icon={MicOff} tone="neutral" />}
          accessory={!value && checkMark}
          onPress={() => onChange(null, null)}
        />
      )}
      {typedName !== '' && !typedArtist && (
        <ListRow
          title={translate('artists.picker.add', { name: typedName })}
          titleColor="accent"
          leading={<IconBadge icon={Plus} />}
          onPress={submitTypedName}
        />
      )}
      <PagedList
        pagedRows={artistList}
        renderItem={renderArtist}
        emptyState={
          <Text preset="secondary" color="textMuted" style={styles.hint}>
            {translate(typedName === '' ? 'artists.picker.empty' : 'artists.picker.noResults')}
          </Text>
        }
      />
    </>
  );
}

interface ArtistPickerBottomSheetProps extends ArtistPickerProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Lets the user pick or type a name. It creates no artist: see `useResolveArtists`. */
export function ArtistPickerBottomSheet({
  isOpen,
  value,
  onChange,
  onClose,
}: ArtistPickerBottomSheetProps): ReactElement {
  const translate = useTranslate();

  function pickArtist(name: string | null, artistId: string | null): void {
    onClose();
    onChange(name, artistId);
  }

  return (
    <BottomSheet isOpen={isOpen} title={translate('artists.artist')} layout="list" onClose={onClose}>
      <ArtistPicker value={value} onChange={pickArtist} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACING.xs },
  hint: { padding: SPACING.xxl, textAlign: 'center' },
});
