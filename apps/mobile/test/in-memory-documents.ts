import { randomUUID } from 'node:crypto';
import {
  appendSheetHashes,
  buildDocumentId,
  deriveDocumentId,
  getAddressedDocumentIds,
  getDocumentKind,
  hashSheet,
  replayMutations,
  type Author,
  type ContentByKind,
  type DocumentKind,
  type Mutation,
  type Song,
  type SyncDocument,
} from '@setlist/protocol';

/** The documents that one user may read. A test puts and removes them to model other users and devices. */
export function createInMemoryDocuments(onChange: (documentId: string, version?: string) => void) {
  let documents = new Map<string, SyncDocument>();
  let lastUpdatedAt = 0;

  function putDocument<Kind extends DocumentKind>(kind: Kind, content: ContentByKind[Kind]) {
    lastUpdatedAt = Math.max(lastUpdatedAt + 1, Date.now());
    const document = { kind, content, version: randomUUID(), updatedAt: lastUpdatedAt } as SyncDocument;
    document.documentId = deriveDocumentId(kind, content);
    documents.set(document.documentId, document);
    onChange(document.documentId, document.version);
  }

  function removeDocument(documentId: string) {
    documents.delete(documentId);
    onChange(documentId);
  }

  /** Stores `song` as an edit does: the sheet that it replaces enters its history. */
  function putEditedSong(song: Song) {
    const previous = documents.get(buildDocumentId('song', song.id))?.content as Song | undefined;
    const replacedSheetHashes = previous
      ? appendSheetHashes(previous.replacedSheetHashes, [hashSheet(previous)])
      : [];
    putDocument('song', { ...song, replacedSheetHashes });
  }

  return {
    putDocument,
    putEditedSong,
    removeDocument,
    getDocument: (documentId: string) => documents.get(documentId),
    getManifest: () =>
      Object.fromEntries([...documents].map(([documentId, { version }]) => [documentId, version])),
    listContents: <Kind extends DocumentKind>(kind: Kind) =>
      [...documents.values()]
        .filter((document) => document.kind === kind)
        .map((document) => document.content as ContentByKind[Kind]),
    applyMutation(mutation: Mutation, author: Author) {
      if (mutation.name === 'uploadDocument')
        return putDocument(mutation.document.kind, mutation.document.content);
      for (const documentId of getAddressedDocumentIds(mutation, author.userId)) {
        const kind = getDocumentKind(documentId)!;
        const content = replayMutations(
          kind,
          documents.get(documentId)?.content,
          [mutation],
          author,
          documentId,
        );
        if (!content) removeDocument(documentId);
        else if (kind === 'song') putEditedSong(content as Song);
        else putDocument<DocumentKind>(kind, content);
      }
    },
    /** Returns the function that restores the backup. */
    createBackup() {
      const backup = new Map(documents);
      return () => {
        documents = new Map(backup);
      };
    },
  };
}
