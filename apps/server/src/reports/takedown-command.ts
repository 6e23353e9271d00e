import { idSchema } from '@setlist/protocol';
import { z } from 'zod';

import { exitWithError } from '../operations/exit.ts';
import { runWithWriteServices } from '../operations/write-command.ts';
import { DEFAULT_STORAGE_LIMITS } from '../sync/quotas/storage-limits.ts';
import { TAKEDOWNS } from './takedown.ts';

const argumentsSchema = z.tuple([z.enum(['song', 'link', 'user']), idSchema]);

async function runTakedownCommand(args: string[]): Promise<void> {
  const { data } = argumentsSchema.safeParse(args);
  if (!data)
    throw new Error('Usage: npm run takedown -- song <song id> | link <setlist id> | user <user id>');
  const [kind, id] = data;
  const outcome = await runWithWriteServices((services) =>
    TAKEDOWNS[kind]({ ...services, storageLimits: DEFAULT_STORAGE_LIMITS }, id),
  );
  console.log(outcome);
}

await runTakedownCommand(process.argv.slice(2)).catch(exitWithError);
