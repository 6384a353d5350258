import assert from 'node:assert/strict';
import {test} from 'node:test';
import {report} from '../../server/testing/safety.js';
import {dialogButton} from '../support/dialogButton.js';
import {inspect} from '../support/inspect.js';
import {startScene} from './scene.js';

test('a moderator dismisses one report, and bans on another only once sure', async t => {
  const {ana, beto, moderator, community, write, openQueue} = await startScene(t);
  await report(beto, 'post', await write(ana, 'Who brings the ball?'));
  const post = await write(beto, 'Cheap followers, write to me');
  await report(ana, 'post', post, {reason: 'harassment', note: 'Third time today'});
  const standing = async () => (await beto.get(`/communities/${community.id}`)).myMembership.status;

  const page = await openQueue(moderator);
  await page.see(post.text);
  await inspect(page, 'safety-queue-en');
  await page.button('Dismiss').first().click();
  await page.gone('Who brings the ball?');

  await page.button('Ban').click();
  await page.see('Ban Beto?');
  await inspect(page, 'safety-ban-en');
  await page.button('Cancel').click();
  assert.equal(await standing(), 'active');
  await page.button('Ban').click();
  await dialogButton(page, 'Ban').click();
  await page.see('No open reports');
  assert.equal(await standing(), 'banned');
});

test('the central queue opens from Profile, and suspends an account', async t => {
  const {ana, owner, staff, plan, phone} = await startScene(t);
  await report(ana, 'plan', plan, {reason: 'inappropriate', note: 'Cobra y no aparece'});

  const page = await phone({user: staff, path: '/app/profile', language: 'es', width: 320});
  await page.button('Cola de moderación').click();
  await page.see('Nota: Cobra y no aparece');
  await inspect(page, 'safety-queue-es');
  await page.button('Suspender cuenta').click();
  await dialogButton(page, 'Suspender cuenta').click();
  await page.see('No hay reportes pendientes');
  await owner.refused('unauthenticated', 'GET', '/me');
});

test('Profile lists blocked users, with Unblock', async t => {
  const {ana, signUp, phone} = await startScene(t);
  const name = 'María Auxiliadora Benítez de Villalba';
  await ana.put(`/me/blocks/${(await signUp(name)).id}`);

  const page = await phone({user: ana, path: '/app/profile', language: 'es', width: 320});
  await page.button('Usuarios bloqueados').click();
  await page.see(name);
  await inspect(page, 'safety-blocked-es');
  await page.button(`Desbloquear a ${name}`).click();
  await page.see('No bloqueaste a nadie');
  assert.deepEqual((await ana.get('/me/blocks')).items, []);
});
