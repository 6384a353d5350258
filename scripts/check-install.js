// Installs the project outside the checkout, in each way that the docs give, and uses it.
// Slow: every install may compile SQLite, and for a git URL npm builds the last commit from scratch.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {describe, test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {chromium} from 'playwright-core';
import {pinOf} from '../e2e/map/mapPage.js';
import {CHROMIUM_ARGS, findChromium} from '../e2e/support/chromium.js';
import {signedInState} from '../e2e/support/phone.js';
import {VISITOR} from '../server/src/demo/samples.js';
import {makeCommunity, makePlan, makeUsers} from '../server/testing/fixtures.js';
import {uploadImage} from '../server/testing/images.js';
import {scratchFolder, startProcess} from '../server/testing/process.js';
import {ROOT} from './lib/paths.js';

const TOOLCHAIN = /node_modules\/(?:react|react-native|expo|metro|@babel\/core|jest)$/;

async function npm(cwd, ...args) {
  const options = {cwd, maxBuffer: Infinity};
  return (await promisify(execFile)('npm', [...args, '--no-audit', '--no-fund'], options)).stdout;
}

/** In a browser: opens the map as `user`, and joins the plan from its card. */
async function joinInBrowser(t, {url}, user, plan) {
  const browser = await chromium.launch({executablePath: findChromium(), args: CHROMIUM_ARGS});
  t.after(() => browser.close());
  const context = await browser.newContext({
    locale: 'en-US',
    storageState: await signedInState({url}, user),
  });
  const page = await context.newPage();
  await page.goto(url);
  await pinOf(page, plan.title).click();
  await page.getByRole('button', {name: /^Join/}).click();
  await page.getByRole('button', {name: /^Leave/}).waitFor();
}

async function doMainJob(t, server) {
  const [ana, beto] = await makeUsers(server, 'Ana', 'Beto');
  const coverUrl = await uploadImage(ana);
  const plan = await makePlan(ana, await makeCommunity(ana, [beto], {coverUrl}));
  assert.deepEqual(
    (await beto.get('/plans')).items.map(({id}) => id),
    [plan.id],
  );
  await joinInBrowser(t, server, beto, plan);
  assert.equal((await ana.get(`/plans/${plan.id}`)).goingCount, 2);
}

async function use(t, program, installedIn) {
  const packages = readdirSync(installedIn, {recursive: true});
  assert.deepEqual(
    packages.filter(folder => TOOLCHAIN.test(folder)),
    [],
  );

  const options = {command: [program], env: {PATH: process.env.PATH}, cwd: scratchFolder(t)};
  for (const name of ['demo', 'serve']) {
    const server = await startProcess(t, {...options, name});
    if (name === 'demo') await server.visitor.post('/auth/signin', VISITOR);
    await doMainJob(t, server);
    assert.equal(await server.stop(), 0);
  }
}

describe('an installation outside the checkout', {concurrency: true}, () => {
  test('globally, from the packed file', async t => {
    const prefix = scratchFolder(t);
    const file = (await npm(ROOT, 'pack', '--pack-destination', prefix)).trim().split('\n').at(-1);
    await npm(prefix, 'install', '--global', '--prefix', prefix, `./${file}`);
    await use(t, path.join(prefix, 'bin/local-plans'), prefix);
  });

  test('in a folder, from a git URL', async t => {
    const folder = scratchFolder(t);
    writeFileSync(path.join(folder, 'package.json'), '{}');
    await npm(folder, 'install', `git+${pathToFileURL(path.resolve(ROOT))}`);
    await use(t, path.join(folder, 'node_modules/.bin/local-plans'), folder);
  });
});
