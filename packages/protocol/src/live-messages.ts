import { z } from 'zod';

import { documentIdSchema } from './documents.ts';

export const clientMessageSchema = z.discriminatedUnion('type', [
  // The first message of a socket. The token is not part of the URL, which proxies log.
  z.object({ type: z.literal('authenticate'), authToken: z.string() }),
  z.object({ type: z.literal('ping') }),
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
  // The answer to `authenticate`. The socket receives every later change.
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('documentsChanged'), documentIds: z.array(documentIdSchema) }),
  z.object({ type: z.literal('manifestChanged') }),
]);

export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
