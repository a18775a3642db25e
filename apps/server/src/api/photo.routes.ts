import { checkpointSchema, MAX_PHOTO_BYTES, PHOTO_TYPE, photoParamsSchema, receiptSchema } from '@hei/shared';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../services/context';
import { readPhoto, storePhoto } from '../services/photos';
import type { Api } from './api.types';

export async function photoRoutes(api: Api, { database }: ServerContext): Promise<void> {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(PHOTO_TYPE, { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  api.put(
    '/photos/:hash',
    {
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: `Store the ${PHOTO_TYPE} body under its SHA-256`,
        params: photoParamsSchema,
        querystring: checkpointSchema,
        response: { 200: receiptSchema },
      },
    },
    ({ person, query, params, body = new Uint8Array() }) =>
      storePhoto(database, person, query, { hash: params.hash, bytes: body as Uint8Array }),
  );

  api.get(
    '/photos/:hash',
    { schema: { summary: `The ${PHOTO_TYPE} with this SHA-256`, params: photoParamsSchema } },
    async ({ params }, reply) => (reply as FastifyReply).type(PHOTO_TYPE).send(await readPhoto(database, params.hash)),
  );
}
