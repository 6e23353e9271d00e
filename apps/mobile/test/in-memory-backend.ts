import { randomUUID } from 'node:crypto';
import {
  buildDocumentId,
  LIMITS,
  mutationSchema,
  normalizeCode,
  type Band,
  type MutationResult,
  type ServerFeatures,
  type SongReport,
} from '@setlist/protocol';
import { takeWhile } from 'es-toolkit/array';
import { BackendError, type Backend, type BackendErrorCode } from '../src/services/backend/backend.ts';
import { buildMember, buildProfile, buildShareLink } from './builders.ts';
import {
  createCode,
  createServerAccount,
  runMutation,
  setShareLink,
  type ServerAccount,
} from './in-memory-account.ts';
import { computeManifestEtag } from './node-hashing.ts';

export const TEST_PUBLIC_URL = 'https://setlist.example';

export function createInMemoryBackend() {
  const accountsByEmail = new Map<string, ServerAccount>();
  const accountsByToken = new Map<string, ServerAccount>();
  const songReports: SongReport[] = [];
  const signInCodes = new Map<string, string>();
  const results = new Map<string, MutationResult>();
  const joinableBands: Band[] = [];
  let failure: BackendErrorCode | null = null;
  let features: ServerFeatures | undefined = { publicUrl: TEST_PUBLIC_URL, canReport: true };

  const findLostIds = (acceptedIds: string[]) => acceptedIds.filter((id) => !results.has(id));

  function throwFailure() {
    if (failure) throw new BackendError(failure);
  }

  function authenticateRequest(authToken: string) {
    throwFailure();
    const account = accountsByToken.get(authToken);
    if (!account) throw new BackendError('unauthorized');
    return account;
  }

  function requireInvitingBand(account: ServerAccount, inviteCode: string) {
    const band = [...account.listContents('band'), ...joinableBands].find(
      (candidate) => candidate.inviteCode === normalizeCode(inviteCode),
    );
    if (!band) throw new BackendError('invalidInviteCode');
    return band;
  }

  function createAccount(email: string, profile = buildProfile()) {
    const account = createServerAccount(email, profile);
    accountsByEmail.set(email, account);
    return account;
  }

  function createCredential(account: ServerAccount) {
    const authToken = randomUUID();
    accountsByToken.set(authToken, account);
    return { userId: account.userId, email: account.email, authToken };
  }

  const backend: Backend = {
    async requestSignInCode({ email }) {
      throwFailure();
      signInCodes.set(email, createCode());
    },
    async createAuthToken({ email, code }) {
      throwFailure();
      if (!signInCodes.has(email)) throw new BackendError('expiredCode');
      if (signInCodes.get(email) !== normalizeCode(code)) throw new BackendError('wrongCode');
      signInCodes.delete(email);
      const account =
        accountsByEmail.get(email) ??
        createAccount(email, buildProfile({ id: randomUUID(), displayName: '' }));
      return {
        credential: createCredential(account),
        profile: account.getDocument(buildDocumentId('profile', account.userId))!,
      };
    },
    async revokeAuthToken(authToken) {
      authenticateRequest(authToken);
      accountsByToken.delete(authToken);
    },
    async deleteAccount(authToken) {
      accountsByEmail.delete(authenticateRequest(authToken).email);
      accountsByToken.delete(authToken);
    },
    async reportSong(authToken, report) {
      authenticateRequest(authToken);
      songReports.push(report);
    },
    async findLostMutations(authToken, acceptedIds) {
      authenticateRequest(authToken);
      return { lostIds: findLostIds(acceptedIds), isRecentlyRestored: false };
    },
    async sendMutations(authToken, { lastAcceptedId, mutations }) {
      const account = authenticateRequest(authToken);
      if (lastAcceptedId && findLostIds([lastAcceptedId]).length > 0) throw new BackendError('notFound');
      return takeWhile(mutations, (mutation) => account.canProcess(mutationSchema.parse(mutation))).map(
        (mutation) => {
          if (!results.has(mutation.id))
            results.set(mutation.id, runMutation(account, mutationSchema.parse(mutation)));
          return results.get(mutation.id)!;
        },
      );
    },
    async fetchManifest(authToken, knownEtag) {
      const manifest = authenticateRequest(authToken).getManifest();
      return computeManifestEtag(manifest) === knownEtag ? undefined : manifest;
    },
    async queryDocuments(authToken, documentIds, acceptedIds = []) {
      const { getDocument } = authenticateRequest(authToken);
      if (findLostIds(acceptedIds).length > 0) throw new BackendError('notFound');
      return {
        documents: documentIds.flatMap((id) => getDocument(id) ?? []),
        missingIds: documentIds.filter((id) => !getDocument(id)),
      };
    },
    fetchMissingPages: async (authToken) => authenticateRequest(authToken).listMissingPages(),
    uploadPageImage: async (authToken, address, bytes) =>
      authenticateRequest(authToken).putImage(address, bytes),
    downloadPageImage: async (authToken, address) => authenticateRequest(authToken).getImage(address),
    async queryInvite(authToken, inviteCode) {
      const { name, members } = requireInvitingBand(authenticateRequest(authToken), inviteCode);
      return { bandName: name, memberCount: members.length, isFull: members.length >= LIMITS.membersPerBand };
    },
    async joinBand(authToken, inviteCode) {
      const account = authenticateRequest(authToken);
      const band = requireInvitingBand(account, inviteCode);
      const wasMember = band.members.some((member) => member.userId === account.userId);
      if (!wasMember)
        account.putDocument('band', {
          ...band,
          members: [...band.members, buildMember({ userId: account.userId })],
        });
      return { bandId: band.id, wasMember };
    },
    async regenerateInviteCode(authToken, bandId) {
      const account = authenticateRequest(authToken);
      const band = account.listContents('band').find(({ id }) => id === bandId);
      if (!band) throw new BackendError('notFound');
      account.putDocument('band', { ...band, inviteCode: createCode() });
    },
    async transferBand(authToken, { bandId, ownerId }) {
      const account = authenticateRequest(authToken);
      const band = account.listContents('band').find(({ id }) => id === bandId);
      if (!band) throw new BackendError('notFound');
      const roles = { [band.ownerId]: 'admin', [ownerId]: 'owner' } as const;
      const members = band.members.map((member) => ({
        ...member,
        role: roles[member.userId] ?? member.role,
      }));
      account.putDocument('band', { ...band, ownerId, members });
    },
    async createShareLink(authToken, setlistId) {
      const account = authenticateRequest(authToken);
      setShareLink(account, setlistId, buildShareLink({ createdBy: account.userId }));
    },
    revokeShareLink: async (authToken, { setlistId }) =>
      setShareLink(authenticateRequest(authToken), setlistId, null),
    fetchCalendarFeed: async (authToken) => ({
      url: authenticateRequest(authToken).calendarFeed?.url ?? null,
    }),
    async createCalendarFeed(authToken, request) {
      const url = `${TEST_PUBLIC_URL}/calendar/${randomUUID()}.ics`;
      authenticateRequest(authToken).calendarFeed = { ...request, url };
      return { url };
    },
    async deleteCalendarFeed(authToken) {
      authenticateRequest(authToken).calendarFeed = undefined;
      return { url: null };
    },
    openLiveSocket(authToken, handlers) {
      const account = failure ? undefined : accountsByToken.get(authToken);
      let isClosed = false;
      account?.sockets.add(handlers);
      account?.sendToSocket(handlers, { type: 'ready', features });
      if (!account) void Promise.resolve().then(() => isClosed || handlers.onClose());
      return {
        sendMessage(message) {
          if (message.type === 'ping') account?.sendToSocket(handlers, { type: 'pong' });
          else account?.receivedMessages.push(message);
        },
        close() {
          isClosed = true;
          account?.sockets.delete(handlers);
        },
      };
    },
  };

  return {
    ...backend,
    accountsByEmail,
    /** Clear it to expire every token. */
    accountsByToken,
    /** The pending code of each address. Clear it to expire them. */
    signInCodes,
    songReports,
    joinableBands,
    /** The stored result of each mutation. Clear it to model a restore from backup. */
    results,
    createAccount,
    createCredential,
    getFeatures: () => features,
    /** Sets what each later socket announces. */
    setFeatures(nextFeatures: ServerFeatures | undefined) {
      features = nextFeatures;
    },
    /** Makes every request fail with `code` and closes the sockets. Null ends the failure. */
    setFailure(code: BackendErrorCode | null) {
      failure = code;
      if (!code) return;
      for (const { sockets } of accountsByEmail.values()) sockets.forEach((socket) => socket.onClose());
    },
  };
}
