import { Type } from '@sinclair/typebox';
import { IdParams } from '../../lib/schemas.js';
import {
  loadStatement,
  resendStatementEmail,
  STATEMENT_TYPES,
} from './service.js';
import { FILE_FORMATS, renderStatementFile } from './views/files.js';

export default async function registerStatementRoutes(app) {
  for (const typeName of Object.keys(STATEMENT_TYPES)) {
    for (const extension of Object.keys(FILE_FORMATS)) {
      registerDownloadRoute(app, typeName, extension);
    }
    registerEmailRoute(app, typeName);
  }
}

function registerDownloadRoute(app, typeName, extension) {
  const content = {
    [FILE_FORMATS[extension].contentType]: {
      schema: Type.String({ format: 'binary' }),
    },
  };
  app.get(
    `/admin/${typeName}s/:id/statement.${extension}`,
    {
      schema: {
        tags: [`Admin: ${typeName}s`],
        summary: `Download a ${typeName}'s statement as ${extension.toUpperCase()}`,
        params: IdParams,
        response: { 200: { description: 'The statement', content } },
      },
    },
    async ({ params: { id } }, reply) => {
      const statement = await loadStatement(app, { typeName, id });
      const file = await renderStatementFile(statement, extension);
      return reply
        .type(file.contentType)
        .header('content-disposition', `attachment; filename=${file.filename}`)
        .send(file.content);
    },
  );
}

function registerEmailRoute(app, typeName) {
  app.post(
    `/admin/${typeName}s/:id/email`,
    {
      schema: {
        tags: [`Admin: ${typeName}s`],
        summary: `Email a ${typeName}'s statement again, to the current contactEmail`,
        params: IdParams,
        response: { 202: Type.Object({ contactEmail: Type.String() }) },
      },
    },
    async ({ params: { id } }, reply) =>
      reply.code(202).send(await resendStatementEmail(app, { typeName, id })),
  );
}
