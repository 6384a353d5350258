import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {makeEveryRecord} from '../testing/everyRecord.js';
import {startServer} from '../testing/server.js';
import {connectSocket} from '../testing/socket.js';
import {inputFor, mostly, wild} from '../testing/wildInput.js';
import {SOCKET_EVENTS} from './app.js';
import {jsonSchemaOf} from './http/openApi.js';

const RUNS = {seed: Number(process.env.SEED ?? 1), numRuns: 60};
// Not in the OpenAPI document.
const PAGES = ['/p/{slug}', '/app/{slug}', '/unsubscribe/{slug}', '/{slug}'];
const RAW_BODIES = ['{', '[]', 'null', '"a"', '{"__proto__": {"a": 1}}', '['.repeat(30_000), '\0'];
const TYPES = [
  'application/json',
  'text/plain',
  'multipart/form-data; boundary=x',
  ';',
  'multipart/form-data',
];

const textOf = value => (typeof value === 'string' ? value : JSON.stringify(value));
const encode = value => new URLSearchParams({v: textOf(value)}).toString().slice(2);

function urlOf(path, params, query) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map(item => `${name}=${encode(item)}`),
  );
  return `${path.replace(/\{(\w+)\}/g, (_, name) => encode(params[name]))}?${pairs.join('&')}`;
}

function parametersIn(place, {parameters = []}) {
  const found = parameters.filter(parameter => parameter.in === place);
  return {
    properties: Object.fromEntries(found.map(({name, schema}) => [name, schema])),
    required: found.filter(({required}) => required).map(({name}) => name),
  };
}

function requestsFor(path, operation, known) {
  const body = operation.requestBody?.content['application/json']?.schema ?? {};
  const json = mostly(inputFor(body, known)).map(value => [JSON.stringify(value), TYPES[0]]);
  const raw = fc.tuple(fc.constantFrom(...RAW_BODIES), fc.constantFrom(...TYPES));
  const [params, query] = ['path', 'query'].map(at => inputFor(parametersIn(at, operation), known));
  return fc
    .tuple(params, query, fc.oneof({arbitrary: json, weight: 6}, raw))
    .map(([names, search, [payload, type]]) => ({url: urlOf(path, names, search), payload, type}));
}

async function startFilled(t) {
  const server = await startServer(t);
  const records = await makeEveryRecord(server);
  const known = Object.values(records).map(record => record.id ?? record);
  return {...server, ...records, known};
}

test('no request to any route gives a server error', async t => {
  const {ana, beto, known} = await startFilled(t);
  const {paths} = await ana.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({method, path, operation})),
  );
  // Those that destroy go last, so that the others meet records that are still there.
  const harmOf = ({method, path}) =>
    path.includes('signout')
      ? 2
      : Number(method === 'delete' || /cancel|resolve|members\//.test(path));
  routes.sort((a, b) => harmOf(a) - harmOf(b));

  const statuses = [];
  for (const {method, path, operation} of routes) {
    const requests = fc.sample(requestsFor(path, operation, known), RUNS);
    for (const [index, {url, payload, type}] of requests.entries()) {
      const headers = {'content-type': type};
      const {status} = await (index % 3 ? ana : beto).call(method, url, payload, {headers});
      assert.ok(status < 500, `${method} ${url} ${payload.slice(0, 500)} gave ${status}`);
      statuses.push(status);
    }
  }
  const succeeded = statuses.filter(status => status < 300).length;
  assert.ok(succeeded > statuses.length / 10, 'much of the input should get past validation');
});

test('no path gives a server error on the pages', async t => {
  const {visitor} = await startServer(t);
  const hasBuild = (await visitor.call('GET', '/index.html')).status === 200;
  if (!hasBuild) return t.skip('there is no browser build');
  for (const path of PAGES) {
    for (const slug of fc.sample(wild, RUNS)) {
      const {status} = await visitor.call('GET', urlOf(path, {slug}, {}));
      assert.ok(status < 500, `${path} with ${encode(slug)} gave ${status}`);
    }
  }
});

test('every socket event is acknowledged without a server error, whatever it holds', async t => {
  const {url, ana, known} = await startFilled(t);
  const socket = await ana.connect();
  for (const [name, {schema}] of Object.entries(SOCKET_EVENTS)) {
    const payloads = mostly(inputFor(jsonSchemaOf(schema.describe()), known), 3);
    const sendings = [
      [],
      [Buffer.alloc(9)],
      [{token: await ana.token()}],
      ...fc.sample(payloads, {...RUNS, numRuns: 300}).map(one => [one]),
    ];
    const outcomes = new Set();
    for (const sending of sendings) {
      socket.emit(name, ...sending, 'with no acknowledgement');
      outcomes.add((await socket.emitWithAck(name, ...sending)).code ?? 'ok');
    }
    assert.ok(outcomes.has('ok') && !outcomes.has('internal'), `${name}: ${[...outcomes]}`);
  }

  for (const name of ['constructor', 'error', 7]) {
    assert.equal((await socket.emitWithAck(name, {})).code, 'not_found');
  }
  for (const token of fc.sample(wild, RUNS)) {
    await assert.rejects(connectSocket(t, url, token), ({data}) => data.code === 'unauthenticated');
  }
  for (const packet of ['2', '2{}', '2[{}]', '39[]', '51-["a"]', '0/other,', '0[', '9']) {
    const other = await ana.connect();
    other.io.engine.write(packet);
    other.io.engine.write('not a packet');
    await new Promise(resolve => other.on('disconnect', resolve));
  }
  assert.ok((await ana.get('/health')).ok);
});

test('a cursor with numbers past any that a list gives out is only an empty page', async t => {
  const {ana, plan} = await startFilled(t);
  const keys = [Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER, 'z'];
  const cursor = Buffer.from(JSON.stringify(keys)).toString('base64url');
  assert.deepEqual((await ana.get(`/plans/${plan.id}/attendees?cursor=${cursor}`)).items, []);
});
