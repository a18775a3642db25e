import swagger from '@fastify/swagger';
import { errorBodySchema } from '@hei/shared';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { PRODUCT_DESCRIPTION, PRODUCT_NAME, PRODUCT_VERSION } from '../about';
import type { Api } from './api.types';

/** Describes every route that is added after it, from the schemas that check the requests. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: PRODUCT_NAME, version: PRODUCT_VERSION, description: PRODUCT_DESCRIPTION },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema?.response as object), default: errorBodySchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
