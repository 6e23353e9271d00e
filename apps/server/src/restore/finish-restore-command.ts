import { parseArgs } from 'node:util';

import { idSchema } from '@setlist/protocol';

import { exitWithError } from '../operations/exit.ts';
import { runWithWriteServices } from '../operations/write-command.ts';
import { finishRestore } from './finish-restore.ts';

async function runFinishRestoreCommand(args: string[]): Promise<void> {
  const { positionals: deletedUserIds, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'transferred-band': { type: 'string', multiple: true, default: [] } },
  });
  const transferredBandIds = values['transferred-band'];
  if (!idSchema.array().safeParse([...deletedUserIds, ...transferredBandIds]).success) {
    throw new Error('Usage: npm run restore:finish -- [id of a deleted user]... [--transferred-band id]...');
  }

  const deletedCount = await runWithWriteServices((services) =>
    finishRestore(services, deletedUserIds, transferredBandIds),
  );
  console.log(`Revoked every token and invite code. Accounts deleted again: ${deletedCount}.`);
}

await runFinishRestoreCommand(process.argv.slice(2)).catch(exitWithError);
