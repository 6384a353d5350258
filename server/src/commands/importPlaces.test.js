import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';

const COMMAND = fileURLToPath(new URL('../../bin/local-plans.js', import.meta.url));
const GOOD = 'name,lat,lng\nCancha Norte,-25.21,-57.5\nCancha Sur,-25.41,-57.5\n';

function installation(t) {
  const folder = mkdtempSync(join(tmpdir(), 'local-plans-places-'));
  t.after(() => rmSync(folder, {recursive: true}));
  const file = join(folder, 'places.csv');
  function importFile() {
    const {status, stdout, stderr} = spawnSync(process.execPath, [COMMAND, 'import-places', file], {
      env: {DATA_DIR: folder},
      encoding: 'utf8',
    });
    return `${status}: ${stdout}${stderr}`;
  }
  return {file, importFile};
}

test('a file with a bad row adds nothing; mended, it adds its places once', t => {
  const {file, importFile} = installation(t);
  writeFileSync(file, `${GOOD}Cancha Este,,-57.4\n`);
  assert.match(importFile(), /^1: Nothing was imported .*\nLine 4: the latitude is missing.\n$/);

  writeFileSync(file, GOOD);
  assert.equal(importFile(), '0: Places added: 2. Already there: 0.\n');
  assert.equal(importFile(), '0: Places added: 0. Already there: 2.\n');
});

test('a missing file and an oversized one are refused with the reason', t => {
  const {file, importFile} = installation(t);
  assert.match(importFile(), /^1: .*\nThe file could not be read \(ENOENT.*\n$/);

  writeFileSync(file, GOOD);
  truncateSync(file, 26 * 1024 * 1024);
  assert.match(importFile(), /^1: .*\nThe file is over 25 MB/);
});
