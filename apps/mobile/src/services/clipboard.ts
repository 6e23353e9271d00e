import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  /** Returns an empty string if the clipboard holds no text or the user denies the paste. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
