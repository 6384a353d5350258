import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {test} from 'node:test';
import {sql} from 'kysely';
import pino from 'pino';
import {tryWriting} from '../src/db/diskWatch.js';
import {isDiskFull} from '../src/db/outages.js';
import {eventually} from '../testing/eventually.js';
import {makeCommunity, makePlan} from '../testing/fixtures.js';
import {startServer} from '../testing/server.js';

test('with no room, /health and the log say why, reads go on, and all recovers', async t => {
  const logged = [];
  const log = pino({level: 'warn'}, {write: line => logged.push(JSON.parse(line).msg)});
  const {ctx, visitor, signUp} = await startServer(t, {log});
  const ana = await signUp('Ana');
  const community = await makeCommunity(ana);
  const plan = await makePlan(ana, community);
  const post = () =>
    ana.call('POST', `/communities/${community.id}/posts`, {text: 'ñ'.repeat(2000)});
  // SQLite meets this limit with the same error as a full disk, and never sets it below its size.
  const limitPages = count => sql`pragma max_page_count = ${sql.lit(count)}`.execute(ctx.db);
  const tables = await ctx.db.introspection.getTables();

  await limitPages(1);
  await eventually(async () => (await post()).status === 503);
  for (let more = 0; more < 20; more += 1) assert.equal((await post()).body.code, 'unavailable');
  await assert.rejects(tryWriting(ctx.db), isDiskFull);

  const {reason, message} = await visitor.refused('unavailable', 'GET', '/health');
  assert.equal(reason, 'disk_full');
  assert.match(message, /disk is full/);
  assert.equal((await ana.get(`/plans/${plan.id}`)).title, plan.title);

  await limitPages(100_000);
  await eventually(() => visitor.get('/health'));
  assert.ok((await post()).body.id);
  assert.deepEqual(await ctx.db.introspection.getTables(), tables);
  assert.match(logged.join('\n'), /^.*disk is full.*SQLITE_FULL.*\n.*has room again\.$/);
});

test('a log on a full disk does not end the process', {skip: !existsSync('/dev/full')}, () => {
  const module = new URL('../src/service/openLog.js', import.meta.url);
  const script = `import('${module}').then(({openLog}) => {
    openLog().error('Refused');
    console.error('Still running');
    setImmediate(process.exit);
  })`;
  const command = ['-c', '"$0" -e "$1" 2>&1 >/dev/full', process.execPath, script];
  assert.equal(execFileSync('sh', command, {encoding: 'utf8', timeout: 60_000}), 'Still running\n');
});
