import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {sql} from 'kysely';
import {connect} from '../src/db/connect.js';
import {makeCertificate} from './certificate.js';
import {freePort} from './freePort.js';

const DEBIAN = '/usr/lib/postgresql';

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  return [
    ...process.env.PATH.split(delimiter),
    ...versions.map(version => join(DEBIAN, version, 'bin')),
  ].find(folder => existsSync(join(folder, 'initdb')));
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = flag => Number(execFileSync('id', [flag, 'nobody'], {encoding: 'utf8'}));
  return {uid: idOf('-u'), gid: idOf('-g')};
}

/**
 * Starts a throwaway cluster on loopback. Only a `durable` one syncs its commits to disk. One with
 * `tls` takes no unencrypted connection, and gives the path of its `certificate`.
 */
export async function startPostgres({durable = false, tls = false} = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'local-plans-pg-'));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(join(findPostgres(), program), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k "" -N 300${durable ? '' : ' -F'} -c ssl=${tls}`;
  const resume = () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  const halt = () => run('pg_ctl', '-w', '-m', 'fast', 'stop');

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const certificate = tls && makeCertificate(folder, user).cert;
  if (tls) writeFileSync(join(folder, 'pg_hba.conf'), 'hostssl all all 127.0.0.1/32 trust\n');
  resume();
  return {
    certificate,
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    halt,
    resume,
    stop() {
      if (existsSync(join(folder, 'postmaster.pid'))) halt();
      rmSync(folder, {recursive: true});
    },
  };
}

/** Makes an empty database in the cluster at `clusterUrl`. */
export async function createDatabase(clusterUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  async function run(statement) {
    const {db} = connect({databaseUrl: clusterUrl}, console);
    const running = sql.raw(statement).execute(db);
    await running.finally(() => db.destroy());
  }
  await run(`create database ${name}`);
  return {
    url: new URL(name, clusterUrl).href,
    drop: () => run(`drop database ${name} with (force)`),
  };
}
