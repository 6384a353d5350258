import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {makeCommunity, makePlan} from '../../server/testing/fixtures.js';
import {inspect} from '../support/inspect.js';
import {dragMap, pinOf, seePins} from './mapPage.js';
import {june, SPOTS, startScene} from './scene.js';

const cardTitle = (page, name) => page.getByRole('heading', {name, exact: true});
const hasTick = pin => pin.evaluate(face => getComputedStyle(face, '::after').content !== 'none');

test('two taps lead from the open map to Going', async t => {
  const scene = await startScene(t);
  const plan = await scene.plan({capacity: 10, pricePyg: 25_000, startsAt: june(16, '20:00')});
  const strangers = await makeCommunity(scene.oscar);
  await makePlan(scene.oscar, strangers, {...SPOTS.olimpia, title: 'Not for Ana'});
  const page = await scene.open();

  await seePins(page, ['Fútbol 5']);
  await page.button('Fútbol 5, Sports, Tomorrow 20:00').click();
  const facts = [
    'Fútbol Martes',
    'Tomorrow 20:00',
    'Parque de la Salud',
    'Gs. 25.000',
    '1/10 · 9 left',
  ];
  for (const fact of facts) await page.see(fact);
  await page.button('Join').click();

  await page.see('Going');
  await page.see('2/10 · 8 left');
  assert.equal((await scene.ana.get(`/plans/${plan.id}`)).myRsvp.state, 'going');
  assert.ok(await hasTick(page.button("Fútbol 5, Sports, Tomorrow 20:00, you're going")));
});

test('a counted pin shows that I am going to one of its plans, and a waitlist does not', async t => {
  const scene = await startScene(t);
  await scene.plan({}, [scene.ana]);
  await scene.plan();
  await scene.plan({...SPOTS.olimpia, title: 'Lleno', capacity: 2}, [
    await scene.member(),
    scene.ana,
  ]);
  const page = await scene.open();

  assert.ok(await hasTick(page.button("2 plans, Parque de la Salud, you're going to 1")));
  assert.ok(!(await hasTick(pinOf(page, 'Lleno'))));
});

test('pins hide each other: three plans at one spot are one pin and three cards', async t => {
  const scene = await startScene(t);
  await scene.plan({title: 'Tercero', startsAt: june(18, '08:00')});
  await scene.plan({title: 'Primero', startsAt: june(16, '08:00')});
  await scene.plan({title: 'Segundo', startsAt: june(17, '08:00')});
  const page = await scene.open();

  await seePins(page, ['3 plans']);
  assert.equal(await pinOf(page, '3 plans').textContent(), '3');
  await pinOf(page, '3 plans').click();
  for (const [index, title] of ['Primero', 'Segundo', 'Tercero'].entries()) {
    await page.see(`${index + 1} of 3`);
    await cardTitle(page, title).waitFor();
    await page.button('Next plan').click();
  }

  // A swipe that starts on Join turns the card and joins nothing.
  await cardTitle(page, 'Primero').waitFor();
  const join = await page.button('Join').boundingBox();
  await page.mouse.move(join.x + join.width - 10, join.y + 10);
  await page.mouse.down();
  await page.mouse.move(join.x + 10, join.y + 10, {steps: 6});
  await page.mouse.up();
  await cardTitle(page, 'Segundo').waitFor();

  // The card stays with its plan when an earlier one appears.
  await scene.plan({title: 'Antes', startsAt: june(15, '20:00')});
  await page.see('3 of 4');
  await cardTitle(page, 'Segundo').waitFor();
  assert.deepEqual((await scene.ana.get('/me/calendar')).items, []);
});

test('plans that crowd at this zoom come apart when zoomed in', async t => {
  const scene = await startScene(t);
  await scene.plan({title: 'Aquí', startsAt: june(16, '08:00')});
  await scene.plan({title: 'Al lado', startsAt: june(17, '08:00'), lng: SPOTS.salud.lng - 0.007});
  const page = await scene.open();

  await pinOf(page, '2 plans').click();
  await page.button('Zoom in').click();
  await seePins(page, ['Aquí', 'Al lado']);
  await cardTitle(page, 'Aquí').waitFor();
});

