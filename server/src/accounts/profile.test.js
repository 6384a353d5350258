import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findCities} from '#core/cities';
import {uploadImage} from '../../testing/images.js';
import {ANA, PROFILE, startRegistration} from '../../testing/registration.js';
import {startServer} from '../../testing/server.js';

const homeOf = ({homeLat, homeLng}) => [homeLat, homeLng];

test('until the profile is saved, only account routes and uploads work', async t => {
  const {register} = await startRegistration(t, {env: {MODERATOR_EMAILS: ANA.toUpperCase()}});
  const ana = await register();
  await ana.refused('profile_required', 'GET', '/places?q=luque');
  assert.equal((await ana.put('/me/language', {language: 'es'})).hasProfile, false);

  const photoUrl = await uploadImage(ana);
  const profile = {displayName: ' José  Núñez ', interests: ['food', 'music', 'food'], photoUrl};
  const saved = await ana.put('/me', {...PROFILE, ...profile, email: 'other@example.com'});
  assert.deepEqual(saved, {
    ...saved,
    email: ANA,
    displayName: 'José Núñez',
    interests: ['food', 'music'],
    photoUrl,
    language: 'es',
    hasProfile: true,
    isModerator: true,
  });
  assert.deepEqual(await ana.get('/me'), saved);
  await ana.get('/places?q=luque');
});

test('a listed city brings its coordinates, unless others are given', async t => {
  const ana = await (await startServer(t)).signUp('Ana');
  const save = async fields => homeOf(await ana.put('/me', {...PROFILE, ...fields}));
  const [{lat, lng}] = findCities('Ñemby');

  assert.deepEqual(await save({homeCity: 'nemby'}), [lat, lng]);
  assert.deepEqual(await save({homeCity: 'Luque', homeLat: 37.56, homeLng: 0}), [37.56, 0]);
  assert.deepEqual(await save({homeCity: 'Lisboa'}), [null, null]);
});

test('a photo stays until it is replaced or removed', async t => {
  const ana = await (await startServer(t)).signUp('Ana');
  const photoUrl = await uploadImage(ana);
  await ana.put('/me', {...PROFILE, photoUrl});
  assert.equal((await ana.put('/me', PROFILE)).photoUrl, photoUrl);
  assert.equal((await ana.put('/me', {...PROFILE, photoUrl: null})).photoUrl, null);
});

test('a bad profile is refused by field and changes nothing', async t => {
  const {signUp} = await startServer(t);
  const [ana, beto] = [await signUp('Ana'), await signUp('Beto')];
  const before = await ana.get('/me');

  for (const [change, expected] of [
    [{displayName: 'A'}, {displayName: 'too_short'}],
    [{interests: []}, {interests: 'too_few'}],
    [{homeLat: 1}, {homeLng: 'required'}],
    [{photoUrl: 'https://example.com/me.jpg'}, {photoUrl: 'invalid'}],
    [{photoUrl: await uploadImage(beto)}, {photoUrl: 'unknown_upload'}],
  ]) {
    const {fields} = await ana.refused('invalid_input', 'PUT', '/me', {...PROFILE, ...change});
    assert.deepEqual(fields, expected);
  }
  assert.deepEqual(await ana.get('/me'), before);
});
