import type { FastifySchema, RouteOptions } from 'fastify';
import { jsonSchemaTransformer } from 'fastify-type-provider-yup';
import type { AnySchema } from 'yup';
import { accessOf } from '../http/access';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For the OpenAPI document: what the yup schemas lack, in JSON Schema. */
    openapi?: FastifySchema;
  }
}

interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
}

/** The converter invents defaults for objects, and leaves null out of enums. */
function mend(key: string, part: JsonSchema | null) {
  if (key === 'default') {
    return undefined;
  }
  return part?.enum && part.type?.includes('null')
    ? { ...part, enum: [...part.enum, null] }
    : part;
}

function toJsonSchemas(schema: FastifySchema): FastifySchema {
  const converted = jsonSchemaTransformer({ schema, url: '' }).schema;
  return JSON.parse(JSON.stringify(converted, mend));
}

export const toJsonSchema = (body: AnySchema) =>
  toJsonSchemas({ body }).body as object;

const refusal = { $ref: 'refusal#', description: 'A refusal' };

export function describeRoute({ schema = {}, config = {} }: RouteOptions) {
  const access = accessOf(config);
  const described = { ...toJsonSchemas(schema), ...config.openapi };
  return {
    ...described,
    tags: [access],
    security: access === 'public' ? [] : [{ [access]: [] }],
    response: { ...(described.response as object), default: refusal },
  };
}
