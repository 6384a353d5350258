// Each runner shows its tool's own output and answers with {passed, failed}.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ROOT, fromRoot} from '../lib/paths.js';

async function nodeSucceeds(args, {cwd = ROOT, env} = {}) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: {...process.env, ...env},
    stdio: 'inherit',
  });
  const stop = () => child.kill();
  process.once('exit', stop);
  const [status] = await once(child, 'exit');
  process.off('exit', stop);
  return status === 0;
}

/** Runs a tool that writes a report. One that fails without saying which test did counts as one. */
async function runWithReport(argsFor, count, options) {
  const folder = mkdtempSync(path.join(tmpdir(), 'local-plans-report-'));
  const report = path.join(folder, 'report');
  try {
    const succeeded = await nodeSucceeds(argsFor(report), options);
    if (!existsSync(report)) return {passed: 0, failed: 1};
    const {passed, failed} = count(readFileSync(report, 'utf8'));
    return {passed, failed: succeeded ? failed : Math.max(failed, 1)};
  } finally {
    rmSync(folder, {recursive: true});
  }
}

/** A script that counts as one check. */
export async function runScript(file, ...args) {
  const succeeded = await nodeSucceeds([fromRoot(file), ...args]);
  return succeeded ? {passed: 1, failed: 0} : {passed: 0, failed: 1};
}

function countTap(report) {
  const total = name => Number(report.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))?.[1] ?? 0);
  return {passed: total('pass'), failed: total('fail') + total('cancelled')};
}

export function runNodeTests(files, {env, concurrency}) {
  // Given no files, Node would search the whole tree for some.
  if (files.length === 0) throw new Error('This stage has no test files.');
  const argsFor = report => [
    '--test',
    `--test-concurrency=${concurrency}`,
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
    ...files,
  ];
  return runWithReport(argsFor, countTap, {env});
}

function countJest(report) {
  const {numPassedTests, numFailedTests, numRuntimeErrorTestSuites} = JSON.parse(report);
  return {passed: numPassedTests, failed: numFailedTests + numRuntimeErrorTestSuites};
}

export function runJest() {
  const jest = fromRoot('node_modules/jest/bin/jest.js');
  const argsFor = report => [jest, '--ci', '--json', `--outputFile=${report}`];
  return runWithReport(argsFor, countJest, {cwd: fromRoot('app')});
}
