import { useLocalSearchParams, useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MicOff from 'lucide-react-native/icons/mic-off';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { SongList } from '../../components/song-list/SongList.tsx';
import { buildArtistQuery, type ArtistSummary } from '../../data/artists/artist-queries.ts';
import { useSongList } from '../../data/song-list/use-song-list.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getNewArtistSongHref } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { useGoBack } from '../../ui/screen/use-go-back.ts';
import { ArtistMenu } from './ArtistMenu.tsx';

function ArtistSongs({ artist, onNewSong }: { artist: ArtistSummary; onNewSong: () => void }): ReactElement {
  const translate = useTranslate();
  const songList = useSongList({ artistName: artist.name });
  return (
    <>
      <ScreenTitle
        overline={translate('artists.artist')}
        title={artist.name}
        subtitle={translate('common.songCount', { count: artist.songCount })}
      />
      <SongList
        songList={songList}
        hidesArtist
        emptyState={
          <EmptyState
            icon={Music}
            title={translate('artists.noSongs.title')}
            message={translate('artists.noSongs.message')}
          >
            <Button icon={Plus} label={translate('library.newSong')} onPress={onNewSong} />
          </EmptyState>
        }
      />
    </>
  );
}

export function ArtistScreen(): ReactElement {
  const { artistId } = useLocalSearchParams<{ artistId: string }>();
  const translate = useTranslate();
  const goBack = useGoBack('/artists');
  const router = useRouter();
  const [menuArtist, setMenuArtist] = useState<ArtistSummary | null>(null);
  const { data: artist, isError, refetch } = useDatabaseQuery(buildArtistQuery(artistId));

  function openNewSong(): void {
    if (artist) router.navigate(getNewArtistSongHref(artist.name));
  }

  function renderContent(): ReactElement {
    if (artist) return <ArtistSongs artist={artist} onNewSong={openNewSong} />;
    if (isError) return <ErrorState onRetry={refetch} />;
    if (artist === undefined) return <LoadingState />;
    return (
      <EmptyState
        icon={MicOff}
        tone="neutral"
        title={translate('artists.missing.title')}
        message={translate('artists.missing.message')}
      >
        <Button
          variant="muted"
          label={translate('artists.missing.action')}
          onPress={() => router.dismissTo('/artists')}
        />
      </EmptyState>
    );
  }

  const actions = artist && (
    <>
      {artist.songCount > 0 && (
        <IconButton icon={Plus} label={translate('library.newSong')} onPress={openNewSong} />
      )}
      <IconButton
        icon={Ellipsis}
        label={translate('common.moreOptions')}
        onPress={() => setMenuArtist(artist)}
      />
    </>
  );
  return (
    <Screen header={<StackHeader fallbackHref="/artists" actions={actions} />}>
      {renderContent()}
      <ArtistMenu artist={menuArtist} onDeleted={goBack} onClose={() => setMenuArtist(null)} />
    </Screen>
  );
}
