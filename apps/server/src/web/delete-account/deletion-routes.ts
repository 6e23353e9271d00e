import { authTokenRequestSchema, emailSchema } from '@setlist/protocol';
import type { FastifyError, FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { deleteAccountWithCode } from '../../account/delete-account.ts';
import { sendEmailCode } from '../../auth/email-codes.ts';
import { prepareErrorReply } from '../../http/errors.ts';
import { getIpSubject } from '../../http/rate-limits.ts';
import type { WebServices } from '../../services.ts';
import { describeFormError } from '../form-errors.ts';
import { getLanguage } from '../language.ts';
import { sendPage, type Page } from '../page.ts';
import { DELETION_MESSAGES } from './deletion-messages.ts';
import { buildCodePage, buildDonePage, buildEmailPage, DELETE_ACCOUNT_PATH } from './deletion-pages.ts';

const formSchema = z.object({
  step: z.enum(['sendCode', 'resendCode', 'deleteAccount']).default('sendCode'),
  email: z.string(),
  code: authTokenRequestSchema.shape.code.default(''),
});

type DeletionForm = z.infer<typeof formSchema>;

async function sendDeletionCode(
  services: WebServices,
  reply: FastifyReply,
  form: DeletionForm,
): Promise<Page> {
  const { request } = reply;
  const { email } = form;
  const language = getLanguage(request);
  const isResent = form.step === 'resendCode';
  try {
    await services.rateLimiter.countRequest('signInCodesPerIp', getIpSubject(request.ip));
    await sendEmailCode(services, 'deletionCode', { email, language });
    return buildCodePage(request, { email, isResent });
  } catch (error) {
    const apiError = prepareErrorReply(error as FastifyError, request, reply);
    const formError = describeFormError(apiError, language, DELETION_MESSAGES[language].sendFailed);
    // After a failed resend the earlier code is still valid.
    return (isResent ? buildCodePage : buildEmailPage)(request, { email, formError });
  }
}

async function confirmDeletion(
  services: WebServices,
  reply: FastifyReply,
  form: DeletionForm,
): Promise<Page> {
  const { request } = reply;
  const { email } = form;
  const language = getLanguage(request);
  const messages = DELETION_MESSAGES[language];
  try {
    await services.rateLimiter.countRequest('signInAttemptsPerIp', getIpSubject(request.ip));
    await deleteAccountWithCode(services, form);
    return buildDonePage(request, email);
  } catch (error) {
    const apiError = prepareErrorReply(error as FastifyError, request, reply);
    if (apiError.code === 'wrongCode' || apiError.code === 'expiredCode') {
      return buildCodePage(request, { email, fieldError: messages[apiError.code] });
    }
    const formError = describeFormError(apiError, language, messages.deleteFailed);
    return buildCodePage(request, { email, formError });
  }
}

/** Every step posts to the one path, so that no URL holds the address or the code. */
export const deletionRoutes: FastifyPluginAsyncZod<{ services: WebServices }> = async (
  server,
  { services },
) => {
  server.route({
    method: 'GET',
    url: DELETE_ACCOUNT_PATH,
    handler: async (request, reply) => sendPage(reply, buildEmailPage(request, { email: '' })),
  });

  server.route({
    method: 'POST',
    url: DELETE_ACCOUNT_PATH,
    schema: { body: formSchema },
    handler: async (request, reply) => {
      const email = emailSchema.safeParse(request.body.email).data;
      if (!email) {
        const fieldError = DELETION_MESSAGES[getLanguage(request)].invalidEmail;
        return sendPage(reply.code(400), buildEmailPage(request, { email: request.body.email, fieldError }));
      }
      const runStep = request.body.step === 'deleteAccount' ? confirmDeletion : sendDeletionCode;
      return sendPage(reply, await runStep(services, reply, { ...request.body, email }));
    },
  });
};
