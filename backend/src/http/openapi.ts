import { errorSchema } from '@countdown/core';
import { applyDecorators, HttpCode, type INestApplication } from '@nestjs/common';
import { ApiResponse, DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import * as z from 'zod';

const describe = (schema: z.ZodType): object => z.toJSONSchema(schema, { target: 'openapi-3.0' });

/** Sets a route's status and describes its reply. */
export const Replies = (status: number, schema?: z.ZodType): MethodDecorator =>
  applyDecorators(
    HttpCode(status),
    ApiResponse({ status, schema: schema && describe(schema) }),
    ApiResponse({ status: 'default', description: 'An error', schema: describe(errorSchema) }),
  );

/** The guard reads ids from the path, so Nest does not see them as a handler's parameters. */
function withPathParameters(document: OpenAPIObject): OpenAPIObject {
  for (const [path, operations] of Object.entries(document.paths)) {
    const inPath = [...path.matchAll(/{(\w+)}/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    }));
    for (const operation of Object.values(operations) as { parameters: { in: string }[] }[]) {
      operation.parameters = [
        ...inPath,
        ...operation.parameters.filter(parameter => parameter.in !== 'path'),
      ];
    }
  }
  return document;
}

export function serveOpenApi(app: INestApplication): void {
  const about = new DocumentBuilder()
    .setTitle('Vacation Countdown API')
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => cleanupOpenApiDoc(withPathParameters(SwaggerModule.createDocument(app, about))),
    {
      ui: false,
      raw: ['json'],
      jsonDocumentUrl: 'openapi.json',
    },
  );
}
