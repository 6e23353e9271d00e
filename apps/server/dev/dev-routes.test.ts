import fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { addDevRoutes } from './dev-routes.ts';
import { createInMemoryMailer } from './in-memory-mailer.ts';

async function requestSignInCode(remoteAddress: string) {
  const server = fastify().setValidatorCompiler(validatorCompiler);
  await addDevRoutes(server, { ...createInMemoryMailer(), findSignInCode: () => '123456' });
  const headers = { 'x-forwarded-for': '127.0.0.1' };
  return server.inject({ url: '/dev/sign-in-code?email=ana@example.com', remoteAddress, headers });
}

test.each(['127.0.0.1', '::1', '::ffff:127.0.0.1'])('a sign-in code is served to %s', async (address) => {
  expect((await requestSignInCode(address)).json()).toEqual({ code: '123456' });
});

test.each(['192.168.1.20', '::ffff:192.168.1.20', 'fd00::1'])(
  'a sign-in code is not served to %s',
  async (address) => {
    expect((await requestSignInCode(address)).statusCode).toBe(404);
  },
);
