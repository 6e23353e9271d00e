import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { waitUntil } from './wait-until.ts';

export const MAIN_PATH = fileURLToPath(new URL('../src/main.ts', import.meta.url));

/** Starts the production entry on a free loopback port. `settings` needs DATABASE_URL and SMTP_URL. */
export async function startProductionProcess(settings: Record<string, string>) {
  const env = {
    NODE_ENV: 'production' as const,
    AUTH_SECRET: 'x'.repeat(32),
    MAIL_FROM: 'Setlist <codes@example.com>',
    PORT: '0',
    ...settings,
  };
  const child = spawn(process.execPath, [MAIN_PATH], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await waitUntil(() => output.includes('Server listening')).catch((error) => {
    child.kill('SIGKILL');
    throw error;
  });
  return { child, url: output.match(/http:\/\/127\.0\.0\.1:\d+/)![0] };
}
