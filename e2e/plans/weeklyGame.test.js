import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SECOND} from '#core/time';
import {sendDueReminders} from '../../server/src/plans/reminders.js';
import {makeCommunity, makePlan} from '../../server/testing/fixtures.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';

const TITLE = 'Fútbol 5 de los martes';
const NOEMI = 'noemi@example.com';

test('three weeks of a weekly game, for its organizer and a stranger with the link', async t => {
  const world = await startWorld(t);
  const {ctx, clock, mailbox} = world;
  const oscar = await world.signUp('Óscar Benítez', {language: 'es'});
  const community = await makeCommunity(oscar, [], {name: 'Fútbol Martes'});
  const first = await makePlan(oscar, community, {
    title: TITLE,
    description: 'Traé camiseta clara y oscura. Cómo llegar: https://example.com/cancha',
    placeName: 'Parque de la Salud',
    lat: -25.2775,
    lng: -57.5793,
    startsAt: '2027-06-15T23:00:00Z',
    capacity: 14,
    pricePyg: 25_000,
  });
  const path = `/p/${first.shareSlug}`;
  const organizer = await world.phone({user: oscar, path, language: 'es'});
  const stranger = await world.phone({path: `${path}.`, language: 'es'});

  async function goTo(time) {
    clock.set(`${time}-03:00`);
    await sendDueReminders(ctx);
    for (const page of [organizer, stranger]) await page.reload();
  }
  async function readsEmail(address, heading) {
    clock.advance(30 * SECOND);
    const email = await mailbox.next(address);

    assert.equal(email.subject, `${heading}: ${TITLE}`);
  }
  async function repeatIt() {
    await organizer.button('Repetir').click();
    await inspect(organizer, 'weekly-repeat');
    await organizer.button('Publicar').click();
    await organizer.button('Copiar el enlace').waitFor();
    await inspect(organizer, 'weekly-share');
    await organizer.button('Cerrar').click();
    await readsEmail(NOEMI, 'Se repite');
    await readsEmail(oscar.email, 'Publicaste');
  }

  // The first week: three taps and three fields, from the link to a seat.
  await stranger.see('Quedan 13 lugares');
  await stranger.button('Me anoto').waitFor();
  await inspect(stranger, 'weekly-link');
  await stranger.button('Me anoto').click();
  await stranger.field('Correo').fill(NOEMI);
  await inspect(stranger, 'weekly-email');
  await stranger.button('Enviarme un código').click();
  await stranger.field('Código de 6 dígitos').fill(await mailbox.nextCode(NOEMI));
  await stranger.field('Nombre').fill('Noemí Ruiz');
  await stranger.see(TITLE);
  await inspect(stranger, 'weekly-setup');
  await stranger.button('Guardar y anotarme').click();
  await stranger.see('Te anotaste');
  await organizer.see('Anotados: 2 de 14');
  await inspect(stranger, 'weekly-going');
  await readsEmail(NOEMI, 'Te anotaste');
  await readsEmail(oscar.email, 'Publicaste');

  await stranger.button('Volver').click();
  await organizer.button('Abrir el chat').click();
  await organizer.field('Mensaje').fill('Cancha 2. Fotos en https://example.com/fotos');
  await organizer.button('Enviar').click();
  await stranger.button('Avisos, 1 nuevo').waitFor();
  await inspect(stranger, 'weekly-map');
  await stranger.tab('Calendario, Mensajes nuevos').click();
  await inspect(stranger, 'weekly-calendar');
  await stranger.text('Mensajes nuevos').click();
  await stranger.button('Abrir el chat').click();
  await stranger.see('https://example.com/fotos');
  await inspect(stranger, 'weekly-chat');
  await organizer.button('Volver').click();

  await goTo('2027-06-15T17:00');
  for (const address of [NOEMI, oscar.email]) await readsEmail(address, 'Falta poco');

  // The second week: two taps repeat it, and she signs up from the notice and later drops out.
  await goTo('2027-06-16T09:00');
  await organizer.see('Terminó');
  await inspect(organizer, 'weekly-ended');
  await repeatIt();
  await organizer.see('Martes 22 jun · 20:00–22:00');
  await stranger.goto('/app/notices');
  await stranger.see('Se repite. ¡Anotate!');
  await inspect(stranger, 'weekly-notices');
  await stranger.text('Se repite. ¡Anotate!').click();
  await stranger.button('Me anoto').click();
  await stranger.see('Te anotaste');
  await readsEmail(NOEMI, 'Te anotaste');

  await goTo('2027-06-22T12:00');
  await stranger.button('Me bajo').click();
  await readsEmail(oscar.email, 'Alguien se bajó');
  await readsEmail(NOEMI, 'Fuera de tu calendario');
  await organizer.button('Ver quiénes van').click();
  await organizer.see('Se bajaron');
  await inspect(organizer, 'weekly-dropouts');
  await organizer.goBack();

  // The third week: having dropped out she is not told, and finds it on her map.
  await goTo('2027-06-24T09:00');
  await organizer.button('Repetir').click();
  await organizer.button('Publicar').click();
  await stranger.button('Volver').click();
  await stranger.getByRole('button', {name: `${TITLE}, Deportes, Martes 29 jun`}).click();
  await stranger.button('Me anoto').click();
  await stranger.see('Te anotaste');
  await inspect(stranger, 'weekly-card');
  await readsEmail(NOEMI, 'Te anotaste');
});
