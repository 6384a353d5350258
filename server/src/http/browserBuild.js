import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import fastifyStatic from '@fastify/static';

const ROOT = fileURLToPath(new URL('../../../dist/web', import.meta.url));
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

/** Sends the app's one page, with any extra markup for its `head` and `body`. */
export async function sendAppPage(reply, extra = {}) {
  const page = await readFile(join(ROOT, 'index.html'), 'utf8');
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-cache')
    .send(page.replace(/<!--(head|body)-->/g, (slot, part) => extra[part] ?? ''));
}

export async function browserBuild(app) {
  await app.register(fastifyStatic, {
    root: ROOT,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const policy = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', policy);
    },
  });

  for (const path of ['/', '/app/*']) {
    app.get(path, {schema: {hide: true}}, (request, reply) => sendAppPage(reply));
  }
}
