import assert from 'node:assert/strict';
import {test} from 'node:test';
import {makeUsers} from '../../server/testing/fixtures.js';
import {inspect} from '../support/inspect.js';
import {startClub} from './support.js';

const WORDS = {
  en: {full: '10/10 going', people: 'See who is going', line: '1st in line', save: 'Save'},
  es: {
    full: 'Anotados: 10 de 10',
    people: 'Ver quiénes van',
    line: '1º en la fila',
    save: 'Guardar',
  },
};

const TUESDAY = {
  title: 'Fútbol 5 de los martes',
  placeName: 'Parque de la Salud',
  lat: -25.2757,
  lng: -57.5792,
  startsAt: '2027-06-22T23:00:00Z',
  capacity: 10,
  pricePyg: 25000,
  description: 'Traé camiseta clara y oscura. Tereré al final.',
};
const LONG = {
  title: 'Gran torneo relámpago de fútbol 5 mixto de los martes, con asado y guitarreada',
  placeName: 'Complejo Deportivo de la Secretaría Nacional de Deportes, cancha sintética 3',
  pricePyg: 10_000_000,
};
const PLAYERS = [
  'Tania Galeano',
  'Sergio Vera',
  'Hugo Martínez',
  'Belén Cáceres',
  'Nico Duarte',
  'Rocío Acosta',
  'Iván Rojas',
  'María Auxiliadora Fernández de Villalba',
];

const overflows = page => page.evaluate(() => document.documentElement.scrollWidth > innerWidth);

for (const [language, width, fields] of [
  ['es', 390, TUESDAY],
  ['en', 390, TUESDAY],
  ['es', 320, {...TUESDAY, ...LONG}],
]) {
  test(`a plan's screens pass axe in "${language}" at ${width} wide`, async t => {
    const {world, club, oscar, ana, bruno, celia, publish, open} = await startClub(t);
    const players = await makeUsers(world, ...PLAYERS);
    for (const player of players) await player.post(`/communities/${club.id}/membership`);
    const plan = await publish(fields, [ana, ...players, bruno]);
    const words = WORDS[language];
    async function check(page, name) {
      await inspect(page, `${name}-${language}-${width}`);
      assert.equal(await overflows(page), false);
    }

    const page = await open(celia, plan, {language, width});
    await page.see(words.full);
    await page.locator('.map-pin').filter({visible: true}).first().waitFor();
    await check(page, 'plan');

    const organizer = await open(oscar, plan, {language, width});
    await organizer.button(words.people).click();
    await organizer.see('Ana López');
    await check(organizer, 'plan-people');
    await organizer.mouse.wheel(0, 2000);
    await organizer.see(words.line);
    await organizer.goto(`/app/plan-form?id=${plan.id}`);
    await organizer.button(words.save).waitFor();
    await check(organizer, 'plan-form');
  });
}
