import { createServer } from 'node:http';
import sirv from 'sirv';
import { PREVIEW_OUTPUT_DIRECTORY } from './export-preview.ts';
import { listenOnLoopback } from './listen-on-loopback.ts';

/** Serves the exported preview. It stands for the installed app, so it stays reachable when the API is not. */
export async function startPreviewServer() {
  const server = createServer(sirv(PREVIEW_OUTPUT_DIRECTORY, { single: true, maxAge: 3600 }));
  return { url: await listenOnLoopback(server), close: () => server.close().closeAllConnections() };
}
