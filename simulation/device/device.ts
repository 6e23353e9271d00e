import type { Credential, MutationInput } from '@setlist/protocol';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Executor } from '../../apps/mobile/src/database/database.ts';
import type { SongRow } from '../../apps/mobile/src/database/view-tables.ts';
import { AppProcess, type Platform } from './app-process.ts';
import { FaultyStorage, InjectedStorageError } from './faulty-storage.ts';
import type { Network } from '../network/network.ts';
import { Random } from '../random.ts';
import type { RunContext } from '../run-context.ts';

/** One phone: what outlives its app process. */
export class Device implements Platform {
  readonly name: string;
  readonly email: string;
  readonly ids: Random;
  readonly network: Network;
  readonly storage = new FaultyStorage();
  isOnline = true;
  clockOffsetMs = 0;
  credential!: Credential;
  app!: AppProcess;
  /** The song as it was when the editor was opened. */
  editorBase: SongRow | undefined;

  private readonly context: RunContext;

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

  async launchApp(profile?: Parameters<AppProcess['start']>[1]) {
    this.app?.kill();
    this.app = new AppProcess(this.context, this);
    this.storage.hasInjectedFault = false;
    await this.storage.runWithoutFault(() => this.app.start(this.credential, profile));
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.app.reportConnectivity();
  }

  /** Returns false when an injected fault prevented the save. */
  async commitMutations(...inputs: MutationInput[]) {
    try {
      await this.app.commitMutations(inputs);
      return true;
    } catch (error) {
      const isInjected = [error, (error as Error).cause].some(
        (cause) => cause instanceof InjectedStorageError,
      );
      if (!isInjected) throw error;
      return false;
    }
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
