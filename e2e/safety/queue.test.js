import assert from 'node:assert/strict';
import {test} from 'node:test';
import {report, say} from '../../server/testing/safety.js';
import {dialogButton} from '../support/dialogButton.js';
import {inspect} from '../support/inspect.js';
import {inView, SMALL} from '../support/mishaps.js';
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

test('an open queue gains one card for each target, which counts its reports and names its plan', async t => {
  const {ana, beto, owner, moderator, plan, openQueue} = await startScene(t);
  const message = await say(beto, plan, 'Cheap followers');
  const page = await openQueue(owner);
  await page.see('No open reports');
  await report(ana, 'message', message);
  await page.see('1 report');
  await report(moderator, 'message', message, {reason: 'harassment'});
  for (const words of ['2 reports', 'Spam', 'Harassment', 'In the chat of Fútbol 5'])
    await page.see(words);
  assert.equal(await page.text('Cheap followers').count(), 1);
});

test('the central queue opens from Profile, suspends an account with counts, and lifts that', async t => {
  const {ana, owner, staff, plan, write, phone} = await startScene(t);
  await ana.post(`/plans/${plan.id}/rsvp`);
  const source = {sourceType: 'post', sourceId: (await write(owner, 'Paguen por adelantado')).id};
  await report(ana, 'user', owner, {note: 'Cobra y no aparece', ...source});

  const page = await phone({user: staff, path: '/app/profile', language: 'es', viewport: SMALL});
  await page.button(/^Reportes.*1 reporte/).click();
  await page.see('Nota: Cobra y no aparece');
  await page.see('Paguen por adelantado');
  await inspect(page, 'safety-queue-es');
  await page.button('Suspender cuenta').click();
  await inspect(page, 'safety-suspend-es');
  await inView(page.text(/^Se cancela 1 plan\.\sHabía 1 persona más anotada\.\s1 comunidad pasa/));
  await dialogButton(page, 'Suspender cuenta').click();
  await page.see('No hay reportes pendientes');
  await owner.refused('unauthenticated', 'GET', '/me');

  await page.button('Volver').click();
  await page.button('Cuentas suspendidas').click();
  await page.see('Olga');
  await inspect(page, 'safety-suspensions-es');
  await page.button('Levantar la suspensión de Olga').click();
  await page.see('No hay cuentas suspendidas');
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
