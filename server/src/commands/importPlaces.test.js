import assert from 'node:assert/strict';
import {truncateSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {runCommand, scratchFolder} from '../../testing/process.js';

const GOOD = 'name,lat,lng\nCancha Norte,-25.21,-57.5\nCancha Sur,-25.41,-57.5\n';

function installation(t) {
  const folder = scratchFolder(t);
  const file = join(folder, 'places.csv');
  return {file, importFile: () => runCommand(['import-places', file], {DATA_DIR: folder})};
}

test('a file with a bad row adds nothing; mended, it adds its places once', async t => {
  const {file, importFile} = installation(t);
  writeFileSync(file, `${GOOD}Cancha Este,,-57.4\n`);
  assert.match(
    await importFile(),
    /^1: Nothing was imported .*\nLine 4: the latitude is missing.\n$/,
  );

  writeFileSync(file, GOOD);
  assert.equal(await importFile(), '0: Places added: 2. Already there: 0.\n');
  assert.equal(await importFile(), '0: Places added: 0. Already there: 2.\n');
});

test('a missing file and an oversized one are refused with the reason', async t => {
  const {file, importFile} = installation(t);
  assert.match(await importFile(), /^1: .*\nThe file could not be read \(ENOENT.*\n$/);

  writeFileSync(file, GOOD);
  truncateSync(file, 26 * 1024 * 1024);
  assert.match(await importFile(), /^1: .*\nThe file is over 25 MB/);
});
