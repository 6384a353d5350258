// Runs every check, or only the named stages: npm test -- server e2e
import {installWhatIsMissing} from './lib/install.js';

installWhatIsMissing({withDev: true});
const {STAGES} = await import('./testing/stages.js');

const SKIPS_FAIL = process.env.CI === 'true';

function chooseSteps(names) {
  const known = Object.keys(STAGES);
  const unknown = names.find(name => !known.includes(name));
  if (unknown) {
    console.error(`There is no stage "${unknown}". The stages are ${known.join(', ')}.`);
    process.exit(2);
  }
  return known.filter(name => names.length === 0 || names.includes(name)).flatMap(n => STAGES[n]);
}

async function runStep({lacks, run}) {
  const missing = lacks?.();
  if (missing) {
    const note = `skipped: ${missing} is not installed`;
    console.log(note);
    return {passed: 0, failed: SKIPS_FAIL ? 1 : 0, note, skipped: true};
  }
  const start = Date.now();
  try {
    const {passed, failed} = await run();
    const seconds = Math.round((Date.now() - start) / 1000);
    return {passed, failed, note: `${passed} of ${passed + failed} in ${seconds} s`};
  } catch (error) {
    console.error(error);
    return {passed: 0, failed: 1, note: 'could not run'};
  }
}

function printSummary(results) {
  console.log();
  for (const {name, failed, skipped, note} of results) {
    const verdict = (failed > 0 && 'FAIL') || (skipped && 'skip') || 'ok';
    console.log(`${verdict.padEnd(6)}${name.padEnd(24)}${note}`);
  }
  const total = key => results.reduce((sum, result) => sum + result[key], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
}

// Leaving through exit lets a step clean up after itself.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

const steps = chooseSteps(process.argv.slice(2));
const results = [];
for (const [index, step] of steps.entries()) {
  console.log(`\n[${index + 1}/${steps.length}] ${step.name}`);
  results.push({name: step.name, ...(await runStep(step))});
}
printSummary(results);
process.exitCode = results.some(({failed}) => failed > 0) ? 1 : 0;
