import { LIMITS, type ErrorCode } from '@setlist/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  wrongCode: 400,
  expiredCode: 400,
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  invalidInviteCode: 404,
  bandFull: 409,
  limitExceeded: 409,
  tooLarge: 413,
  upgradeRequired: 426,
  rateLimited: 429,
  serverError: 500,
};

/** A refusal whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new ApiError('tooLarge', `request body exceeds ${LIMITS.requestBytes} bytes`);
  if (statusCode < 500) return new ApiError('invalidRequest', error.message);
  return new ApiError('serverError', 'Internal server error');
}

/** Logs `error` if it is the server's fault, and sets the status and headers of `reply`. Returns what may be sent. */
export function prepareErrorReply(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): ApiError {
  const apiError = convertToApiError(error);
  const { code, retryAfterSeconds } = apiError;
  // A client that disconnects closes the stream of its response.
  const isAborted = reply.raw.destroyed && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (code === 'serverError' && !isAborted) request.log.error({ err: error }, 'request failed');
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(STATUS_BY_CODE[code]);
  return apiError;
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } = prepareErrorReply(error, request, reply);
  reply.send({ code, error: message, retryAfterSeconds });
}
