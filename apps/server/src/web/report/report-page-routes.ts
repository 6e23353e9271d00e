import { emailSchema, reportFieldsSchema } from '@setlist/protocol';
import type { FastifyError } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { prepareErrorReply } from '../../http/errors.ts';
import { getIpSubject } from '../../http/rate-limits.ts';
import { reportSharedPage } from '../../reports/send-reports.ts';
import type { WebServices } from '../../services.ts';
import { resolveShareLink } from '../../setlists/share-link-access.ts';
import { describeFormError } from '../form-errors.ts';
import { getLanguage } from '../language.ts';
import { sendPage } from '../page.ts';
import { sendUnavailableLinkPage } from '../share/unavailable-page.ts';
import { REPORT_MESSAGES } from './report-messages.ts';
import { buildReportPage, buildReportPath, buildReportSentPage } from './report-pages.ts';

export const REPORT_PAGE_PATH = buildReportPath(':token');

const paramsSchema = z.object({ token: z.string() });
/** Accepts any text, so that an invalid form is shown again with what was typed. */
const typedFormSchema = z.object({
  reason: z.string().default(''),
  details: z.string().default(''),
  email: z.string().trim().default(''),
});
const validFormSchema = reportFieldsSchema.extend({ email: emailSchema.or(z.literal('')) });

export const reportPageRoutes: FastifyPluginAsyncZod<{ services: WebServices }> = async (
  server,
  { services },
) => {
  const { database, clock, operatorEmail } = services;
  if (!operatorEmail) return;

  server.route({
    method: 'GET',
    url: REPORT_PAGE_PATH,
    schema: { params: paramsSchema },
    handler: async (request, reply) => {
      const { token } = request.params;
      const access = await resolveShareLink(database, token, clock.getTime());
      if (!access) return sendUnavailableLinkPage(reply);
      return sendPage(reply, buildReportPage(request, { token, setlistName: access.setlist.name }));
    },
  });

  server.route({
    method: 'POST',
    url: REPORT_PAGE_PATH,
    schema: { params: paramsSchema, body: typedFormSchema },
    handler: async (request, reply) => {
      const { token } = request.params;
      const access = await resolveShareLink(database, token, clock.getTime());
      if (!access) return sendUnavailableLinkPage(reply);

      const { setlist } = access;
      const state = { token, setlistName: setlist.name, values: request.body };
      const form = validFormSchema.safeParse(request.body);
      if (!form.success) {
        const invalidFieldNames = form.error.issues.flatMap(({ path }) => path);
        return sendPage(reply.code(400), buildReportPage(request, { ...state, invalidFieldNames }));
      }
      try {
        const reporter = { reporterEmail: form.data.email || undefined, ipSubject: getIpSubject(request.ip) };
        await reportSharedPage(services, { ...form.data, ...reporter, setlist, token });
        return sendPage(reply, buildReportSentPage(request, token));
      } catch (error) {
        const language = getLanguage(request);
        const apiError = prepareErrorReply(error as FastifyError, request, reply);
        const formError = describeFormError(apiError, language, REPORT_MESSAGES[language].sendFailed);
        return sendPage(reply, buildReportPage(request, { ...state, formError }));
      }
    },
  });
};
