import {
  START_REQUEST_ID,
  type PageFailureCode,
  type PageMessage,
  type PageRequest,
  type PageViewHandle,
} from './page-protocol.ts';

/** A page of a scan at 600 dpi takes several seconds on an old phone. */
export const REQUEST_TIMEOUT_MS = 30_000;
/** The timeout counts ticks, which stop while the system suspends the app and the page. Elapsed time does not. */
const TICK_MS = 1000;

export class PageError extends Error {
  readonly code: PageFailureCode;

  constructor(code: PageFailureCode, detail: string) {
    super(`The PDF page failed with ${code}: ${detail}`);
    this.code = code;
  }
}

interface PendingRequest {
  resolve: (result: unknown) => void;
  reject: (error: PageError) => void;
  timer: ReturnType<typeof setInterval>;
}

/** The link to one instance of the page. Once it has ended, every request fails. */
export interface PageConnection {
  attachView: (handle: PageViewHandle | null) => void;
  receiveMessage: (json: string) => void;
  /** Waits for the page to start, sends `request`, and resolves with its result. */
  sendRequest(request: PageRequest): Promise<unknown>;
  hasPendingRequests(): boolean;
  end(detail: string): void;
}

/** Creates a connection that ends, and calls `onEnd`, when the page fails to start or misses a timeout. */
export function createPageConnection(onEnd: () => void): PageConnection {
  const pendingRequests = new Map<number, PendingRequest>();
  let view: PageViewHandle | null = null;
  let lastRequestId = START_REQUEST_ID;
  let endError: PageError | undefined;

  function endWithError(error: PageError): void {
    if (endError) return;
    endError = error;
    for (const { reject, timer } of pendingRequests.values()) {
      clearInterval(timer);
      reject(error);
    }
    pendingRequests.clear();
    onEnd();
  }

  function end(detail: string): void {
    endWithError(new PageError('pdfReaderNotResponding', detail));
  }

  function waitForAnswer(requestId: number): Promise<unknown> {
    return new Promise((resolve, reject) => {
      let remainingMs = REQUEST_TIMEOUT_MS;
      const timer = setInterval(() => {
        remainingMs -= TICK_MS;
        if (remainingMs <= 0) end(`request ${requestId} had no answer in ${REQUEST_TIMEOUT_MS} ms`);
      }, TICK_MS);
      pendingRequests.set(requestId, { resolve, reject, timer });
    });
  }

  const startup = waitForAnswer(START_REQUEST_ID).catch(endWithError);

  return {
    attachView(handle) {
      view = handle;
    },
    receiveMessage(json) {
      const message: PageMessage = JSON.parse(json);
      const request = pendingRequests.get(message.requestId);
      pendingRequests.delete(message.requestId);
      clearInterval(request?.timer);
      if (message.type === 'result') request?.resolve(message.result);
      else request?.reject(new PageError(message.code, message.detail));
    },
    async sendRequest(request) {
      await startup;
      if (endError) throw endError;
      const requestId = ++lastRequestId;
      const answer = waitForAnswer(requestId);
      view?.sendRequest(requestId, request);
      return answer;
    },
    hasPendingRequests: () => pendingRequests.size > 0,
    end,
  };
}
