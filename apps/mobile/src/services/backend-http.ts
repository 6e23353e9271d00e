import {
  API_PATHS,
  authTokenResponseSchema,
  documentQueryResultSchema,
  inviteCodeResponseSchema,
  joinBandResultSchema,
  manifestSchema,
  mutationResponseSchema,
  okResponseSchema,
  serverMessageSchema,
  type ClientMessage,
} from '@setlist/protocol';
import type { z } from 'zod';
import {
  buildAuthHeaders,
  parseJson,
  parseResponse,
  sendJsonRequest,
  type JsonRequest,
} from './backend-request.ts';
import type { Backend, LiveSocket, LiveSocketHandlers } from './backend.ts';

/** For a request that the user waits for. */
const INTERACTIVE_TIMEOUT_MS = 20_000;
/** For a sync request, which may carry a few hundred kilobytes over a weak signal. */
const SYNC_TIMEOUT_MS = 60_000;
const NOT_MODIFIED = 304;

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
    createAuthToken: (body) => callRoute(API_PATHS.authTokens, authTokenResponseSchema, { body }),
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
      return (await callRoute(API_PATHS.mutations, mutationResponseSchema, request)).results;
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
    queryDocuments: (authToken, documentIds, acceptedMutationIds) =>
      callRoute(API_PATHS.documentQuery, documentQueryResultSchema, {
        headers: buildAuthHeaders(authToken),
        body: { documentIds, acceptedMutationIds },
        timeoutMs: SYNC_TIMEOUT_MS,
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
    openLiveSocket: (authToken, handlers) =>
      openWebSocket(baseUrl.replace(/^http/, 'ws') + API_PATHS.live, authToken, handlers),
  };
}
