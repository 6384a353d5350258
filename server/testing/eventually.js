import {setTimeout} from 'node:timers/promises';

/** Repeats `check` until it gives something truthy without throwing, and gives that. */
export async function eventually(check, patience = Number(process.env.PATIENCE ?? 30_000)) {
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
