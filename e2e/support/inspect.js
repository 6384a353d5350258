import assert from 'node:assert/strict';
import {fileURLToPath} from 'node:url';
import axe from 'axe-core';
import {eventually} from '../../server/testing/eventually.js';

const FOLDER = fileURLToPath(new URL('../screenshots/', import.meta.url));

async function seriousFaults(page) {
  const {violations} = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Asserts that axe finds nothing serious on the screen, and saves it in e2e/screenshots/. */
export async function inspect(page, name) {
  await page.evaluate(axe.source);
  try {
    // Text that is still fading in has too little contrast.
    await eventually(async () => {
      assert.deepEqual(await seriousFaults(page), [], `Accessibility faults on ${name}`);
      return true;
    }, 10_000);
  } finally {
    await page.screenshot({path: `${FOLDER}${name}.png`});
  }
}
