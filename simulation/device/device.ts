import type { Credential } from '@setlist/protocol';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Executor } from '../../apps/mobile/src/database/database.ts';
import type { SongRow } from '../../apps/mobile/src/database/view-tables.ts';
import type { Intent } from '../model/intent.ts';
import type { Network } from '../network/network.ts';
import { Random } from '../random.ts';
import type { RunContext } from '../run-context.ts';
import { AppProcess, type Platform } from './app-process.ts';
import { FaultyStorage, isInjectedError } from './faulty-storage.ts';

/** One phone: what outlives its app process. */
export class Device implements Platform {
  readonly name: string;
  readonly email: string;
  readonly network: Network;
  readonly storage = new FaultyStorage();
  isOnline = true;
  hasSlowLink = false;
  clockOffsetMs = 0;
  credential!: Credential;
  app!: AppProcess;
  /** The song as it was when the editor was opened. */
  editorBase: SongRow | undefined;

  private readonly context: RunContext;
  private readonly ids: Random;
  private readonly createdIds: string[] = [];
  private deletedFileCount = 0;

  constructor(context: RunContext, network: Network, userName: string, index: number) {
    this.context = context;
    this.network = network;
    this.name = `${userName}-${index}`;
    this.email = `${userName}@example.com`;
    this.ids = new Random(context.random.createId());
  }

  get userId() {
    return this.credential.userId;
  }

  /** Names the database file, which a sign-out deletes and another account does not share. */
  get installationId() {
    return `${this.name}:${this.deletedFileCount}:${this.userId}`;
  }

  get syncFailure() {
    return this.app.client.loop.status.failure;
  }

  async signIn() {
    const { cluster } = this.context;
    const { email, network } = this;
    await network.pickBackend().requestSignInCode({ email, language: 'en' });
    const code = cluster.mailer.findSignInCode(email)!;
    const { credential, profile } = await network.pickBackend().createAuthToken({ email, code });
    cluster.recordWrite();
    if (credential.userId !== this.credential?.userId) this.editorBase = undefined;
    this.credential = credential;
    await this.launchApp(profile);
  }

  /** Deletes the database with its unsent edits, as a confirmed sign-out does. */
  async deleteDatabase() {
    this.app.kill();
    this.editorBase = undefined;
    this.deletedFileCount += 1;
    await this.app.database.deleteFile();
  }

  async launchApp(profile?: Parameters<AppProcess['start']>[1]) {
    this.app?.kill();
    this.app = new AppProcess(this.context, this);
    await this.storage.runWithoutFault(() => this.app.start(this.credential, profile));
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.app.reportConnectivity();
  }

  /** Saves the mutations of `intents` together. Returns false when an injected fault prevented it. */
  async commitIntents(...intents: Intent[]) {
    const idCount = this.createdIds.length;
    try {
      await this.app.commitMutations(intents.map(({ mutation }) => mutation));
    } catch (error) {
      if (!isInjectedError(error)) throw error;
      return false;
    }
    const mutationIds = this.createdIds.slice(idCount);
    intents.forEach((intent, index) => this.context.intents.recordIntent(this, intent, mutationIds[index]!));
    return true;
  }

  createId() {
    this.createdIds.push(this.ids.createId());
    return this.createdIds.at(-1)!;
  }

  readDatabase<Result>(query: (executor: Executor) => PromiseLike<Result>) {
    return this.storage.runWithoutFault(() => this.app.database.read(query));
  }

  readRows<Table extends SQLiteTable>(table: Table) {
    return this.readDatabase((executor) => executor.select().from(table)) as Promise<Table['$inferSelect'][]>;
  }

  /** Returns a random row of `table` that satisfies `predicate`. The table must have an `id` column. */
  async pickRow<Table extends SQLiteTable>(
    table: Table,
    predicate: (row: Table['$inferSelect']) => boolean = () => true,
  ) {
    const rows = (await this.readRows(table)).filter(predicate);
    // The order of insertion follows PostgreSQL's row order, which a seed does not control.
    return this.context.random.pickItem(rows.sort((first, second) => (first.id! < second.id! ? -1 : 1)));
  }
}
