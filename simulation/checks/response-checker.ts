import assert from 'node:assert/strict';

import {
  API_PATHS,
  getDocumentKind,
  type DocumentQuery,
  type DocumentQueryResult,
  type Mutation,
  type MutationBatch,
  type MutationResult,
} from '@setlist/protocol';

import { computeManifestEtag } from '../../apps/mobile/test/node-hashing.ts';
import { findTextIds } from '../model/sheets.ts';
import type { AppRequest, AppResponse } from '../network/messages.ts';
import type { RunContext } from '../run-context.ts';
import { computeReadableDocuments, omitRestoreFields } from './access-oracle.ts';

/** Checks each response when the server sends it, so a leak that a later sync would hide is found too. */
export class ResponseChecker {
  /** While requests race, the rows that a response was computed from are unknown. */
  isRacing = false;

  private readonly context: RunContext;
  private readonly resultsByMutationId = new Map<string, MutationResult>();

  constructor(context: RunContext) {
    this.context = context;
  }

  get resultCount() {
    return this.resultsByMutationId.size;
  }

  /** Call after a restore, which also rolls back the server's stored results. */
  clearResults() {
    this.resultsByMutationId.clear();
  }

  /** Returns the response of `sendRequest`, which passes `request` to a server. */
  async checkExchange(request: AppRequest, sendRequest: () => Promise<AppResponse>) {
    if (request.path === API_PATHS.mutations) return this.checkBatch(request, sendRequest);
    const response = await sendRequest();
    if (response.status >= 400) return response;
    this.recordDownloads(request, response);
    if (this.isRacing) return response;
    if (request.path === API_PATHS.manifest) await this.checkManifest(request, response);
    if (request.path === API_PATHS.documentQuery) await this.checkQueryResult(request, response);
    return response;
  }

  private recordDownloads({ path, userId, installationId }: AppRequest, { body }: AppResponse) {
    const { leaks } = this.context;
    if (path === API_PATHS.manifest && !body) leaks.recordUnchangedManifest(installationId);
    if (path !== API_PATHS.documentQuery) return;
    for (const { kind, content } of (body as DocumentQueryResult).documents) {
      if (kind === 'song' && content.ownerId !== userId) leaks.recordDownload(userId, content);
    }
  }

  private async readExpectedDocuments({ userId }: AppRequest) {
    return computeReadableDocuments(await this.context.cluster.readRows(), userId);
  }

  private async checkManifest(request: AppRequest, { body: manifest }: AppResponse) {
    const versions = [...(await this.readExpectedDocuments(request))].map(([id, { version }]) => [
      id,
      version,
    ]);
    const expected = Object.fromEntries(versions);
    const isCurrent = request.headers['If-None-Match'] === computeManifestEtag(expected);
    assert.deepEqual(manifest, isCurrent ? undefined : expected, 'a manifest differs from the oracle');
    this.context.log.countEvent('check', manifest ? 'manifestResponse' : 'notModifiedResponse');
  }

  private async checkQueryResult(request: AppRequest, response: AppResponse) {
    const result = response.body as DocumentQueryResult;
    const expected = await this.readExpectedDocuments(request);
    const documents = result.documents.map(({ documentId }) => expected.get(documentId));
    const missingIds = (request.body as DocumentQuery).documentIds.filter((id) => !expected.has(id));
    const received = { documents: result.documents.map(omitRestoreFields), missingIds: result.missingIds };
    assert.deepEqual(received, { documents, missingIds }, 'a query result differs from the oracle');
    this.context.log.countEvent('check', 'queryResponse');
  }

  private async checkBatch(request: AppRequest, sendRequest: () => Promise<AppResponse>) {
    const { mutations } = request.body as MutationBatch;
    const { cluster, intents, log } = this.context;
    const isRepeated = mutations.every(({ id }) => this.resultsByMutationId.has(id));
    const rowsBefore = isRepeated && !this.isRacing ? await cluster.readRows() : undefined;
    const response = await sendRequest();
    if (response.status >= 400) return response;

    cluster.recordWrite();
    const { results } = response.body as { results: MutationResult[] };
    for (const [index, result] of results.entries()) {
      const mutation = mutations[index] as Mutation;
      intents.recordArrival(request, mutation, result);
      if (result.isWaiting)
        log.recordEvent('outcome', 'waiting', `${mutation.name} ${result.documentIds[0]}`);
      else this.checkResult(mutation, result);
    }
    if (rowsBefore) {
      assert.deepEqual(await cluster.readRows(), rowsBefore, 'a repeated batch changed rows');
      log.countEvent('check', 'repeatedBatch');
    }
    return response;
  }

  private checkResult(mutation: Mutation, { earlierUnshares, ...result }: MutationResult) {
    const firstResult = this.resultsByMutationId.get(mutation.id);
    if (firstResult) {
      assert.deepEqual(result, firstResult, `a repeated ${mutation.name} got a different result`);
      return;
    }
    assert.notEqual(result.rejection, 'invalid', `the server found ${mutation.name} invalid`);
    this.resultsByMutationId.set(mutation.id, result);
    this.recordResult(mutation, result);
  }

  private recordResult(mutation: Mutation, { rejection, documentIds, editedAt }: MutationResult) {
    const { log } = this.context;
    const detail = `${documentIds[0]} at ${editedAt} ${findTextIds(mutation).join()}`;
    if (rejection) log.recordEvent('rejected', rejection, `${mutation.name} ${detail}`);
    else if (mutation.name === 'uploadDocument') log.recordEvent('upload', mutation.document.kind, detail);
    else log.recordEvent('accepted', mutation.name, detail);

    const conflictId = documentIds.slice(1).find((id) => getDocumentKind(id) === 'songConflict');
    if (conflictId) log.recordEvent('outcome', `conflict:${mutation.name}`, conflictId);
  }
}
