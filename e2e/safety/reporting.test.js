import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makePlan} from '../../server/testing/fixtures.js';
import {queueOf, report, say} from '../../server/testing/safety.js';
import {bubble} from '../chat/scene.js';
import {dialogButton} from '../support/dialogButton.js';
import {inspect} from '../support/inspect.js';
import {startScene} from './scene.js';

test('check 11: a reported message that the admin removes reads "Removed by moderator"', async t => {
  const {ana, beto, owner, plan, openChat, openQueue} = await startScene(t);
  await say(beto, plan, 'Cheap followers');
  const member = await openChat(ana);
  await bubble(member, 'Cheap followers').click({delay: 700});
  await member.button('Report').click();
  await member.button('Spam').click();
  await member.field('Note').fill('Third time today');
  await inspect(member, 'safety-report-en');
  await member.button('Submit report').click();
  await member.see('Report sent. Thank you.');

  const admin = await openQueue(owner);
  await admin.see('Note: Third time today');
  await admin.button('Remove content').click();
  await dialogButton(admin, 'Remove content').click();
  await admin.see('No open reports');

  await member.see('Removed by moderator');
  await member.gone('Cheap followers');
});

test('a plan is reported, only once, to its community, and a person to the central queue', async t => {
  const {ana, beto, owner, staff, community, phone} = await startScene(t);
  const plan = await makePlan(beto, community);
  const page = await phone({user: ana, path: `/app/plans/${plan.id}`});
  async function submit(title, reason) {
    await page.button(/^Report/).click();
    await page.getByRole('heading', {name: title}).waitFor();
    await page.button(reason).click();
    await page.button('Submit report').click();
    await page.gone('Submit report');
    await page.text('Report sent. Thank you.').click();
  }

  await page.button('More options').click();
  await submit('Report plan', 'Spam');
  await page.button('More options').click();
  await page.button('Report plan').click();
  await page.see("You've already reported this.");
  assert.equal(await page.button('Submit report').count(), 0);
  await page.goto(`/app/plans/${plan.id}/people`);
  await page.button(/^Beto/).click();
  await submit('Report person', 'Harassment');

  const facts = reports => reports.map(({targetId, reason}) => [targetId, reason]);
  assert.deepEqual(facts(await queueOf(owner, community)), [[plan.id, 'spam']]);
  assert.deepEqual(facts(await queueOf(staff)), [[beto.id, 'harassment']]);
});

test('a report that was not taken says why, and keeps its form', async t => {
  const {ana, beto, owner, community, plan, openChat} = await startScene(t);
  const message = await say(beto, plan, 'Hola');
  const page = await openChat(ana, {language: 'es', width: 320});
  await bubble(page, 'Hola').click();
  await page.button('Reportar').click();
  await page.button('Enviar reporte').click();
  await page.see('Elegí un motivo.');

  await page.button('Acoso').click();
  await page.field('Nota').fill('No para');
  await inspect(page, 'safety-report-es');
  await report(ana, 'message', message);
  await page.button('Enviar reporte').click();
  await page.see('Ya reportaste esto.');
  assert.equal(await page.field('Nota').inputValue(), 'No para');
  assert.equal((await queueOf(owner, community)).length, 1);
});
