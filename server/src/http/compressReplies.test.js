import assert from 'node:assert/strict';
import {test} from 'node:test';
import {brotliDecompressSync, gunzipSync} from 'node:zlib';
import {makeCommunity, makePlan} from '../../testing/fixtures.js';
import {PASSWORD, startRegistration} from '../../testing/registration.js';

const GZIP = {'accept-encoding': 'gzip'};

test('a list is compressed for a client that takes that, and a session never is', async t => {
  const {app, signUp, register} = await startRegistration(t);
  const beto = await signUp('Beto');
  const community = await makeCommunity(beto);
  for (let count = 0; count < 40; count++) await makePlan(beto, community);

  const headers = {...GZIP, authorization: `Bearer ${await beto.token()}`};
  for (const url of ['/plans', '/me/calendar?limit=8']) {
    const {rawPayload} = await app.inject({url, headers});
    assert.deepEqual(JSON.parse(gunzipSync(rawPayload)), await beto.get(url));
    const brotli = await app.inject({url, headers: {...headers, 'accept-encoding': 'gzip, br'}});
    assert.deepEqual(brotliDecompressSync(brotli.rawPayload), gunzipSync(rawPayload));
  }

  const declined = await app.inject({
    url: '/plans',
    headers: {...headers, 'accept-encoding': 'gzip;q=0'},
  });
  assert.equal(declined.json().items.length, 40);

  const payload = {email: (await register()).user.email, password: PASSWORD};
  const session = await app.inject({method: 'POST', url: '/auth/signin', headers: GZIP, payload});
  assert.ok(session.json().refreshToken);
});
