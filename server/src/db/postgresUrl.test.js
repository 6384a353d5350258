import assert from 'node:assert/strict';
import {test} from 'node:test';
import pg from 'pg';
import {readPostgresUrl} from './postgresUrl.js';

test('a password and a host reach pg as they were meant', () => {
  for (const [url, meant] of [
    ['postgres://ana:50%x=ñ@db/plans?sslmode=require', ['50%x=ñ', 'db']],
    ['postgres://ana:a%23%3F+b@[::1]/plans', ['a#?+b', '::1']],
    ['postgres:///plans?password=a+b%20c&sslmode=require&host=/run/pg', ['a+b c', '/run/pg']],
  ]) {
    const {connectionString} = readPostgresUrl(url, {});
    const {password, host} = new pg.Client({connectionString});
    assert.deepEqual([password, host], meant);
  }
});

test('the URL outranks PGSSLMODE, which outranks the default', () => {
  const modeOf = (query, env) => readPostgresUrl(`postgres://db/plans${query}`, env).sslmode;
  assert.equal(modeOf('', {}), 'prefer');
  assert.equal(modeOf('', {PGSSLMODE: 'require'}), 'require');
  assert.equal(modeOf('?sslmode=disable', {PGSSLMODE: 'require'}), 'disable');
});
