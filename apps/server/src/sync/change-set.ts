/** What a transaction changed. It decides the live messages that are sent after the commit. */
export interface ChangeSet {
  /** Their readers get `documentsChanged`. */
  documentIds: Set<string>;
  /** Songs that a band could not read before. `documentsChanged` also names what their sharing makes readable. */
  sharedSongIds: Set<string>;
  /** Users whose access changed in any other way. They get `manifestChanged`. */
  accessChangedUserIds: Set<string>;
  /** Users whose `formerBandShares` changed. Their profiles get a new version before the commit. */
  staleProfileIds: Set<string>;
}

export function createChangeSet(): ChangeSet {
  return {
    documentIds: new Set(),
    sharedSongIds: new Set(),
    accessChangedUserIds: new Set(),
    staleProfileIds: new Set(),
  };
}