test('a chosen pin is never left under its card', async t => {
  const scene = await startScene(t);
  await scene.plan(SPOTS.lambare);
  const page = await scene.open();
  const pin = pinOf(page, 'Fútbol 5');

  await pin.click();
  await eventually(async () => {
    const [mark, card] = [await pin.boundingBox(), await page.getByRole('region').boundingBox()];
    return mark.y + mark.height < card.y && !(await page.locator('.leaflet-pan-anim').count());
  });

  await dragMap(page, 0, 120);
  await page.getByRole('region').waitFor({state: 'detached'});
});

test('the keyboard reaches a pin and then its card, and a title stays text', async t => {
  const scene = await startScene(t);
  await scene.plan({title: '<img src=x> & "co"'});
  const page = await scene.open();

  await pinOf(page, '<img src=x> & "co"').waitFor();
  await page.button('Create plan').focus();
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await cardTitle(page, '<img src=x> & "co"').waitFor();
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await page.see('Going');
  assert.equal(await page.locator('img[src="x"]').count(), 0);
});

test('the map keeps its place while another tab is shown and the window changes', async t => {
  const scene = await startScene(t);
  await scene.plan();
  const page = await scene.open();
  const pin = pinOf(page, 'Fútbol 5');
  await page.button('Hide this note').waitFor();
  const before = await pin.boundingBox();

  await page.tab('Calendar').click();
  await page.setViewportSize({width: 430, height: 844});
  await scene.plan({...SPOTS.costanera, title: 'Guitarreada'});
  await page.tab('Map').click();

  await seePins(page, ['Fútbol 5', 'Guitarreada']);
  await eventually(async () => Math.abs((await pin.boundingBox()).x - before.x - 20) <= 1);
});

const WORDS = {
  en: {filters: 'Filters', week: 'This week', list: 'Show as a list', pick: 'Pick a date'},
  es: {filters: 'Filtros', week: 'Esta semana', list: 'Ver como lista', pick: 'Elegir fecha'},
};

for (const [language, width] of [
  ['es', 390],
  ['en', 320],
]) {
  test(`the map, a card, the filters and the list pass axe in ${language} at ${width}`, async t => {
    const words = WORDS[language];
    const scene = await startScene(t);
    const title = 'Fútbol 5 de los martes';
    await scene.plan({
      ...SPOTS.olimpia,
      title,
      capacity: 10,
      pricePyg: 25_000,
      startsAt: june(16, '20:00'),
    });
    await scene.plan({title: 'Asado y tereré', category: 'food'});
    await scene.plan({...SPOTS.defensores, title: 'Noche de Catan', category: 'gaming'}, [
      scene.ana,
    ]);
    await scene.plan({...SPOTS.lambare, title: 'Paseo al cerro', category: 'travel'});
    const long = 'Guitarreada de polcas y guaranias al atardecer con todos los vecinos del barrio';
    await scene.plan({...SPOTS.costanera, title: long, category: 'music', capacity: 2}, [
      await scene.member(),
    ]);
    await scene.plan({...SPOTS.costanera, title: 'Bici', startsAt: june(19, '07:00')});
    const page = await scene.open({language, width});

    await pinOf(page, title).waitFor();
    await inspect(page, `map-${language}`);
    await page.button(words.week).click();
    await pinOf(page, title).click();
    await inspect(page, `map-card-${language}`);
    await pinOf(page, '2 plan').click();
    await inspect(page, `map-counted-${language}`);
    await page.button(words.list).click();
    await inspect(page, `map-list-${language}`);
    await page.button(`${words.filters} · 1`).click();
    await page.button(words.pick).click();
    await inspect(page, `map-filters-${language}`);
  });
}
