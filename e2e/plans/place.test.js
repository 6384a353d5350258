import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {inspect} from '../support/inspect.js';
import {chooseFromMenu, startClub} from './support.js';

const RENAMED = 'The name changed. Is the pin still right?';
const UNCONFIRMED = 'Confirm the pin, or move it.';
const PARK = {placeName: 'Parque de la Salut', lat: -25.274, lng: -57.58};

const placeOf = ({placeName, lat, lng}) => ({placeName, lat, lng});

/** A new plan's form with its title filled in and `typed` in the place search. */
async function searchFor(t, typed) {
  const {world, oscar} = await startClub(t);
  const page = await world.phone({user: oscar, path: '/app/plan-form'});
  await page.field('Title').fill('Fútbol 5');
  await page.button('Place: Search or drop a pin').click();
  await page.field('Search places').fill(typed);

  async function publish() {
    await page.button('Publish').click();
    await page.see('Share this plan');
    return placeOf((await oscar.get('/plans')).items[0]);
  }
  return {page, publish};
}

test('another place typed over the name needs its pin again, and a mended letter does not', async t => {
  const {oscar, publish, open} = await startClub(t);
  const plan = await publish(PARK);
  const page = await open(oscar, plan);
  const saved = async () => placeOf(await oscar.get(`/plans/${plan.id}`));
  async function saveAs(name) {
    await chooseFromMenu(page, 'Edit plan');
    await page.field('Place').fill(name);
    await page.button('Save').click();
  }

  await saveAs('Parque de la Salud');
  await saveAs('Cancha de Luque');
  await page.see(RENAMED);
  await page.see(UNCONFIRMED);
  assert.deepEqual(await saved(), {...PARK, placeName: 'Parque de la Salud'});
  await inspect(page, 'plan-place-renamed-en');

  await page.button('Move the pin').click();
  const map = page.getByRole('dialog').getByRole('group', {name: 'Map'});
  await map.locator('canvas').first().waitFor();
  await map.click({position: {x: 300, y: 300}});
  await page.button('Use this spot').click();
  await page.gone(RENAMED);
  await page.button('Save').click();
  await eventually(async () => (await saved()).placeName === 'Cancha de Luque');
  assert.ok((await saved()).lng > PARK.lng);
});

test('a pasted link gives a point to name, and a shortened one says what to paste', async t => {
  const {page, publish} = await searchFor(t, 'https://maps.app.goo.gl/Ab12Cd34');
  await page.see('Paste the coordinates instead');
  await inspect(page, 'plan-place-short-link-en');

  const link = `https://maps.google.com/?g_ep=${'x'.repeat(300)}&q=-25.2985,-57.5712`;
  await page.field('Search places').fill(`Es acá: ${link}`);
  await page.text('Use this location').click();
  await page.gone('Where is it?');
  await page.field('Place').pressSequentially('Quinta de Óscar');
  await page.field('Capacity').fill('10');

  // Once it is named, it is a place like any other.
  await page.field('Place').fill('Club Olimpia');
  await page.see(RENAMED);
  await page.field('Place').fill('Quinta de Oscar');
  assert.deepEqual(await publish(), {placeName: 'Quinta de Oscar', lat: -25.2985, lng: -57.5712});
});

test("a neighbourhood's pin must be confirmed", async t => {
  const {page, publish} = await searchFor(t, 'villa morra');
  await page.text('Villa Morra').click();
  await page.see('This pin is approximate. Is it right?');
  await page.button('Publish').click();
  await page.see(UNCONFIRMED);

  await page.button("It's right").click();
  assert.deepEqual(await publish(), {placeName: 'Villa Morra', lat: -25.295, lng: -57.58});
});

for (const viewport of [
  {width: 390, height: 844},
  {width: 320, height: 568},
]) {
  test(`far from any name, the picker points to the nearest places at ${viewport.width}`, async t => {
    const {world, oscar} = await startClub(t);
    const page = await world.phone({user: oscar, path: '/app/plan-form', language: 'es', viewport});
    await page.button('Lugar: Buscá o marcá en el mapa').click();
    // This is 2.2 km due south of Cerro Koi.
    await page.field('Buscar lugares').fill('https://www.google.com/maps/@-25.345,-57.397,15z');
    await page.text('Usar esta ubicación').click();
    await page.gone('¿Dónde es?');
    await page.button('Está bien').scrollIntoViewIfNeeded();
    await inspect(page, `plan-place-approximate-${viewport.width}`);
    await page.button('Mover el pin').click();

    const row = page.getByRole('listitem').filter({hasText: 'Cerro Koi'});
    assert.match(await row.textContent(), /2,2 km$/);
    const bearing = await row.evaluate(({style}) => style.getPropertyValue('--bearing'));
    assert.ok(Math.cos(parseFloat(bearing)) > 0.99, `The arrow is ${bearing} from north`);
    await page.see('300 m');
    await inspect(page, `plan-place-picker-${viewport.width}`);
  });
}
