import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { STATUS_OF_CODE } from './errors.js';
import { VERSION } from './version.js';

const refusal = z.object({
  error: z.object({
    code: z.enum(Object.keys(STATUS_OF_CODE)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: z.array(z.looseObject({})).optional(),
  }),
});
const page = z.object({ items: z.array(z.looseObject({})), nextCursor: z.string().nullable() });

/** What a client sends, which is the schema's input. */
function jsonSchema(schema) {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return described;
}

const asJson = schema => ({ 'application/json': { schema } });
const named = name => ({ $ref: `#/components/schemas/${name}` });

function parametersOf(schema, place) {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function pathParameters({ path, params }) {
  const schemas = params ? jsonSchema(params).properties : {};
  return [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: schemas[name] ?? { type: 'string' },
  }));
}

function requestBody({ body, upload }) {
  if (!upload) return body && { required: true, content: asJson(jsonSchema(body)) };
  const { properties, required = [] } = body ? jsonSchema(body) : {};
  const file = { type: 'string', contentMediaType: 'application/octet-stream' };
  const schema = {
    type: 'object',
    properties: { file, ...properties },
    required: ['file', ...required],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function successContent({ status, download, query }) {
  if (status === 204) return undefined;
  if (download) return { [download]: {} };
  return asJson(query?.shape?.cursor ? named('Page') : { type: 'object' });
}

const operation = (route, anyone) => ({
  operationId: `${route.method.toLowerCase()}${route.path}`.replace(/\W+(\w)/g, (_, letter) =>
    letter.toUpperCase(),
  ),
  tags: [route.path.split('/')[1]],
  summary: route.summary,
  description: `Who: ${[route.who].flat().join(', ')}.`,
  security: route.who === anyone ? [] : [{ token: [] }, ...(route.download ? [{ link: [] }] : [])],
  parameters: [
    ...pathParameters(route),
    ...parametersOf(route.query, 'query'),
    ...parametersOf(route.headers, 'header'),
  ],
  requestBody: requestBody(route),
  responses: {
    [route.status]: { description: STATUS_CODES[route.status], content: successContent(route) },
    '4XX': { $ref: '#/components/responses/Refusal' },
    '5XX': { $ref: '#/components/responses/Refusal' },
  },
});

/** The OpenAPI document of these routes. `anyone` is the `who` that needs no sign-in. */
export function describeApi(routes, anyone) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route, anyone) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'SalonSetu', version: VERSION },
    servers: [{ url: '/' }],
    paths,
    components: {
      securitySchemes: {
        token: { type: 'http', scheme: 'bearer' },
        link: { type: 'apiKey', in: 'query', name: 'link', description: 'From a signed link.' },
      },
      schemas: { Refusal: jsonSchema(refusal), Page: jsonSchema(page) },
      responses: { Refusal: { description: 'Refused', content: asJson(named('Refusal')) } },
    },
  };
}
