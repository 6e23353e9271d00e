import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { prepareErrorReply, sendError, type ApiError } from '../http/errors.ts';
import { renderNotice } from './components.ts';
import { ERROR_MESSAGES } from './error-messages.ts';
import { getLanguage } from './language.ts';
import { sendPage } from './page.ts';

const ICONS = {
  notFound: 'search-x',
  rateLimited: 'hourglass',
  invalidRequest: 'circle-alert',
  serverError: 'server-crash',
};

function getErrorKind(statusCode: number): keyof typeof ICONS {
  if (statusCode === 404) return 'notFound';
  if (statusCode === 429) return 'rateLimited';
  return statusCode < 500 ? 'invalidRequest' : 'serverError';
}

/** Sends the page for the status of `error`. It shows nothing of the error's message. */
export function sendErrorPage(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  prepareErrorReply(error, request, reply);
  const kind = getErrorKind(reply.statusCode);
  const { title, body } = ERROR_MESSAGES[getLanguage(request)][kind];
  sendPage(reply, { title, content: renderNotice({ icon: ICONS[kind], title, body }) });
}

/** For a request that matched no route: a browser gets a page, and any other client the API's JSON. */
export function sendNegotiatedError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const send = request.headers.accept?.includes('text/html') ? sendErrorPage : sendError;
  send(error, request, reply);
}
