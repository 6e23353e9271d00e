import type { Language } from '@setlist/protocol';
import type { FastifyReply } from 'fastify';

import { renderNotice } from '../components.ts';
import { getLanguage } from '../language.ts';
import { sendPage } from '../page.ts';

const MESSAGES: Record<Language, { title: string; body: string }> = {
  en: {
    title: 'This link is not active',
    body: 'It may have expired or been turned off, or part of the address is missing. Ask whoever sent it for a new one.',
  },
  pt: {
    title: 'Este link não está ativo',
    body: 'Ele pode ter expirado ou sido desativado, ou falta uma parte do endereço. Peça um novo a quem enviou.',
  },
};

/** Sends the one answer to an expired, a revoked and an unknown token, so that none can be told from another. */
export function sendUnavailableLinkPage(reply: FastifyReply): FastifyReply {
  const { title, body } = MESSAGES[getLanguage(reply.request)];
  return sendPage(reply.code(404), { title, content: renderNotice({ icon: 'unlink', title, body }) });
}
