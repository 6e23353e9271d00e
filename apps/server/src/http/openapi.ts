import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import {
  API_PATHS,
  clientMessageSchema,
  documentSchema,
  errorResponseSchema,
  idSchema,
  mutationSchema,
  serverMessageSchema,
  timestampSchema,
} from '@setlist/protocol';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

const schemaRegistry = z
  .registry<{ id: string }>()
  .add(idSchema, { id: 'Id' })
  .add(timestampSchema, { id: 'Timestamp' })
  .add(errorResponseSchema, { id: 'Error' })
  .add(documentSchema, { id: 'Document' })
  .add(mutationSchema, { id: 'Mutation' })
  .add(clientMessageSchema, { id: 'ClientMessage' })
  .add(serverMessageSchema, { id: 'ServerMessage' });

export const OPENAPI_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: {
      title: 'Chord Sheet Setlist API',
      version: '1.0.0',
      description: `GET ${API_PATHS.live} is a WebSocket that carries ClientMessage and ServerMessage as JSON text.`,
    },
    components: { securitySchemes: { authToken: { type: 'http', scheme: 'bearer' } } },
    security: [{ authToken: [] }],
  },
  transform: createJsonSchemaTransform({ schemaRegistry }),
  transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
};
