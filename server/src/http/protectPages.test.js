import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startServer} from '../../testing/server.js';

async function pageHeaders(t, env) {
  const {visitor} = await startServer(t, {env});
  return (await visitor.call('GET', '/.well-known/assetlinks.json')).headers;
}

test('on plain http the policy is strict, and nothing asks for https', async t => {
  const headers = await pageHeaders(t);
  assert.match(headers['content-security-policy'], /default-src 'none';script-src 'self';/);
  assert.doesNotMatch(headers['content-security-policy'], /unsafe|upgrade|https/);
  assert.equal(headers['strict-transport-security'], undefined);
});

test("under https there is HSTS, and only images may come from the operator's tile host", async t => {
  const headers = await pageHeaders(t, {
    PUBLIC_URL: 'https://plans.example.com',
    MAP_TILES_URL: 'https://{s}.tiles.example.com/{z}/{x}/{y}.png?key=1',
  });
  const rules = headers['content-security-policy'].split(';');
  assert.deepEqual(
    rules.filter(rule => rule.includes('tiles')),
    ["img-src 'self' blob: data: https://*.tiles.example.com"],
  );
  assert.match(headers['strict-transport-security'], /^max-age=\d+$/);
});
