import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {scratchFolder} from '../../testing/process.js';
import {startServer} from '../../testing/server.js';
import {readTexts} from './readTexts.js';

const PATHS = ['/terms', '/privacy', '/safety', '/delete-account'];
const OPERATOR = {
  OPERATOR_NAME: 'Club <b>*Ñandutí*</b> $& Cía.',
  CONTACT_EMAIL: 'Hola@Example.com',
};

function folderWith(t, files) {
  const folder = scratchFolder(t);
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
  return folder;
}

test('each page names the operator as text, in both languages, with no script', async t => {
  const {visitor} = await startServer(t, {env: OPERATOR});
  for (const path of PATHS) {
    const outlines = [];
    for (const [language, other] of Object.entries({es: 'en', en: 'es'})) {
      const {body, headers} = await visitor.call('GET', `${path}?lang=${language}`);
      assert.match(headers['content-security-policy'], /default-src 'none'/);
      for (const part of [
        `<html lang="${language}">`,
        `href="${path}?lang=${other}"`,
        'Club &#60;b&#62;*Ñandutí*&#60;/b&#62; $&#38; Cía.',
        '<a href="mailto:hola@example.com">',
      ]) {
        assert.ok(body.includes(part), `${path} in ${language} lacks ${part}`);
      }
      assert.doesNotMatch(body, /<script|style=|{{/);
      outlines.push(body.match(/<(?:h\d|p|li|tr|a)\b/g));
    }
    assert.deepEqual(outlines[0], outlines[1], `${path} differs between its languages`);
  }
});

test("the language is the one asked for, or else the browser's", async t => {
  const {visitor} = await startServer(t);
  for (const [query, accepted, language] of [
    ['', 'es-PY,es;q=0.9,en;q=0.8', 'es'],
    ['', 'gn', 'es'],
    ['', 'de', 'en'],
    ['?lang=en', 'es', 'en'],
    ['?lang=constructor', 'es', 'es'],
    ['?lang=en&lang=es', 'es', 'es'],
  ]) {
    const options = {headers: {'accept-language': accepted}};
    const {body, headers} = await visitor.call('GET', `/terms${query}`, undefined, options);
    assert.ok(body.includes(`<html lang="${language}">`), `${query} ${accepted}`);
    assert.equal(headers.vary, 'accept-language');
  }
});

test('with no operator set, the sentences are still whole', async t => {
  const {visitor} = await startServer(t);
  const page = await visitor.get('/delete-account');
  assert.match(page, /Write to whoever runs this server,/);
  assert.doesNotMatch(page, /null|undefined|mailto/);
});

test("the operator's own text replaces ours, and keeps the contact and the way to delete", async t => {
  const own = '\uFEFF# Chau\r\n\r\nEscribí a {{ contact }}. <script>alert(1)</script>';
  const PAGES_DIR = folderWith(t, {'delete-account.es.md': own, 'delete-account.es.md~': ''});
  const {visitor} = await startServer(t, {env: {...OPERATOR, PAGES_DIR}});

  const page = await visitor.get('/delete-account?lang=es');
  assert.match(page, /<h1>Chau<\/h1>\n<p>Escribí a <a href="mailto:hola@example.com">/);
  assert.match(page, /href="\/app\/profile\/delete".*Responsable: Club/s);
  assert.doesNotMatch(page, /<script|Qué se elimina/);
  assert.match(await visitor.get('/delete-account?lang=en'), /What is deleted/);
});

test('a text that would be ignored or garbled is refused by name', t => {
  for (const [files, reason] of [
    [{'terms.md': '# Terms'}, /PAGES_DIR.*holds terms\.md, and the names are .*terms\.es\.md/],
    [{'terms.es.html': '<h1>Términos</h1>'}, /PAGES_DIR.*holds no text/],
    [{'terms.es.md': Buffer.from('# Términos', 'latin1')}, /terms\.es\.md must be saved as UTF-8/],
    [{'terms.es.md': '\n'}, /terms\.es\.md is empty/],
  ]) {
    assert.throws(() => readTexts(folderWith(t, files)), reason);
  }
});
