import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {dialogButton} from '../support/dialogButton.js';
import {inspect} from '../support/inspect.js';
import {loseReplyTo} from '../support/mishaps.js';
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

test('a bad photo and a fifth are each named, and the good ones stay', async t => {
  const {beto, url, open} = await startClub(t);
  const page = await open(beto, {path: `/app${url}/write`});
  const broken = {name: 'broken.png', mimeType: 'image/png', buffer: Buffer.from('no image')};
  await attach(page, 'Add images', 5, [broken]);
  await page.see('Choose a JPEG, PNG or WebP image.');
  await page.see("There's no room for 1 more image, so it was left out.");
  assert.equal(await page.button(/^Remove image/).count(), 4);
});

test('a hung upload asks before it is left, and can be stopped', async t => {
  const {beto, open} = await startClub(t);
  const page = await open(beto);
  await page.button('Write a post').click();
  await page.route('**/uploads', () => {});
  await attach(page, 'Add images', 2);
  await page.see('Uploading 0%');
  await page.button('Back').click();
  await page.see('Leave while the photo uploads?');
  await page.button('Wait').click();
  await page.button('Stop the upload').click();

  await page.field('Text').fill('Sin foto');
  await page.button('Post').click();
  await page.getByRole('article').getByText('Sin foto').waitFor();
});

test('a post whose reply was lost appears once, in its last wording', async t => {
  const {beto, url, open} = await startClub(t);
  const page = await open(beto);
  for (const [first, second] of [
    ['Hola', 'Hola'],
    ['Ganamso', 'Ganamos'],
  ]) {
    await page.button('Write a post').click();
    await page.field('Text').fill(first);
    await attach(page, 'Add images');
    await page.button('Remove image 1').waitFor();
    await loseReplyTo(page, 'Post');
    await page.field('Text').fill(second);
    await page.button('Post').click();
    await page.getByRole('article').getByText(second).waitFor();
  }
  const {items} = await beto.get(`${url}/posts`);
  assert.deepEqual(
    items.map(({text}) => text),
    ['Ganamos', 'Hola'],
  );
  assert.equal((await page.request.get(items[0].imageUrls[0])).status(), 200);
});

test('a long post folds, and only its web links open, by tap or by keyboard', async t => {
  const {world, ana, url, open} = await startClub(t);
  const link = `${world.url}/terms`;
  const text = `Leé ${link}, no javascript:alert(1) ni ftp://example.com. ${'Dale. '.repeat(80)}Fin`;
  await ana.post(`${url}/posts`, {text});
  const page = await open(ana);
  await page.see(/Dale\.…$/);
  assert.deepEqual(await page.getByRole('article').getByRole('link').allInnerTexts(), [link]);
  for (const follow of [shown => shown.click(), shown => shown.press('Enter')]) {
    const [tab] = await Promise.all([page.context().waitForEvent('page'), follow(page.text(link))]);
    await tab.waitForURL(link);
    await tab.close();
  }
  await page.button('Show more').click();
  await page.see(/Fin$/);
});

test('the feed reads its next page as it is scrolled, and says when that fails', async t => {
  const {world, ana, beto, url, open} = await startClub(t);
  for (let number = 1; number <= 32; number++) {
    await ana.post(`${url}/posts`, {text: `Aviso ${number}`});
    world.clock.advance(1);
  }
  const page = await open(beto);
  const scrollTo = words =>
    eventually(async () => {
      await page.mouse.wheel(0, 600);
      return page.text(words).isVisible();
    }, 30_000);

  await page.route(/cursor=/, route => route.abort());
  await page.text('Aviso 32').hover();
  await scrollTo('Check your connection and try again.');
  await page.unroute(/cursor=/);
  await scrollTo('Aviso 1');
});
