/** What a transaction changed. It decides the live messages that are sent after the commit. */
export interface ChangeSet {
  /** Their readers get `documentsChanged`. */
  documentIds: Set<string>;
  /** Users who gained or lost access to a document. They get `manifestChanged`. */
  accessChangedUserIds: Set<string>;
  /** Users whose `formerBandShares` changed. Their profiles get a new version before the commit. */
  staleProfileIds: Set<string>;
}

export function createChangeSet(): ChangeSet {
  return { documentIds: new Set(), accessChangedUserIds: new Set(), staleProfileIds: new Set() };
}
