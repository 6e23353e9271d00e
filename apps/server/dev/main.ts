import { formatCode } from '@setlist/protocol';

import { readPublicUrl } from '../src/configuration.ts';
import { closeOnSignal, exitWithError } from '../src/operations/exit.ts';
import { DEFAULT_DATABASE_URL } from './databases.ts';
import { DEMO_EMAIL } from './demo/users.ts';
import { startDevServer } from './dev-server.ts';

const CODE_NAMES = { signInCode: 'Sign-in code', deletionCode: 'Deletion code' };

const server = await startDevServer({
  databaseUrl: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  host: process.env.HOST || undefined,
  port: Number(process.env.PORT || 3000),
  publicUrl: readPublicUrl(process.env),
  shouldSeedDemoData: true,
  onCode: ({ kind, email, code }) => console.log(`${CODE_NAMES[kind]} for ${email}: ${formatCode(code)}`),
  onReport: ({ operatorEmail, text }) => console.log(`Report to ${operatorEmail}:\n${text}`),
}).catch(exitWithError);

closeOnSignal(server.close);
console.log(`Server: ${server.url}\nDemo account: ${DEMO_EMAIL}`);
