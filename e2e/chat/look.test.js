import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY} from '#core/time';
import {deleteAccount} from '../../server/src/members/deleteAccount.js';
import {enterChat} from '../../server/testing/chat.js';
import {inspect} from '../support/inspect.js';
import {bubble, startChat} from './scene.js';

const WORDS = {
  en: ['No messages yet', 'Deleted user', 'Message', 'Send', 'Discard', 'Close', 'Archived'],
  es: [
    'Todavía no hay mensajes',
    'Usuario eliminado',
    'Mensaje',
    'Enviar',
    'Descartar',
    'Cerrar',
    'Archivado',
  ],
};

async function converse({world, ana, beto, caro, community, plan, asBeto}) {
  await asBeto.say('¿Quién lleva la pelota?');
  const asCaro = await enterChat(caro, plan);
  await asCaro.say('Yo llevo dos');
  await world.ctx.transact(tx => deleteAccount(tx, caro.id));
  await beto.delete(`/messages/${(await asBeto.say('Uy')).id}`);
  await ana.delete(`/messages/${(await asBeto.say('Spam')).id}`);

  world.clock.advance(DAY);
  const dani = await world.signUp('María de los Ángeles Benítez de Ayala');
  await dani.post(`/communities/${community.id}/membership`);
  await (await enterChat(dani, plan)).say(`Es acá: https://example.com/${'cancha'.repeat(7)}`);
  const asAna = await enterChat(ana, plan);
  await asAna.say('Nos encontramos en el portón principal, diez minutos antes.');
  await asAna.say('Dale');
}

for (const [language, width] of Object.entries({en: 390, es: 320})) {
  test(`the chat passes axe in each of its states, in ${language} at ${width} wide`, async t => {
    const [empty, unnamed, field, send, discard, close, archived] = WORDS[language];
    const scene = await startChat(t, {title: 'Fútbol 5 de los martes'});
    const {ana, plan, open} = scene;
    const first = await open(ana, {language, width});
    await first.see(empty);
    await inspect(first, `chat-empty-${language}`);
    await first.close();

    await converse(scene);
    const page = await open(ana, {language, width});
    await page.see(unnamed);
    await inspect(page, `chat-${language}`);
    const link = await page.text(/^Es acá/).boundingBox();
    assert.ok(link.x + link.width < width);

    await bubble(page, 'Yo llevo dos').click();
    await page.button(close).waitFor();
    await inspect(page, `chat-options-${language}`);
    await page.button(close).click();

    await page.cutOff();
    await page.field(field).fill('Ya salgo');
    await page.button(send).click();
    await page.button(discard).waitFor();
    await page.field(field).fill('Una línea\ny otra\ny otra más');
    await inspect(page, `chat-failed-${language}`);

    await ana.post(`/plans/${plan.id}/cancel`);
    const later = await open(ana, {language, width});
    await later.see(archived);
    await later.see(unnamed);
    await inspect(later, `chat-archived-${language}`);
  });
}
