import type { ImportFile } from '@setlist/song-formats';
import { ImportError } from '@setlist/song-formats/import-error';
import { IMPORT_LIMITS } from '@setlist/song-formats/import-limits';

import { createEmitter } from '../emitter.ts';
import { decodeBase64, encodeBase64 } from './base64.ts';
import { PageError, createPageConnection, type PageConnection } from './page-connection.ts';
import type { DocumentRequest, PageResults } from './page-protocol.ts';
import type { PdfDocument, PdfReader } from './pdf-reader.ts';

/** Each chunk is acknowledged before the next, so the bridge never holds more than one. */
export const CHUNK_BYTES = 512 * 1024;
/** The page outlives its last document by this long, so that the files of one import share its start-up. */
export const IDLE_TIMEOUT_MS = 10_000;

/** One instance of the page. */
interface PageInstance {
  id: number;
  html: string;
  connection: PageConnection;
  documentIds: Set<number>;
  idleTimer?: ReturnType<typeof setTimeout>;
}

export interface PageClient extends Pick<PdfReader, 'openDocument'> {
  /** Returns the instance that must be mounted, if any. */
  getInstance: () => PageInstance | undefined;
  subscribe: (listener: () => void) => () => void;
}

function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(signal.reason);
    signal.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).then(() => signal.removeEventListener('abort', handleAbort));
  });
}

function closeDocument(instance: PageInstance, documentId: number): void {
  const { connection, documentIds } = instance;
  if (!documentIds.delete(documentId)) return;
  // The page may be busy with an aborted request for long, which would make the next file time out.
  if (documentIds.size === 0 && connection.hasPendingRequests())
    return connection.end('its document was closed');
  connection
    .sendRequest({ type: 'close', documentId })
    .catch(() => connection.end('a document did not close'));
  if (documentIds.size === 0)
    instance.idleTimer = setTimeout(() => connection.end('it was idle'), IDLE_TIMEOUT_MS);
}

async function openInInstance(
  instance: PageInstance,
  documentId: number,
  { fileName, bytes }: ImportFile,
  signal: AbortSignal,
): Promise<PdfDocument> {
  async function sendRequest<Request extends DocumentRequest>(
    request: Request,
  ): Promise<PageResults[Request['type']]> {
    signal.throwIfAborted();
    try {
      const answer = instance.connection.sendRequest({ ...request, documentId });
      return (await rejectOnAbort(answer, signal)) as PageResults[Request['type']];
    } catch (error) {
      throw error instanceof PageError ? new ImportError(error.code, fileName, { cause: error }) : error;
    }
  }

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const base64 = encodeBase64(bytes.subarray(offset, offset + CHUNK_BYTES));
    await sendRequest({ type: 'writeChunk', byteCount: bytes.length, offset, base64 });
  }
  const pageCount = await sendRequest({ type: 'open' });
  if (pageCount > IMPORT_LIMITS.pdfPages)
    throw new ImportError('tooManyPages', fileName, { limit: IMPORT_LIMITS.pdfPages });
  return {
    pageCount,
    readPage: (pageIndex) => sendRequest({ type: 'readPage', pageIndex }),
    async renderPage(pageIndex, options) {
      const { base64, ...size } = await sendRequest({ type: 'renderPage', pageIndex, ...options });
      return { ...size, bytes: decodeBase64(base64) };
    },
    close: () => closeDocument(instance, documentId),
  };
}

/** Opens documents in one instance of the page. An instance that fails is replaced for the next document. */
export function createPageClient(loadHtml: () => Promise<string>): PageClient {
  const { subscribe, emit } = createEmitter<undefined>();
  let instance: PageInstance | undefined;
  let lastId = 0;

  function setInstance(nextInstance: PageInstance | undefined): void {
    instance = nextInstance;
    emit(undefined);
  }

  function startInstance(html: string): PageInstance {
    const connection = createPageConnection(() => setInstance(undefined));
    const newInstance = { id: ++lastId, html, connection, documentIds: new Set<number>() };
    setInstance(newInstance);
    return newInstance;
  }

  return {
    getInstance: () => instance,
    subscribe,
    async openDocument(file, signal) {
      const { fileName, bytes } = file;
      if (bytes.length > IMPORT_LIMITS.pdfBytes)
        throw new ImportError('tooLarge', fileName, { limit: IMPORT_LIMITS.pdfBytes });
      const html = instance?.html ?? (await loadHtml());
      const openInstance = instance ?? startInstance(html);
      const documentId = ++lastId;
      clearTimeout(openInstance.idleTimer);
      openInstance.documentIds.add(documentId);
      try {
        return await openInInstance(openInstance, documentId, file, signal);
      } catch (error) {
        closeDocument(openInstance, documentId);
        throw error;
      }
    },
  };
}
