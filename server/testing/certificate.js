import {execFileSync} from 'node:child_process';
import {join} from 'node:path';

/** Writes a self-signed certificate for `localhost` in `folder`. Gives the paths `{cert, key}`. */
export function makeCertificate(folder, runAs = {}) {
  const [cert, key] = ['server.crt', 'server.key'].map(name => join(folder, name));
  const request = 'req -x509 -nodes -days 2 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1';
  const names = '-subj /CN=localhost -addext subjectAltName=DNS:localhost';
  execFileSync('openssl', [...`${request} ${names}`.split(' '), '-out', cert, '-keyout', key], {
    ...runAs,
    cwd: folder,
    stdio: 'pipe',
  });
  return {cert, key};
}
