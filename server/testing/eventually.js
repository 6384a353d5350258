import {setTimeout} from 'node:timers/promises';

/** How long a test waits, in milliseconds. A lower `PATIENCE` makes failing tests quicker to rerun. */
export const PATIENCE = Number(process.env.PATIENCE ?? 30_000);

/** Repeats `check` until it gives something truthy without throwing, and gives that. */
export async function eventually(check, patience = PATIENCE) {
  const deadline = Date.now() + patience;
  for (;;) {
    try {
      const result = await check();
      if (result) return result;
      throw new Error(`Never came true: ${check}`);
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await setTimeout(20);
  }
}
