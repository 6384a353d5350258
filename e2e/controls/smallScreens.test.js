import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeCommunity, makePlan} from '../../server/testing/fixtures.js';
import {report} from '../../server/testing/safety.js';
import {chooseFromMenu} from '../plans/support.js';
import {startScene} from '../safety/scene.js';
import {inspect} from '../support/inspect.js';
import {inView, SMALL} from '../support/mishaps.js';

test('a refused form shows its first error, clear of its bars', async t => {
  const {ana, community, plan, phone} = await startScene(t);
  const own = await makePlan(ana, community);
  const page = await phone({user: ana, path: `/app/plan-form?repeatOf=${own.id}`, viewport: SMALL});
  async function refuses(button, typed, error) {
    for (const [label, text] of Object.entries(typed)) await page.field(label).fill(text);
    await page.button(button).click();
    await inView(page.text(error));
  }

  await refuses('Publish', {Title: '', Description: 'a'.repeat(1001)}, 'Fill this in.');
  await refuses('Publish', {Title: 'Asado'}, 'Use at most 1.000 characters.');
  await refuses('Publish', {'Price (Gs.)': '25,5', Title: 'Pádel'}, /^Use whole guaraníes/);
  await refuses('Publish', {Ends: '2027-08-01', Title: 'Asado'}, 'A plan can last up to 7 days.');
  await page.goto('/app/plan-form');
  await refuses('Publish', {Title: 'Asado', Description: 'Traé sillas'}, 'Choose a place.');

  await page.goto('/app/community-form');
  await refuses('Create community', {Name: community.name}, 'Choose a category.');
  await page.button('Sports').click();
  await refuses('Create community', {}, 'A community with this name already exists.');

  await page.goto(`/app/communities/${community.id}/write`);
  await refuses('Post', {Text: 'a'.repeat(2001)}, 'Use at most 2.000 characters.');

  await page.goto('/app/profile/edit');
  await refuses('Save', {'Home city': '', Name: 'A'}, 'Use at least 2 characters.');
  await refuses('Save', {Name: 'Ana'}, 'Fill this in.');

  await page.goto(`/app/plans/${plan.id}`);
  await chooseFromMenu(page, 'Report plan');
  await refuses('Submit report', {Note: 'a'.repeat(501)}, 'Choose a reason.');
  await page.button('Spam').click();
  await refuses('Submit report', {}, 'Use at most 500 characters.');
  await inspect(page, 'small-report-error');

  const guest = await phone({path: '/app/sign-up', viewport: SMALL});
  await guest.field('Email').fill('noemi@example.com');
  await guest.field('Password').fill('short');
  await guest.field('Password').press('Enter');
  await inView(guest.getByRole('alert'));
});

/** The texts on screen that are cut short or run off its side. */
const clippedTexts = page =>
  page
    .locator('[dir=auto]:visible')
    .evaluateAll(texts =>
      texts
        .filter(
          text =>
            text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4,
        )
        .map(text => text.textContent),
    );

test('a Wednesday in Spanish fits on every screen that names it', async t => {
  const {owner, ana, beto, staff, community, signUp, write, phone} = await startScene(t);
  const wednesday = {
    startsAt: '2027-09-23T01:30:00Z',
    capacity: 2,
    pricePyg: 25_000,
    description: `Cómo llegar: https://example.com/cancha. ${'Traé tereré. '.repeat(40)}`,
  };
  const plan = await makePlan(owner, community, wednesday, [ana, beto]);
  await makePlan(ana, await makeCommunity(ana, [], {name: 'Pádel en Luque'}), wednesday);
  const screens = [
    [ana, `/app/plans/${plan.id}`, 'going', 'Me bajo'],
    [staff, `/p/${plan.shareSlug}`, 'link', 'Unirme a la comunidad y a la lista de espera'],
    [owner, `/app/plans/${plan.id}`, 'organizing', 'Repetir'],
    [owner, `/app/plan-form?repeatOf=${plan.id}`, 'repeat', 'Jueves 30 sep'],
    [owner, '/app/discover', 'discover', 'Miércoles 22 sep 22:30'],
  ];
  async function check(page, name, words) {
    await page.text(words).scrollIntoViewIfNeeded();
    await inspect(page, `small-${name}`);
    assert.deepEqual(await clippedTexts(page), []);
  }
  const open = (user, path) => phone({user, path, language: 'es', viewport: SMALL});
  for (const [user, path, name, words] of screens) await check(await open(user, path), name, words);

  await report(ana, 'post', await write(beto, 'Vendo seguidores'));
  await owner.put(`/communities/${community.id}`, {visibility: 'approval'});
  await (await signUp('Diego')).post(`/communities/${community.id}/membership`);
  const page = await open(owner, '/app/communities');
  await check(page, 'counts', '1 solicitud');
  await page.text(community.name).click();
  await check(page, 'admin', 'Reportes · 1');
  await page.tab('Próximos planes').click();
  await check(page, 'rows', 'Gs. 25.000 · Anotados: 2 de 2 · completo');
});
