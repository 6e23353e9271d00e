import {
  CODE_ALPHABET,
  CODE_LENGTH,
  getAddressedDocumentIds,
  type CalendarFeedRequest,
  type ClientMessage,
  type Mutation,
  type MutationResult,
  type Profile,
  type RejectedPart,
  type RejectionCode,
  type ServerMessage,
  type ShareLink,
} from '@setlist/protocol';
import { BackendError, type LiveSocketHandlers } from '../src/services/backend/backend.ts';
import { createInMemoryDocuments } from './in-memory-documents.ts';
import { createInMemoryPages } from './in-memory-pages.ts';

export function createCode() {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[Math.floor(Math.random() * CODE_ALPHABET.length)],
  ).join('');
}

/** The server's side of one user. Access rules are the real server's, and are tested there. */
export function createServerAccount(email: string, profile: Profile) {
  const sockets = new Set<LiveSocketHandlers>();
  const sendToSocket = (socket: LiveSocketHandlers, message: ServerMessage) =>
    void Promise.resolve().then(() => sockets.has(socket) && socket.onMessage(message));
  const sendMessage = (message: ServerMessage) => sockets.forEach((socket) => sendToSocket(socket, message));
  const documents = createInMemoryDocuments((documentId, version) =>
    sendMessage({
      type: 'documentsChanged',
      documentIds: [documentId],
      versions: version ? [version] : undefined,
    }),
  );
  documents.putDocument('profile', profile);
  return {
    ...documents,
    email,
    userId: profile.id,
    sockets,
    sendToSocket,
    /** Sends `message` to the user's open sockets. */
    sendMessage,
    ...createInMemoryPages(profile.id, () => documents.listContents('song')),
    calendarFeed: undefined as (CalendarFeedRequest & { url: string }) | undefined,
    receivedMessages: [] as ClientMessage[],
    receivedMutations: [] as Mutation[],
    /** Replace it to leave a mutation, and those after it in the batch, without a result. */
    canProcess: (() => true) as (mutation: Mutation) => boolean,
    /** Replace it to reject mutations. */
    getRejection: (() => null) as (mutation: Mutation) => RejectionCode | null,
    /** Replace it to reject parts of mutations. Of those parts, only added items are left out. */
    getRejectedParts: (() => []) as (mutation: Mutation) => RejectedPart[],
  };
}

export type ServerAccount = ReturnType<typeof createServerAccount>;

function omitItems(mutation: Mutation, parts: RejectedPart[]): Mutation {
  if (mutation.name !== 'addSetlistItems') return mutation;
  return {
    ...mutation,
    items: mutation.items.filter(({ id }) => !parts.some(({ partId }) => partId === id)),
  };
}

export function runMutation(account: ServerAccount, mutation: Mutation): MutationResult {
  account.receivedMutations.push(mutation);
  const rejection = account.getRejection(mutation);
  const rejectedParts = account.getRejectedParts(mutation);
  if (!rejection) {
    account.applyMutation(omitItems(mutation, rejectedParts), {
      userId: account.userId,
      displayName: account.listContents('profile')[0]!.displayName,
    });
    for (const band of account.listContents('band')) {
      if (band.inviteCode === null) account.putDocument('band', { ...band, inviteCode: createCode() });
    }
  }
  return {
    mutationId: mutation.id,
    rejection,
    rejectedParts,
    documentIds: getAddressedDocumentIds(mutation, account.userId),
  };
}

export function setShareLink(account: ServerAccount, setlistId: string, shareLink: ShareLink | null) {
  const setlist = account.listContents('setlist').find(({ id }) => id === setlistId);
  if (!setlist) throw new BackendError('notFound');
  account.putDocument('setlist', { ...setlist, shareLink });
}
