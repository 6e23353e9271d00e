import { MIN_PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@setlist/protocol';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../http/errors.ts';

/** The first release sends no version. */
const versionSchema = z.coerce.number().int().default(1);

export function getProtocolVersion(request: FastifyRequest): number {
  const version = versionSchema.safeParse(request.headers[PROTOCOL_VERSION_HEADER]).data;
  if (version === undefined)
    throw new ApiError('invalidRequest', `${PROTOCOL_VERSION_HEADER} must be an integer`);
  return version;
}

export async function requireSupportedProtocol(request: FastifyRequest): Promise<void> {
  const version = getProtocolVersion(request);
  if (version >= MIN_PROTOCOL_VERSION) return;
  throw new ApiError(
    'upgradeRequired',
    `${PROTOCOL_VERSION_HEADER} must be at least ${MIN_PROTOCOL_VERSION}, received ${version}`,
  );
}
