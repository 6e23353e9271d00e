import { LogController, type FastifyRequest, type FastifyServerOptions, type LogLevel } from 'fastify';

export interface LoggingOptions {
  level: LogLevel;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

type LoggedError = { type: string; message: string; stack: string; code?: unknown; cause?: LoggedError };

/** Omits the message, in which PostgreSQL, Drizzle and SMTP servers quote parameters and addresses. */
function serializeError(error: Error): LoggedError {
  const { message, stack = '', cause } = error;
  const messageIndex = stack.indexOf(message);
  return {
    type: error.constructor.name,
    message: '[omitted]',
    stack: messageIndex === -1 ? '' : stack.slice(messageIndex + message.length),
    code: 'code' in error ? error.code : undefined,
    cause: cause instanceof Error ? serializeError(cause) : undefined,
  };
}

/** Logs the route pattern, because a URL can hold a title, a token or an invite code. */
function serializeRequest(request: FastifyRequest): { method: string; route: string | undefined } {
  return { method: request.method, route: request.routeOptions.url };
}

/** Replaces the lines in which Fastify quotes a request's URL or an error's message. */
export class RedactingLogController extends LogController {
  override routeNotFound(request: FastifyRequest): void {
    request.log.info('route not found');
  }

  override defaultErrorLog(error: Error, request: FastifyRequest): void {
    request.log.error({ err: error }, 'error handler failed');
  }

  override replyAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ err: error }, 'reply was already sent');
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ err: error }, 'headers were already sent');
  }
}

/** Returns logger options under which no title, lyric, email address, code or token is written. */
export function buildLoggerOptions(options: LoggingOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: { req: serializeRequest, err: serializeError },
    // @fastify/websocket logs the URL of an upgrade request to an HTTP route as `path`.
    redact: ['path'],
  };
}
