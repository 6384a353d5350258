import {createHash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {generateSW} from 'workbox-build';
import {exportApp} from './expo.js';
import {ROOT, fromRoot, listFiles} from './paths.js';

const OUTPUT = fromRoot('dist/web');
const STAMP = fromRoot('dist/web.hash');
// Expo exports only into the app's folder. A failed build also leaves the last good one alone.
const STAGING = fromRoot('app/.expo/web-export');
const TEXT_FILE = /\.(css|html|js|json|svg)$/;
const COMPRESSORS = {
  br: promisify(zlib.brotliCompress),
  gz: content => promisify(zlib.gzip)(content, {level: zlib.constants.Z_BEST_COMPRESSION}),
};

function hashSources() {
  const files = [
    ...listFiles(fromRoot('app'), ['android', 'ios', 'testing']),
    ...listFiles(fromRoot('core')),
    ...['package-lock.json', 'scripts/lib/webBuild.js', 'scripts/lib/expo.js'].map(f =>
      fromRoot(f),
    ),
  ];
  const hash = createHash('sha256');
  for (const file of files.filter(name => !/\.test\.jsx?$/.test(name))) {
    hash.update(`${path.relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function isBuiltFrom(sources) {
  return existsSync(OUTPUT) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources;
}

/** With its content's hash in its name, a browser cannot pair one release's page with another's styles. */
async function nameStylesByContent() {
  const [styles, page] = ['page.css', 'index.html'].map(name => path.join(STAGING, name));
  const name = `page-${createHash('md5')
    .update(await fs.readFile(styles))
    .digest('hex')}.css`;
  await fs.copyFile(styles, path.join(STAGING, name));
  await fs.writeFile(page, (await fs.readFile(page, 'utf8')).replace('/page.css', `/${name}`));
}

/** A server that never answers, or a proxy's error page in its place, counts as being offline. */
const FAIL_WITHOUT_SERVER = {
  requestWillFetch: ({request}) => new Request(request, {signal: AbortSignal.timeout(10_000)}),
  fetchDidSucceed: ({response}) =>
    response.status < 500 ? response : Promise.reject(new Error('The server is unavailable')),
};

/**
 * The worker keeps the app's files, and nothing of the API. A page always comes from the server if it
 * can, so a new release shows at the next load.
 */
const writeServiceWorker = () =>
  generateSW({
    globDirectory: STAGING,
    globPatterns: ['**'],
    globIgnores: ['preview.png', 'page.css', 'texts.css', 'send-form.js'],
    swDest: path.join(STAGING, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    directoryIndex: null,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    runtimeCaching: [
      {
        urlPattern: ({request, url}) =>
          request.mode === 'navigate' && /^\/($|app\/|p\/)/.test(url.pathname),
        handler: 'NetworkOnly',
        options: {plugins: [FAIL_WITHOUT_SERVER], precacheFallback: {fallbackURL: 'index.html'}},
      },
    ],
  });

async function bundle(sources) {
  console.error('Building the app for browsers. The first time takes a minute or two.');
  exportApp({platforms: ['web'], folder: STAGING});
  await fs.rm(path.join(STAGING, 'metadata.json'));
  await nameStylesByContent();
  await writeServiceWorker();
  await fs.rm(OUTPUT, {recursive: true, force: true});
  await fs.mkdir(path.dirname(OUTPUT), {recursive: true});
  await fs.rename(STAGING, OUTPUT);
  await fs.writeFile(STAMP, sources);
}

async function addTwin(file, extension) {
  const twin = `${file}.${extension}`;
  if (existsSync(twin)) return;
  // Renamed into place, so that an interrupted build leaves no half of a file to be served.
  await fs.writeFile(`${twin}.part`, await COMPRESSORS[extension](await fs.readFile(file)));
  await fs.rename(`${twin}.part`, twin);
}

async function addCompressedTwins() {
  const files = listFiles(OUTPUT).filter(file => TEXT_FILE.test(file));
  await Promise.all(files.flatMap(file => Object.keys(COMPRESSORS).map(ext => addTwin(file, ext))));
}

/** Builds the app for browsers into dist/web, unless that is already up to date. */
export async function buildWeb({compress = true} = {}) {
  const sources = hashSources();
  if (!isBuiltFrom(sources)) await bundle(sources);
  if (compress) await addCompressedTwins();
}
