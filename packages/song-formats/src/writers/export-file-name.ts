/** At 4 bytes a character, this leaves room for a number and an extension in a file name of 255 bytes. */
const MAX_NAME_LENGTH = 60;
/** What Windows forbids, and the `#` and `%` that have a meaning in a file URI. */
const UNSAFE_CHARACTER_PATTERN = /[<>:"/\\|?*#%\p{Cc}\p{Cf}]/gu;
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;
const DEFAULT_NAME = 'song';

/**
 * Returns a file name without extension that is valid on iOS, Android, Windows and macOS.
 *
 * @example buildExportFileName('Rain/Road?') // 'Rain Road'
 */
export function buildExportFileName(title: string): string {
  const safeTitle = title.normalize('NFC').replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/\s+/g, ' ');
  const name = [...safeTitle.replace(/^[ .~]+/, '')]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/[ .]+$/, '');
  return WINDOWS_DEVICE_PATTERN.test(name) ? `_${name}` : name || DEFAULT_NAME;
}
