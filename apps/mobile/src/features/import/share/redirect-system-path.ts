/** expo-sharing opens the app with `<scheme>://expo-sharing` when another app shares with it. */
const SHARE_LINK_PATTERN = /^[\w+.-]+:\/\/expo-sharing\/?$/;

/** Routes an incoming share to its screen. `receivedAt` distinguishes a second share from the one on screen. */
export function redirectSystemPath({ path }: { path: string }): string {
  return SHARE_LINK_PATTERN.test(path) ? `/import/share?receivedAt=${Date.now()}` : path;
}
