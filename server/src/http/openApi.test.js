import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CATEGORIES} from '#core/choices';
import {startServer} from '../../testing/server.js';

test('the OpenAPI document gives the rules that the routes enforce', async t => {
  const {visitor} = await startServer(t);
  const {paths} = await visitor.get('/openapi.json');

  const {required, properties} =
    paths['/plans'].post.requestBody.content['application/json'].schema;
  assert.ok(required.includes('title') && !required.includes('capacity'));
  assert.deepEqual(properties.title, {type: 'string', minLength: 3, maxLength: 80});
  assert.deepEqual(properties.capacity, {
    type: 'integer',
    minimum: 2,
    maximum: 500,
    nullable: true,
  });

  const category = paths['/plans'].get.parameters.find(({name}) => name === 'category');
  assert.deepEqual([category.explode, category.schema.items.enum], [false, CATEGORIES]);
  assert.ok(paths['/uploads'].post.requestBody.content['multipart/form-data']);
  assert.ok(paths['/me'].delete.requestBody);

  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, {summary, security}] of Object.entries(operations)) {
      assert.ok(summary, `${method} ${path} has no summary`);
      const {status} = await visitor.call(method, path);
      if (security.length) assert.equal(status, 401, `${method} ${path}`);
    }
  }
});

test('every route declares the shape of its reply', async t => {
  const {paths} = await (await startServer(t)).visitor.get('/openapi.json');
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, {responses}] of Object.entries(methods)) {
      const success = responses[200] ?? responses[201] ?? responses[202];
      assert.ok(
        responses[204] || Object.values(success.content)[0].schema.type,
        `${method} ${path}`,
      );
    }
  }
});
