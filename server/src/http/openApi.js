import {readFileSync} from 'node:fs';
import fastifySwagger from '@fastify/swagger';
import {REFUSALS} from '#core/refusals';
import {PUBLIC} from './guard.js';

const {version, description} = JSON.parse(
  readFileSync(new URL('../../../package.json', import.meta.url)),
);

const REFUSAL = {
  description: 'A refusal. A 429 also has Retry-After.',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: {type: 'string', enum: Object.keys(REFUSALS)},
    message: {type: 'string'},
    fields: {type: 'object', additionalProperties: {type: 'string'}},
  },
};

const FILE_FORM = {
  type: 'object',
  required: ['file'],
  properties: {file: {type: 'string', format: 'binary'}},
};

function objectSchema(fields) {
  const names = Object.keys(fields);
  return {
    type: 'object',
    properties: Object.fromEntries(names.map(name => [name, jsonSchemaOf(fields[name])])),
    required: names.filter(name => !fields[name].optional),
  };
}

/** Takes a yup schema's description, whose `meta` holds JSON Schema keywords. */
export function jsonSchemaOf({type, meta, nullable, default: fallback, fields, innerType}) {
  if (fields) return objectSchema(fields);
  return {
    type,
    ...meta,
    ...(innerType && {items: jsonSchemaOf(innerType)}),
    ...(nullable && {nullable}),
    ...(fallback !== undefined && {default: fallback}),
  };
}

function describeRoute({schema: {params, querystring, body, ...rest} = {}, url, route}) {
  const schema = {
    ...rest,
    ...(params && {params: jsonSchemaOf(params.describe())}),
    // Lists in a query are comma-separated.
    ...(querystring && {querystring: {...jsonSchemaOf(querystring.describe()), explode: false}}),
    ...(body && {body: jsonSchemaOf(body.describe())}),
    ...(rest.consumes && {body: FILE_FORM}),
    security: route.config?.access === PUBLIC.access ? [] : [{accessToken: []}],
    response: {...rest.response, default: REFUSAL},
  };
  return {schema, url};
}

/** Lets `app.swagger()` describe every route that is registered after this. */
export const describeRoutes = (app, {publicUrl}) =>
  app.register(fastifySwagger, {
    openapi: {
      info: {title: 'Local Plans', version, description},
      servers: [{url: publicUrl}],
      components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
    },
    transform: describeRoute,
  });
