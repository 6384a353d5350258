import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {makeCommunity, makeUsers} from '../../server/testing/fixtures.js';
import {plainImage} from '../../server/testing/images.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';

async function create(page, name) {
  await page.field('Name').fill(name);
  await page.button('Sports').click();
  await page.button('Create community').click();
}

test('check 2: a new community is in Discover with 1 member, and its creator is admin', async t => {
  const world = await startWorld(t);
  const page = await world.phone({user: await world.signUp('Ana'), path: '/app/discover'});
  await page.button('Create community').click();
  await create(page, 'Fútbol Martes');
  await page.see('No posts yet');
  await page.see('Admin');
  await inspect(page, 'community-en');
  await page.button('Back').click();
  await page.see('Sports · 1 member');
});

test('Back waits for a save, so that a failure loses nothing and a success opens its result', async t => {
  const world = await startWorld(t);
  const page = await world.phone({user: await world.signUp('Ana'), path: '/app/discover'});
  const saves = [];
  await page.route('/communities', route =>
    route.request().method() === 'POST' ? saves.push(route) : route.fallback(),
  );
  async function createAndGoBack() {
    await create(page, 'Fútbol Martes');
    const save = await eventually(() => saves.pop());
    await page.button('Back').click();
    return save;
  }

  await page.button('Create community').click();
  await (await createAndGoBack()).abort();
  await page.button('Keep editing').click();
  await page.text("You're offline").click();
  await (await createAndGoBack()).continue();
  await page.see('No posts yet');
  await page.button('Back').click();
  await page.see('Sports · 1 member');
});

test('check 3: a taken name gets an inline error, and search ignores accents too', async t => {
  const world = await startWorld(t);
  const [ana, beto] = await makeUsers(world, 'Ana', 'Beto');
  await makeCommunity(ana, [], {name: 'Fútbol Martes'});
  await makeCommunity(ana, [], {name: 'Guitarreada', category: 'music'});
  const page = await world.phone({user: beto, path: '/app/discover'});
  await page.see('Guitarreada');
  await inspect(page, 'discover-en');
  await page.field('Search communities').fill('futbol');
  await page.gone('Guitarreada');
  await page.button('Join: Fútbol Martes').click();
  await page.see('Member');

  await page.button('Create community').click();
  for (const name of ['fútbol martes', 'FÚTBOL MARTES', 'Fu\u0301tbol Martes']) {
    await create(page, name);
    await page.see('A community with this name already exists.');
    assert.equal(await page.field('Name').inputValue(), name);
  }
});

test('an admin approves a request, and then bans the member', async t => {
  const world = await startWorld(t);
  const [ana, beto] = await makeUsers(world, 'Ana', 'Beto');
  const {id} = await makeCommunity(ana, [], {name: 'Cerros', visibility: 'approval'});
  const guest = await world.phone({user: beto, path: `/app/communities/${id}`});
  await guest.button('Request to join community').click();
  await guest.see('Pending');

  const admin = await world.phone({user: ana, path: `/app/communities/${id}/members`});
  await admin.button('Approve: Beto').click();
  await guest.see('No posts yet');
  await admin.tab('Members').click();
  await admin.button('Options for Beto').click();
  await admin.button('Ban').click();
  await admin.see('Ban Beto?');
  await admin.button('Ban').click();
  await guest.see("You've been banned from this community.");
});

test('a member posts with images and deletes the post, in Spanish at 320 wide', async t => {
  const world = await startWorld(t);
  const ana = await world.signUp('Ana');
  const {id} = await makeCommunity(ana, [], {name: 'Fútbol Martes'});
  const path = `/app/communities/${id}`;
  const page = await world.phone({user: ana, path, language: 'es', width: 320});
  await page.button('Escribir una publicación').click();
  await page.field('Texto').fill('¡Ganamos!');
  const choosing = page.waitForEvent('filechooser');
  await page.button('Agregar imágenes').click();
  const buffer = await plainImage(40, 30).png().toBuffer();
  const file = {name: 'foto.png', mimeType: 'image/png', buffer};
  await (await choosing).setFiles([file, file]);
  await page.button('Quitar la imagen 2').waitFor();
  await page.button('Publicar').click();
  await page.button('Imagen 2 de 2').waitFor();
  await inspect(page, 'community-es');

  await page.button('Opciones de la publicación de Ana').click();
  await page.button('Eliminar').click();
  await page.see('¿Eliminar tu publicación?');
  await page.button('Eliminar').click();
  await page.see('Todavía no hay publicaciones');
});
