import {
  API_PATHS,
  authTokenResponseSchema,
  buildPageImagePath,
  calendarFeedSchema,
  documentQueryResultSchema,
  errorResponseSchema,
  inviteCodeResponseSchema,
  inviteSchema,
  joinBandResultSchema,
  manifestSchema,
  lostMutationsSchema,
  missingPagesSchema,
  okResponseSchema,
  PAGE_UPLOAD_MIME_TYPE,
  parseDocuments,
  receivedMutationResponseSchema,
  unreadableDocumentSchema,
  serverMessageSchema,
  type ClientMessage,
  shareLinkSchema,
} from '@setlist/protocol';
import { z } from 'zod';
import {
  buildAuthHeaders,
  parseJson,
  parseResponse,
  readJsonResponse,
  sendJsonRequest,
  sendRequest,
  type JsonRequest,
} from './backend-request.ts';
import { BackendError, type Backend, type LiveSocket, type LiveSocketHandlers } from './backend.ts';

/** For a request that the user waits for. */
const INTERACTIVE_TIMEOUT_MS = 20_000;
/** For a sync request, which may carry a few hundred kilobytes over a weak signal. */
const SYNC_TIMEOUT_MS = 60_000;
/** The server's own limit on the duration of a request. */
const PAGE_TIMEOUT_MS = 120_000;
const NOT_MODIFIED = 304;

// A newer server may send documents that this app cannot read, so their content is parsed afterwards, one by one.
const receivedQueryResultSchema = documentQueryResultSchema.extend({
  documents: z.array(unreadableDocumentSchema),
});
const receivedAuthTokenSchema = authTokenResponseSchema.extend({ profile: unreadableDocumentSchema });

function openWebSocket(url: string, authToken: string, handlers: LiveSocketHandlers): LiveSocket {
  const socket = new WebSocket(url);
  const sendMessage = (message: ClientMessage): void => socket.send(JSON.stringify(message));
  socket.onopen = () => sendMessage({ type: 'authenticate', authToken });
  socket.onclose = () => handlers.onClose();
  socket.onmessage = (event) => {
    // A message type that only a newer server knows is skipped.
    const message = serverMessageSchema.safeParse(parseJson(String(event.data))).data;
    if (message) handlers.onMessage(message);
  };
  return {
    sendMessage,
    close() {
      socket.onopen = socket.onclose = socket.onmessage = null;
      socket.close();
    },
  };
}

