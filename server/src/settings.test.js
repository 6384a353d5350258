import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {OperatorError} from './OperatorError.js';
import {assertMailCanArrive, readSettings} from './settings.js';

const SECRET = 's'.repeat(32);

const BAD = {
  HOST: ['localhost:3000', 'http://localhost', '999.1.1.1', '0.0.0.0'],
  PORT: ['0', '65536', '80a', '1e3'],
  PUBLIC_URL: ['plans.test', 'ftp://plans.test', 'https://plans.test/app', 'https://a:hunter2@b'],
  DATABASE_URL: ['mysql://a:hunter2@db/x', 'postgres://a:hunter2#@db/x', 'postgres://a:1/2@db/x'],
  SECRET: ['hunter2'],
  SMTP_URL: ['mail.test', 'https://mail.test', 'smtp://a:hunter2/x@mail.test', 'smtp:'],
  MAIL_FROM: ['Local Plans', 'a@mail.test, b@mail.test'],
  TRUST_PROXY: ['true', '1', '0.0.0.0/0', '10.0.0.0/33', 'proxy.test'],
  RATE_LIMITS: ['no', 'constructor'],
  MODERATOR_EMAILS: ['ana', 'ana@mail.test, beto'],
  MAP_TILES_URL: ['https://tiles.test/', '/{z}/{x}/{y}', 'https://a;b.test/{z}/{x}/{y}'],
  ANDROID_CERT_SHA256: ['AB:CD'],
  APPLE_TEAM_ID: ['ABCDE12345.app.localplans'],
  MIN_APP_VERSION: ['3', '0.3', 'latest'],
  OPERATOR_NAME: ['Club\nSocial'],
  CONTACT_EMAIL: ['ana', 'ana@mail.test, beto@mail.test'],
};

test('a bad setting is refused by name, and its value is not quoted', () => {
  for (const [name, values] of Object.entries(BAD)) {
    for (const value of values) {
      const isNamed = ({message}) => message.includes(name) && !message.includes('hunter2');
      assert.throws(() => readSettings({SECRET, [name]: value}), isNamed, `${name}=${value}`);
    }
  }
  assert.throws(() => readSettings({DATABASE_URL: 'postgres://db/x'}), /needs SECRET/);
  assert.throws(() => readSettings({PORT: 'x', SECRET: 'x'}), /PORT must.*\nSECRET must/);
});

test('any text in any setting is either read or refused with a message', () => {
  const text = fc.oneof(fc.string(), fc.webUrl(), fc.ipV6(), fc.emailAddress());
  const property = fc.property(fc.constantFrom(...Object.keys(BAD)), text, (name, value) => {
    try {
      return URL.canParse(readSettings({SECRET, [name]: value}).publicUrl);
    } catch (error) {
      return error instanceof OperatorError;
    }
  });
  fc.assert(property, {seed: 1, numRuns: 2000});
});

test('settings are read as people write them', () => {
  assert.equal(readSettings({PORT: ''}).publicUrl, 'http://127.0.0.1:3000');
  assert.equal(readSettings({HOST: '::1', PORT: ' 80\r'}).publicUrl, 'http://[::1]');
  const {publicUrl, rateLimits, trustedProxies, moderatorEmails} = readSettings({
    SECRET,
    PUBLIC_URL: 'https://Plans.Example.com/',
    DATABASE_URL: 'postgres:///plans?host=/run/postgresql',
    SMTP_URL: 'smtps://ana@example.com:p%23ss@mail.example.com:465',
    MAIL_FROM: '"Planes, Luque" <planes@example.com>',
    MAP_TILES_URL: 'https://{s}.tiles.example.com/{z}/{x}/{y}{r}.png?key=1',
    RATE_LIMITS: 'OFF',
    TRUST_PROXY: 'loopback, 10.0.0.0/8 fd00::/8',
    MODERATOR_EMAILS: 'Ana@Example.com; beto@example.com,',
  });
  assert.deepEqual([publicUrl, rateLimits], ['https://plans.example.com', false]);
  assert.deepEqual(trustedProxies, ['loopback', '10.0.0.0/8', 'fd00::/8']);
  assert.deepEqual(moderatorEmails, ['ana@example.com', 'beto@example.com']);
});

test('only a server on loopback may go without a mail server', () => {
  const check = env => () => assertMailCanArrive(readSettings(env));
  for (const HOST of ['127.0.0.1', 'localhost', '::1']) assert.doesNotThrow(check({HOST}));
  assert.throws(check({HOST: '192.168.1.2'}), /SMTP_URL/);
  assert.throws(check({PUBLIC_URL: 'https://127.0.0.1.example.com'}), /SMTP_URL/);
  assert.doesNotThrow(check({HOST: '192.168.1.2', SMTP_URL: 'smtp://localhost'}));
});
