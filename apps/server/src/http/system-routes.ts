import { type ConditionalSchemaConverter, type JSONSchema, OpenAPIGenerator } from '@orpc/openapi';
import { API_PREFIX, contract } from '@restaurant-finder/domain';
import type { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Dependencies } from '../dependencies';

const arktypeConverter: ConditionalSchemaConverter = {
  condition: (schema) => schema?.['~standard'].vendor === 'arktype',
  convert(schema, { strategy }) {
    const arktypeSchema = schema as type.Any;
    const jsonSchema = (strategy === 'input' ? arktypeSchema.in : arktypeSchema.out).toJsonSchema({
      dialect: null,
      fallback: (context) => context.base,
    });
    return [true, jsonSchema as JSONSchema];
  },
};

function generateOpenApiDocument(): Promise<unknown> {
  return new OpenAPIGenerator({ schemaConverters: [arktypeConverter] }).generate(contract, {
    info: { title: 'Einkehr API', version: '1' },
    servers: [{ url: API_PREFIX }],
    security: [{}, { session: [] }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  });
}

export function registerSystemRoutes(app: FastifyInstance, { database }: Dependencies): void {
  let openApiDocument: Promise<unknown> | undefined;
  app.get(`${API_PREFIX}/openapi.json`, () => (openApiDocument ??= generateOpenApiDocument()));

  app.get(`${API_PREFIX}/health`, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
}
