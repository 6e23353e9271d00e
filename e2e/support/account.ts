import { randomUUID } from 'node:crypto';
import {
  API_PATHS,
  LIMITS,
  authTokenResponseSchema,
  documentQueryResultSchema,
  mutationResponseSchema,
  type ContentByKind,
  type DocumentKind,
  type MutationInput,
} from '@setlist/protocol';
import type { TestServer } from './test-server.ts';

async function postJson(url: string, body: unknown, headers = {}): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Signs in through the API. Returns the credential and an API client that acts as this user. */
export async function signInAccount(server: TestServer, email: string) {
  await postJson(server.url + API_PATHS.signInCodes, { email, language: 'en' });
  const { credential } = authTokenResponseSchema.parse(
    await postJson(server.url + API_PATHS.authTokens, { email, code: server.getSignInCode(email) }),
  );

  function postRequest(path: string, body: unknown) {
    return postJson(server.url + path, body, { authorization: `Bearer ${credential.authToken}` });
  }

  return {
    credential,
    postRequest,
    async deleteAccount() {
      const headers = { authorization: `Bearer ${credential.authToken}` };
      const response = await fetch(server.url + API_PATHS.account, { method: 'DELETE', headers });
      if (!response.ok) throw new Error(`DELETE ${response.url} returned ${response.status}`);
    },
    /** Sends `inputs` in order, in as many batches as they need. Throws if the server rejects one. */
    async sendMutations(inputs: readonly MutationInput[]) {
      for (let startIndex = 0; startIndex < inputs.length; startIndex += LIMITS.mutationsPerBatch) {
        const sentAt = Date.now();
        const mutations = inputs
          .slice(startIndex, startIndex + LIMITS.mutationsPerBatch)
          .map((input) => ({ ...input, id: randomUUID(), createdAt: sentAt }));
        const response = await postRequest(API_PATHS.mutations, { sentAt, mutations });
        mutationResponseSchema.parse(response).results.forEach(({ rejection }, index) => {
          if (rejection) throw new Error(`Rejected as ${rejection}: ${JSON.stringify(mutations[index])}`);
        });
      }
    },
    /** Returns the content of the server's document `kind:key`, or undefined if this user cannot read it. */
    async fetchContent<Kind extends DocumentKind>(kind: Kind, key: string) {
      const response = await postRequest(API_PATHS.documentQuery, { documentIds: [`${kind}:${key}`] });
      const [document] = documentQueryResultSchema.parse(response).documents;
      return document?.content as ContentByKind[Kind] | undefined;
    },
  };
}

/** Creates a user who has finished their first sign-in. "Ana Lima" gets the address ana.lima@example.com. */
export async function createAccount(server: TestServer, displayName: string) {
  const email = `${displayName
    .toLowerCase()
    .match(/[a-z\d]+/g)
    ?.join('.')}@example.com`;
  const account = await signInAccount(server, email);
  await account.sendMutations([
    { name: 'updateProfile', changes: { displayName: { base: '', value: displayName } } },
  ]);
  return account;
}

export type Account = Awaited<ReturnType<typeof signInAccount>>;
