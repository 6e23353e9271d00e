/** An OpenSong file has no extension, so the end of `Psalm 23.1` or `Mr. Rain` must not count as one. */
const EXTENSION_PATTERN = /\.([a-z][a-z\d]{0,9})$/i;

/** Returns the extension of `fileName` in lower case, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

/** @example getTitleFromFileName('Songs/Rain_Road.txt') // 'Rain Road' */
export function getTitleFromFileName(fileName: string): string {
  const baseName = fileName.slice(fileName.lastIndexOf('/') + 1).normalize('NFC');
  return baseName.replace(EXTENSION_PATTERN, '').replaceAll('_', ' ').trim() || baseName;
}
