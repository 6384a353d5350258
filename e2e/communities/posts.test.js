import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {dialogButton} from '../support/dialogButton.js';
import {inspect} from '../support/inspect.js';
import {attach, startClub} from './scene.js';

test('a member posts with images, opens one and deletes the post, in Spanish at 320 wide', async t => {
  const {beto, open} = await startClub(t);
  const page = await open(beto, {language: 'es', width: 320});
  await page.button('Escribir una publicación').click();
  await page.field('Texto').fill('¡Ganamos!');
  await attach(page, 'Agregar imágenes', 3);
  await page.button('Quitar la imagen 3').click();
  await inspect(page, 'composer-es');
  await page.button('Publicar').click();

  await page.button('Imagen 2 de 2').click();
  await page.getByRole('dialog', {name: 'Imagen 2 de 2'}).locator('img').waitFor();
  await inspect(page, 'post-image-es');
  await page.button('Cerrar').click();
  await page.gone('Imagen 2 de 2');
  await inspect(page, 'community-es');

  await page.button('Opciones de la publicación de Beto').click();
  await page.button('Eliminar').click();
  await page.see('¿Eliminar tu publicación?');
  await page.button('Eliminar').click();
  await page.see('Todavía no hay publicaciones');
});

test('a post whose image has expired says so beside it, and keeps its text', async t => {
  const {world, beto, url, open} = await startClub(t);
  const page = await open(beto, {path: `/app${url}/write`});
  await page.field('Text').fill('¡Ganamos!');
  await attach(page, 'Add images');
  await page.button('Remove image 1').waitFor();
  await world.ctx.db.deleteFrom('uploads').execute();
  await page.button('Post').click();
  await page.see('Choose this image again.');
  assert.equal(await page.field('Text').inputValue(), '¡Ganamos!');
});

test('an admin reports a post and removes it', async t => {
  const {ana, beto, url, open} = await startClub(t);
  await beto.post(`${url}/posts`, {text: 'Vendo championes'});
  const page = await open(ana);
  await page.button('Options for the post by Beto').click();
  await page.button('Report').click();
  await page.text('Spam').click();
  await page.button('Submit report').click();
  await page.see('Report sent. Thank you.');

  await page.button('Options for the post by Beto').click();
  await page.button('Remove').click();
  await page.see('Remove this post?');
  await dialogButton(page, 'Remove').click();
  await page.see('Removed by moderator');
  assert.equal(await page.text('Vendo championes').count(), 0);
});

test('the feed reads its next page as it is scrolled', async t => {
  const {world, ana, beto, url, open} = await startClub(t);
  for (let number = 1; number <= 32; number++) {
    await ana.post(`${url}/posts`, {text: `Aviso ${number}`});
    world.clock.advance(1);
  }
  const page = await open(beto);
  await page.text('Aviso 32').hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 600);
    return page.text('Aviso 1').isVisible();
  }, 30_000);
});
