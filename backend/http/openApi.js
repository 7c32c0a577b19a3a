import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';

const PROBLEM = {
  description: 'RFC 9457 problem JSON',
  type: 'object',
  properties: {
    status: { type: 'integer' },
    code: { type: 'string' },
    detail: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};

function bodyOf({ body, upload }) {
  const schema = body && convertSchema(body);
  if (!upload) return schema;
  return { type: 'object', properties: { ...schema?.properties, file: { type: 'string', format: 'binary' } } };
}

function describe({ url, route: { config } }) {
  const route = config?.route;
  if (!route) return { url, schema: { hide: true } };
  const schema = {
    summary: route.summary,
    description: Array.isArray(route.access) ? `Roles: ${route.access.join(', ')}.` : undefined,
    security: route.access === 'open' ? [] : [{ session: [] }],
    querystring: route.query && convertSchema(route.query),
    body: bodyOf(route),
    consumes: route.upload ? ['multipart/form-data'] : undefined,
    response: { [route.creates ? 201 : 200]: { description: route.summary, type: 'object' }, default: PROBLEM },
  };
  return { url, schema };
}

/** Describes every route mounted after it, from the same table and schemas that serve them. */
export function registerOpenApi(app) {
  return app.register(swagger, {
    transform: describe,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Yanımda API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
}
