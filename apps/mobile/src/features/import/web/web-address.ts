const SEARCH_URL = 'https://duckduckgo.com/';
const WEB_SCHEME_PATTERN = /^https?:\/\//i;
const HOST_AND_PATH_PATTERN = /^(?:[\w-]+\.)+[a-z]{2,}(?::\d+)?(?:[/?#]\S*)?$/i;

export function isWebUrl(url: string): boolean {
  return WEB_SCHEME_PATTERN.test(url);
}

/**
 * Returns the URL to load for the text of the address bar: the address itself, or else a search for the text and
 * `searchKeyword`. The result is always https, since iOS and Android refuse cleartext requests by default.
 *
 * @example resolveAddress('rain road', 'chords') // 'https://duckduckgo.com/?q=rain+road+chords'
 */
export function resolveAddress(text: string, searchKeyword: string): string {
  const address = text.trim().replace(WEB_SCHEME_PATTERN, '');
  if (HOST_AND_PATH_PATTERN.test(address)) return `https://${address}`;
  return `${SEARCH_URL}?${new URLSearchParams({ q: `${address} ${searchKeyword}` })}`;
}

/** Returns `url` as the address bar shows it. User information is removed, since it can imitate a host name. */
export function formatAddress(url: string): string {
  return url
    .replace(WEB_SCHEME_PATTERN, '')
    .replace(/^[^/?#]*@/, '')
    .replace(/\/$/, '');
}
