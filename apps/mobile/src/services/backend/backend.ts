import type {
  AuthTokenRequest,
  AuthTokenResponse,
  BandTransferRequest,
  CalendarFeed,
  CalendarFeedRequest,
  ClientMessage,
  DocumentQueryResult,
  ErrorCode,
  Invite,
  JoinBandResult,
  LostMutations,
  Manifest,
  MissingPages,
  MutationBatch,
  MutationResult,
  PageAddress,
  ServerMessage,
  ShareLinkRevocation,
  SignInCodeRequest,
  SongReport,
} from '@setlist/protocol';

/** `offline` also covers a response that is not the server's, such as a Wi-Fi login page. */
export type BackendErrorCode = ErrorCode | 'offline' | 'timeout';

export class BackendError extends Error {
  override readonly name = 'BackendError';
  readonly code: BackendErrorCode;
  readonly retryAfterSeconds: number | undefined;
  /** True if the request's content may be the cause, as for the status 403 or 413 from a proxy. */
  readonly isRefusal: boolean;

  constructor(
    code: BackendErrorCode,
    options: ErrorOptions & { retryAfterSeconds?: number; isRefusal?: boolean } = {},
  ) {
    super(`Request failed with code ${code}`, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
    this.isRefusal = options.isRefusal ?? false;
  }
}

export interface LiveSocketHandlers {
  onMessage(message: ServerMessage): void;
  /** Not called after `LiveSocket.close`. */
  onClose(): void;
}

export interface LiveSocket {
  /** May be called only after the `ready` message. */
  sendMessage(message: ClientMessage): void;
  close(): void;
}

/** The app's server. Each request rejects with a `BackendError`. */
export interface Backend {
  requestSignInCode(request: SignInCodeRequest): Promise<void>;
  createAuthToken(request: AuthTokenRequest): Promise<AuthTokenResponse>;
  revokeAuthToken(authToken: string): Promise<void>;
  deleteAccount(authToken: string): Promise<void>;
  sendMutations(authToken: string, batch: MutationBatch): Promise<MutationResult[]>;
  findLostMutations(authToken: string, acceptedIds: string[]): Promise<LostMutations>;
  /** Resolves with undefined when the manifest has `etag`. */
  fetchManifest(authToken: string, etag: string): Promise<Manifest | undefined>;
  /** Rejects with `notFound` unless the documents hold the effects of all `acceptedMutationIds`. */
  queryDocuments(
    authToken: string,
    documentIds: string[],
    acceptedMutationIds?: string[],
  ): Promise<DocumentQueryResult>;
  fetchMissingPages(authToken: string): Promise<MissingPages>;
  /** Rejects with `notFound` until the server's song lists the page, and with `limitExceeded` at the quota. */
  uploadPageImage(authToken: string, address: PageAddress, bytes: Uint8Array): Promise<void>;
  /** The caller must check the hash, because a Wi-Fi login page also answers with status 200. */
  downloadPageImage(authToken: string, address: PageAddress): Promise<Uint8Array>;
  /** Counts as an attempt to join. */
  queryInvite(authToken: string, inviteCode: string): Promise<Invite>;
  joinBand(authToken: string, inviteCode: string): Promise<JoinBandResult>;
  regenerateInviteCode(authToken: string, bandId: string): Promise<void>;
  transferBand(authToken: string, request: BandTransferRequest): Promise<void>;
  /** Succeeds also when the setlist has a live link already. The link arrives in the setlist's document. */
  createShareLink(authToken: string, setlistId: string): Promise<void>;
  revokeShareLink(authToken: string, revocation: ShareLinkRevocation): Promise<void>;
  reportSong(authToken: string, report: SongReport): Promise<void>;
  fetchCalendarFeed(authToken: string): Promise<CalendarFeed>;
  /** Replaces the address of an existing feed. */
  createCalendarFeed(authToken: string, request: CalendarFeedRequest): Promise<CalendarFeed>;
  deleteCalendarFeed(authToken: string): Promise<CalendarFeed>;
  openLiveSocket(authToken: string, handlers: LiveSocketHandlers): LiveSocket;
}
