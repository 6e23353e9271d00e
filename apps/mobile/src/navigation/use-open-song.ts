import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import { getSongHref } from './routes.ts';

/** Returns a function that closes the keyboard of a search and opens a song's sheet. */
export function useOpenSong(): (song: { id: string }) => void {
  const router = useRouter();
  return ({ id }) => {
    Keyboard.dismiss();
    router.navigate(getSongHref(id));
  };
}
