import assert from 'node:assert/strict';

import { getDocumentKind, type Mutation, type MutationResult } from '@setlist/protocol';

import type { Backend } from '../../apps/mobile/src/services/backend.ts';
import { computeManifestEtag } from '../../apps/mobile/test/node-hashing.ts';
import type { RunContext } from '../run-context.ts';
import { computeReadableDocuments } from './access-oracle.ts';
import { findTextIds } from './text-ids.ts';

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

  wrapBackend(backend: Backend, userId: string): Backend {
    const { cluster, log } = this.context;
    const readExpectedDocuments = async () => computeReadableDocuments(await cluster.readRows(), userId);
    return {
      ...backend,

      fetchManifest: async (authToken, etag) => {
        const manifest = await backend.fetchManifest(authToken, etag);
        if (this.isRacing) return manifest;
        const versions = [...(await readExpectedDocuments())].map(([id, { version }]) => [id, version]);
        const expected = Object.fromEntries(versions);
        const isCurrent = etag === computeManifestEtag(expected);
        assert.deepEqual(manifest, isCurrent ? undefined : expected, 'a manifest differs from the oracle');
        log.countEvent('check', manifest ? 'manifestResponse' : 'notModifiedResponse');
        return manifest;
      },

      queryDocuments: async (...parameters) => {
        const result = await backend.queryDocuments(...parameters);
        if (this.isRacing) return result;
        const expected = await readExpectedDocuments();
        const documents = result.documents.map(({ documentId }) => expected.get(documentId));
        const missingIds = parameters[1].filter((documentId) => !expected.has(documentId));
        assert.deepEqual(result, { documents, missingIds }, 'a query result differs from the oracle');
        log.countEvent('check', 'queryResponse');
        return result;
      },

      sendMutations: async (authToken, batch) => {
        const isRepeated = batch.mutations.every(({ id }) => this.resultsByMutationId.has(id));
        const rowsBefore = isRepeated && !this.isRacing ? await cluster.readRows() : undefined;
        const results = await backend.sendMutations(authToken, batch);
        cluster.recordWrite();
        results.forEach((result, index) => this.checkResult(batch.mutations[index] as Mutation, result));
        if (rowsBefore) {
          assert.deepEqual(await cluster.readRows(), rowsBefore, 'a repeated batch changed rows');
          log.countEvent('check', 'repeatedBatch');
        }
        return results;
      },
    };
  }

  private checkResult(mutation: Mutation, result: MutationResult) {
    const firstResult = this.resultsByMutationId.get(mutation.id);
    if (firstResult) {
      assert.deepEqual(result, firstResult, `a repeated ${mutation.name} got a different result`);
      return;
    }
    assert.notEqual(result.rejection, 'invalid', `the server found ${mutation.name} invalid`);
    this.resultsByMutationId.set(mutation.id, result);
    this.recordResult(mutation, result);
  }

  private recordResult(mutation: Mutation, { rejection, documentIds }: MutationResult) {
    const { log } = this.context;
    const detail = `${documentIds[0]} ${findTextIds(mutation).join()}`;
    if (rejection) log.recordEvent('rejected', rejection, `${mutation.name} ${detail}`);
    else if (mutation.name === 'uploadDocument') log.recordEvent('upload', mutation.document.kind, detail);
    else log.recordEvent('accepted', mutation.name, detail);

    const conflictId = documentIds.slice(1).find((id) => getDocumentKind(id) === 'songConflict');
    if (conflictId) log.recordEvent('outcome', `conflict:${mutation.name}`, conflictId);
  }
}
