// Starts the development server in this process, and the browser preview in a child process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { exitWithError } from '../apps/server/src/operations/exit.ts';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, MOBILE_DIRECTORY } from './expo-cli.ts';

const LOOPBACK_HOST = '127.0.0.1';
/** Lines that Expo prints at every start or page load, and that no setting turns off. */
const HIDDEN_NOTICES = [
  'Skipping TypeScript setup',
  'Waiting on http',
  'Logs for your project',
  'Download the React DevTools',
];

/** Returns the port that `variableName` sets, or `defaultPort`. Exits if it cannot be bound on `host`. */
async function readFreePort(variableName: string, defaultPort: number, host: string): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  try {
    const server = createServer().listen(port, host);
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch (error) {
    exitWithError(`${error}. Free that address, or set another ${variableName} in .env.`);
  }
  return port;
}

function printPreviewOutput(output: Readable): void {
  createInterface(output).on('line', (line) => {
    if (line !== '' && !HIDDEN_NOTICES.some((notice) => line.includes(notice))) console.log(line);
  });
}

// `--env-file-if-exists` would print a notice when there is none.
if (existsSync('.env')) process.loadEnvFile();

const host = process.env.HOST || LOOPBACK_HOST;
const port = await readFreePort('PORT', 3000, host);
const previewPort = await readFreePort('PREVIEW_PORT', 8081, LOOPBACK_HOST);

await import('../apps/server/dev/main.ts');

// The EXPO_PUBLIC_API_URL in .env is the phone's. The preview always uses the server that was started above.
const previewApiUrl = `http://${host === '0.0.0.0' ? LOOPBACK_HOST : host}:${port}`;
const previewArguments = [EXPO_CLI_PATH, 'start', 'dev', '--localhost', '--port', String(previewPort)];
const preview = spawn(process.execPath, previewArguments, {
  cwd: MOBILE_DIRECTORY,
  env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: previewApiUrl },
  stdio: ['ignore', 'pipe', 'pipe'],
});
printPreviewOutput(preview.stdout);
printPreviewOutput(preview.stderr);
for (const event of ['SIGINT', 'SIGTERM', 'exit']) process.on(event, () => preview.kill());
preview.on('exit', (exitCode) => process.exit(exitCode ?? 0));

const previewUrl = `http://localhost:${previewPort}`;
console.log(`Preview: ${previewUrl} (in a phone-sized frame: ${previewUrl}/phone.html)`);
console.log('Sign-in codes are printed here. Ctrl-C stops everything.\n');
