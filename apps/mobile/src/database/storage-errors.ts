/** The text of SQLITE_FULL. */
const DISK_FULL_MESSAGE = 'database or disk is full';

/** The texts of SQLITE_FULL, SQLITE_IOERR, SQLITE_CORRUPT, SQLITE_CANTOPEN and SQLITE_READONLY. */
const STORAGE_MESSAGES = [
  DISK_FULL_MESSAGE,
  'disk I/O error',
  'database disk image is malformed',
  'unable to open database file',
  'attempt to write a readonly database',
];

/** drizzle wraps the driver's error in one whose message quotes the user's text. */
function getRootMessage(error: unknown): string {
  if (!(error instanceof Error)) return '';
  return error.cause ? getRootMessage(error.cause) : error.message;
}

export function isDiskFullError(error: unknown): boolean {
  return getRootMessage(error).includes(DISK_FULL_MESSAGE);
}

/** Returns whether the phone's storage caused `error`, as opposed to a defect of the app. */
export function isStorageError(error: unknown): boolean {
  const rootMessage = getRootMessage(error);
  return STORAGE_MESSAGES.some((message) => rootMessage.includes(message));
}