export function createHttpBackend(apiUrl: string): Backend {
  const baseUrl = apiUrl.replace(/\/$/, '');

  async function callRoute<Body>(
    path: string,
    schema: z.ZodType<Body>,
    request: Partial<JsonRequest>,
  ): Promise<Body> {
    const response = await sendJsonRequest(baseUrl + path, {
      method: 'POST',
      timeoutMs: INTERACTIVE_TIMEOUT_MS,
      ...request,
    });
    return parseResponse(response, schema);
  }

  return {
    async requestSignInCode(body) {
      await callRoute(API_PATHS.signInCodes, okResponseSchema, { body });
    },
    async createAuthToken(body) {
      const response = await callRoute(API_PATHS.authTokens, receivedAuthTokenSchema, { body });
      const [profile] = parseDocuments([response.profile]).documents;
      if (!profile) throw new BackendError('upgradeRequired');
      return { ...response, profile };
    },
    async revokeAuthToken(authToken) {
      await callRoute(API_PATHS.currentAuthToken, okResponseSchema, {
        method: 'DELETE',
        headers: buildAuthHeaders(authToken),
      });
    },
    async deleteAccount(authToken) {
      await callRoute(API_PATHS.account, okResponseSchema, {
        method: 'DELETE',
        headers: buildAuthHeaders(authToken),
      });
    },
    async sendMutations(authToken, body) {
      const request = { headers: buildAuthHeaders(authToken), body, timeoutMs: SYNC_TIMEOUT_MS };
      return (await callRoute(API_PATHS.mutations, receivedMutationResponseSchema, request)).results;
    },
    async findLostMutations(authToken, acceptedIds) {
      const response = await sendJsonRequest(baseUrl + API_PATHS.lostMutations, {
        method: 'POST',
        headers: buildAuthHeaders(authToken),
        body: { acceptedIds },
        timeoutMs: SYNC_TIMEOUT_MS,
      });
      // A server that was rolled back to protocol version 1 lacks the route, and must still sync.
      const isRouteUnknown = errorResponseSchema.safeParse(response.body).data?.code === 'notFound';
      return isRouteUnknown
        ? { lostIds: [], isRecentlyRestored: false }
        : parseResponse(response, lostMutationsSchema);
    },
    async fetchManifest(authToken, etag) {
      const headers = { ...buildAuthHeaders(authToken), 'If-None-Match': etag };
      const response = await sendJsonRequest(baseUrl + API_PATHS.manifest, {
        method: 'GET',
        headers,
        timeoutMs: SYNC_TIMEOUT_MS,
      });
      return response.status === NOT_MODIFIED ? undefined : parseResponse(response, manifestSchema);
    },
    async queryDocuments(authToken, documentIds, acceptedMutationIds) {
      const { documents, missingIds } = await callRoute(API_PATHS.documentQuery, receivedQueryResultSchema, {
        headers: buildAuthHeaders(authToken),
        body: { documentIds, acceptedMutationIds },
        timeoutMs: SYNC_TIMEOUT_MS,
      });
      return { ...parseDocuments(documents), missingIds };
    },
    fetchMissingPages: (authToken) =>
      callRoute(API_PATHS.missingPages, missingPagesSchema, {
        method: 'GET',
        headers: buildAuthHeaders(authToken),
        timeoutMs: SYNC_TIMEOUT_MS,
      }),
    async uploadPageImage(authToken, address, bytes) {
      const headers = { ...buildAuthHeaders(authToken), 'Content-Type': PAGE_UPLOAD_MIME_TYPE };
      const request = { method: 'PUT', headers, body: new Uint8Array(bytes), timeoutMs: PAGE_TIMEOUT_MS };
      const response = await sendRequest(baseUrl + buildPageImagePath(address), request, readJsonResponse);
      parseResponse(response, okResponseSchema);
    },
    async downloadPageImage(authToken, address) {
      const request = { headers: buildAuthHeaders(authToken), timeoutMs: PAGE_TIMEOUT_MS };
      const result = await sendRequest(baseUrl + buildPageImagePath(address), request, async (response) =>
        response.ok ? new Uint8Array(await response.arrayBuffer()) : readJsonResponse(response),
      );
      return result instanceof Uint8Array ? result : parseResponse(result, z.never());
    },
    queryInvite: (authToken, inviteCode) =>
      callRoute(API_PATHS.inviteQuery, inviteSchema, {
        headers: buildAuthHeaders(authToken),
        body: { inviteCode },
      }),
    joinBand: (authToken, inviteCode) =>
      callRoute(API_PATHS.memberships, joinBandResultSchema, {
        headers: buildAuthHeaders(authToken),
        body: { inviteCode },
      }),
    async regenerateInviteCode(authToken, bandId) {
      await callRoute(API_PATHS.inviteCodes, inviteCodeResponseSchema, {
        headers: buildAuthHeaders(authToken),
        body: { bandId },
      });
    },
    async transferBand(authToken, body) {
      await callRoute(API_PATHS.bandTransfers, okResponseSchema, {
        headers: buildAuthHeaders(authToken),
        body,
      });
    },
    async createShareLink(authToken, setlistId) {
      await callRoute(API_PATHS.shareLinks, shareLinkSchema, {
        headers: buildAuthHeaders(authToken),
        body: { setlistId },
      });
    },
    async revokeShareLink(authToken, body) {
      await callRoute(API_PATHS.shareLinkRevocations, okResponseSchema, {
        headers: buildAuthHeaders(authToken),
        body,
      });
    },
    async reportSong(authToken, body) {
      await callRoute(API_PATHS.songReports, okResponseSchema, {
        headers: buildAuthHeaders(authToken),
        body,
      });
    },
    fetchCalendarFeed: (authToken) =>
      callRoute(API_PATHS.calendarFeed, calendarFeedSchema, {
        method: 'GET',
        headers: buildAuthHeaders(authToken),
      }),
    createCalendarFeed: (authToken, body) =>
      callRoute(API_PATHS.calendarFeed, calendarFeedSchema, { headers: buildAuthHeaders(authToken), body }),
    deleteCalendarFeed: (authToken) =>
      callRoute(API_PATHS.calendarFeed, calendarFeedSchema, {
        method: 'DELETE',
        headers: buildAuthHeaders(authToken),
      }),
    openLiveSocket: (authToken, handlers) =>
      openWebSocket(baseUrl.replace(/^http/, 'ws') + API_PATHS.live, authToken, handlers),
  };
}
