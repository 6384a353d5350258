import assert from 'node:assert/strict';
import {test} from 'node:test';
import {brotliCompressSync} from 'node:zlib';
import {PASSWORD} from '../../server/testing/registration.js';
import {inspect} from '../support/inspect.js';
import {startWorld} from '../support/world.js';

const EMAIL = 'noemi.ruiz.diaz.de.gonzalez@example.com';

async function tabTo(page, control) {
  await control.waitFor();
  for (let presses = 0; presses < 25; presses++) {
    if (await control.evaluate(element => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  assert.fail(`The keyboard never reached ${control}`);
}

test('registration works by keyboard alone, in Spanish, 320 wide', async t => {
  const world = await startWorld(t);
  const page = await world.phone({language: 'es', viewport: {width: 320, height: 640}});
  const {keyboard} = page;
  async function press(name) {
    await tabTo(page, page.button(name));
    await keyboard.press('Enter');
  }

  await page.see('Crear cuenta');
  await inspect(page, 'welcome-es-320');
  await press('Crear cuenta');
  await tabTo(page, page.field('Correo'));
  await keyboard.type(`${EMAIL}\n${PASSWORD}`);
  await inspect(page, 'sign-up-es-320');
  await keyboard.press('Enter');

  await page.see('Revisá tu correo');
  const {subject} = await world.mailbox.next(EMAIL);
  assert.match(subject, /es tu código/);
  await keyboard.type(subject.slice(0, 4));
  await inspect(page, 'code-es-320');
  await keyboard.type(subject.slice(4, 6));

  await tabTo(page, page.field('Nombre'));
  await keyboard.type('Noemí Ruiz');
  await press('Comida');
  await tabTo(page, page.field('Ciudad'));
  await keyboard.type('nem');
  await inspect(page, 'profile-setup-es-320');
  await press('Ñemby Central');
  await press('Guardar y descubrir');

  await tabTo(page, page.tab('Perfil'));
  await keyboard.press('Enter');
  await page.see('Ñemby · Comida');
  await inspect(page, 'profile-es-320');
});

test('a restart fetches the signed-in screens again, and the page names its language', async t => {
  const world = await startWorld(t);
  const page = await world.phone({user: await world.signUp('Ana'), path: '/health', crashes: true});
  await page.route('**/signedInStacks-*', route => route.abort(), {times: 1});
  await page.goto('/app/profile');
  await page.button('Restart the app').click();
  await page.button('Edit profile').waitFor();
  assert.equal(await page.locator('html').getAttribute('lang'), 'en');
});

test('Welcome and each of its forms have one filled button', async t => {
  const world = await startWorld(t);
  const page = await world.phone({language: 'es', viewport: {width: 320, height: 568}});
  const isFilled = ([, ground]) => ground === 'rgb(44, 61, 91)';
  for (const [name, main] of Object.entries({
    welcome: 'Continuar con tu correo',
    'sign-up': 'Continuar',
    'sign-in': 'Iniciar sesión',
    'sign-in-with-code': 'Enviarme un código',
    'forgot-password': 'Enviarme un código',
  })) {
    await page.goto(`/app/${name}`);
    await page.button(main).waitFor();
    await inspect(page, `${name}-es-568`);
    const buttons = await page
      .getByRole('button')
      .evaluateAll(all =>
        all.map(one => [one.lastChild.textContent, getComputedStyle(one).backgroundColor]),
      );
    assert.deepEqual(
      buttons.filter(isFilled).map(([label]) => label),
      [main],
    );
  }
});

test('Welcome needs under 500 kB of script, with no map and no word list', async t => {
  const world = await startWorld(t);
  const page = await world.phone();
  await page.see('Create account');
  const urls = await page.evaluate(() => [...document.scripts].map(({src}) => src).filter(Boolean));
  const scripts = await Promise.all(urls.map(async url => (await fetch(url)).text()));

  for (const telltale of ['leaflet-container', 'urbanAreas', 'passwords-common']) {
    assert.ok(!scripts.some(script => script.includes(telltale)), telltale);
  }
  const bytes = scripts.reduce((sum, script) => sum + brotliCompressSync(script).length, 0);
  t.diagnostic(`${bytes} bytes`);
  assert.ok(bytes < 500_000);
});
