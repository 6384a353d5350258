import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../server/testing/eventually.js';
import {inspect} from '../support/inspect.js';
import {pinOf, pinsOf, seePins} from './mapPage.js';
import {ENCARNACION, startScene} from './scene.js';

/** Waits until the middle of each element's four edges is on screen, with nothing over it. */
const seeWhole = locator =>
  eventually(async () => {
    await locator.first().waitFor();
    const covered = await locator.evaluateAll(elements =>
      elements
        .filter(element => {
          const {left, right, top, bottom} = element.getBoundingClientRect();
          const [x, y] = [(left + right) / 2, (top + bottom) / 2];
          const edges = [
            [left + 2, y],
            [right - 2, y],
            [x, top + 2],
            [x, bottom - 2],
          ];
          return edges.some(edge => !element.contains(document.elementFromPoint(...edge)));
        })
        .map(element => element.ariaLabel ?? element.textContent),
    );
    assert.deepEqual(covered, []);
    return !(await locator.page().locator('.leaflet-pan-anim, .leaflet-zoom-anim').count());
  });

for (const viewport of [
  {width: 390, height: 844},
  {width: 320, height: 568},
]) {
  const {width, height} = viewport;

  test(`the location banner, an empty state, the buttons and the credit all show at ${height}`, async t => {
    const scene = await startScene(t);
    const page = await scene.phone({user: await scene.signUp('Diego'), viewport, language: 'es'});

    await seeWhole(page.text('Sin tu ubicación, te mostramos Asunción.'));
    await seeWhole(page.button('Descubrir comunidades'));
    await inspect(page, `map-layout-empty-${width}`);
    await seeWhole(page.button('Crear plan'));
    await seeWhole(page.button('Avisos'));

    const credit = page.getByText(/^Natural Earth/);
    await seeWhole(credit);
    const [words, tabs] = [await credit.boundingBox(), await page.tab('Mapa').boundingBox()];
    assert.ok(words.y + words.height < tabs.y, 'The credit is above the tabs and the home bar');
  });

  test(`pins that the map frames or reveals lie under nothing at ${height}`, async t => {
    const scene = await startScene(t);
    // So far apart that, framed in the screen's whole width, the eastern pin is under the buttons.
    const apart = (width - 80) / 2913;
    const northEast = {
      ...ENCARNACION,
      lat: ENCARNACION.lat + 0.02,
      lng: ENCARNACION.lng + apart / 2,
    };
    await scene.plan({...ENCARNACION, lat: ENCARNACION.lat + 0.06, title: 'Norte'});
    await scene.plan({...ENCARNACION, lng: ENCARNACION.lng - apart / 2, title: 'Oeste'});
    await scene.plan(northEast, [scene.ana]);
    await scene.plan(northEast);
    const page = await scene.open({viewport});

    await page.button('Hide this note').waitFor();
    await page.button('Show the nearest').click();
    await seePins(page, ['Norte', 'Oeste', '2 plans']);
    await seeWhole(pinsOf(page));
    const [pin, buttons] = [pinOf(page, '2 plans'), page.button('Create plan')];
    assert.ok((await pin.boundingBox()).x + 44 < (await buttons.boundingBox()).x);

    await pin.click();
    await page.see('1 of 2');
    await seeWhole(pin);
    await inspect(page, `map-layout-card-${width}`);
  });
}
