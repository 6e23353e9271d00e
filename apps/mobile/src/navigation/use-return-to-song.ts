import { useNavigation, useRouter } from 'expo-router';

import type { PaneRoute } from '../ui/screen/pane.ts';
import { getSongHref, SONG_ROUTE } from './routes.ts';

/** Returns a function that closes the screen and shows a song's sheet. A sheet that opened it keeps its setlist item. */
export function useReturnToSong(): (songId: string) => void {
  const router = useRouter();
  const navigation = useNavigation();
  return (songId) => {
    const previousRoute: PaneRoute | undefined = navigation.getState()?.routes.at(-2);
    // `dismissTo` would replace the parameters of that route.
    if (previousRoute?.name === SONG_ROUTE && previousRoute.params?.songId === songId) router.back();
    else router.dismissTo(getSongHref(songId));
  };
}
