/** A request of an app. `body` is parsed JSON. */
export interface AppRequest<Body = unknown> {
  userId: string;
  installationId: string;
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  headers: Record<string, string>;
  body: Body;
  /** By the simulation's clock. */
  sentAt: number;
}

/** A response to an app. `body` is parsed JSON, and undefined if there is none. */
export interface AppResponse<Body = unknown> {
  status: number;
  body: Body;
}
