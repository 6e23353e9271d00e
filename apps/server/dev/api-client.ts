import { randomUUID } from 'node:crypto';

import {
  API_PATHS,
  LIMITS,
  type AuthTokenResponse,
  type ContentByKind,
  type Credential,
  type DocumentKind,
  type DocumentQueryResult,
  type Manifest,
  type MutationInput,
  type MutationResult,
  type ShareLink,
  type SyncDocument,
} from '@setlist/protocol';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

import type { Clock } from '../src/clock.ts';
import type { InMemoryMailer } from './in-memory-mailer.ts';

export interface ApiTarget {
  server: FastifyInstance;
  mailer: InMemoryMailer;
  clock: Clock;
}

/** `id` defaults to a new one and `createdAt` to the current time. */
type OutgoingMutation = MutationInput & { id?: string; createdAt?: number };

function readSuccessBody<Body>(response: LightMyRequestResponse): Body {
  if (response.statusCode !== 200)
    throw new Error(`expected status 200, received ${response.statusCode}: ${response.body}`);
  return response.json<Body>();
}

/** Calls the routes of a server in this process as one signed-in user. The demo data and the tests use it. */
export class ApiClient {
  readonly #target: ApiTarget;
  readonly userId: string;
  readonly email: string;
  readonly authToken: string;

  constructor(target: ApiTarget, { userId, email, authToken }: Credential) {
    this.#target = target;
    this.userId = userId;
    this.email = email;
    this.authToken = authToken;
  }

  sendRequest(options: InjectOptions): Promise<LightMyRequestResponse> {
    const headers = { authorization: `Bearer ${this.authToken}`, ...options.headers };
    return this.#target.server.inject({ ...options, headers });
  }

  postJson(url: string, body: object): Promise<LightMyRequestResponse> {
    return this.sendRequest({ method: 'POST', url, body });
  }

  postBatch(
    inputs: OutgoingMutation[],
    sentAt = this.#target.clock.getTime(),
  ): Promise<LightMyRequestResponse> {
    const mutations = inputs.map((input) => ({ id: randomUUID(), createdAt: sentAt, ...input }));
    return this.postJson(API_PATHS.mutations, { sentAt, mutations });
  }

  async sendBatch(inputs: OutgoingMutation[], sentAt?: number): Promise<MutationResult[]> {
    return readSuccessBody<{ results: MutationResult[] }>(await this.postBatch(inputs, sentAt)).results;
  }

  /** Returns the rejection code of `input`, or 'accepted'. */
  async tryMutation(input: OutgoingMutation): Promise<string> {
    const [result] = await this.sendBatch([input]);
    if (!result) throw new Error(`no result for ${input.name}`);
    return result.rejection ?? 'accepted';
  }

  /** Sends `inputs` in as many batches as they need, and throws if one is rejected. */
  async applyMutations(...inputs: OutgoingMutation[]): Promise<void> {
    for (let start = 0; start < inputs.length; start += LIMITS.mutationsPerBatch) {
      const batch = inputs.slice(start, start + LIMITS.mutationsPerBatch);
      for (const [index, { rejection }] of (await this.sendBatch(batch)).entries()) {
        if (rejection) throw new Error(`${batch[index]?.name} was rejected: ${rejection}`);
      }
    }
  }

  async fetchManifest(): Promise<Manifest> {
    return readSuccessBody(await this.sendRequest({ url: API_PATHS.manifest }));
  }

  async queryDocuments(documentIds: string[]): Promise<DocumentQueryResult> {
    return readSuccessBody(await this.postJson(API_PATHS.documentQuery, { documentIds }));
  }

  async fetchDocument(documentId: string): Promise<SyncDocument | undefined> {
    return (await this.queryDocuments([documentId])).documents[0];
  }

  /** `ids` is the entity's id, or the band's and the song's for a repertoire entry. */
  async fetchContent<Kind extends DocumentKind>(
    kind: Kind,
    ...ids: string[]
  ): Promise<ContentByKind[Kind] | undefined> {
    const document = await this.fetchDocument([kind, ...ids].join(':'));
    return document?.content as ContentByKind[Kind] | undefined;
  }

  /** Joins the band with the invite code that `member` sees. */
  async joinBand(bandId: string, member: ApiClient): Promise<void> {
    const band = await member.fetchContent('band', bandId);
    readSuccessBody(await this.postJson(API_PATHS.memberships, { inviteCode: band?.inviteCode }));
  }

  /** Returns the token of the setlist's share link. */
  async createShareLink(setlistId: string): Promise<string> {
    return readSuccessBody<ShareLink>(await this.postJson(API_PATHS.shareLinks, { setlistId })).token;
  }

  async revokeShareLink(setlistId: string, token: string): Promise<void> {
    readSuccessBody(await this.postJson(API_PATHS.shareLinkRevocations, { setlistId, token }));
  }
}

export async function signInClient(target: ApiTarget, email: string): Promise<ApiClient> {
  const { server, mailer } = target;
  readSuccessBody(
    await server.inject({ method: 'POST', url: API_PATHS.signInCodes, body: { email, language: 'en' } }),
  );
  const body = { email, code: mailer.findSignInCode(email) };
  const response = await server.inject({ method: 'POST', url: API_PATHS.authTokens, body });
  return new ApiClient(target, readSuccessBody<AuthTokenResponse>(response).credential);
}
