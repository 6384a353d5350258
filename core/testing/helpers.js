import process from 'node:process';
import fc from 'fast-check';

/** Checks a property on the same cases at every run. */
export const forAll = (...args) => fc.assert(fc.property(...args), {seed: 1811, numRuns: 300});

/** Makes `Date` follow the zone until the test ends, as it does on a phone set to it. */
export function setDeviceZone(t, zone) {
  const original = process.env.TZ;
  process.env.TZ = zone;
  t.after(() => {
    if (original === undefined) delete process.env.TZ;
    else process.env.TZ = original;
  });
}

/** The instant of a `YYYY-MM-DD HH:mm` in Asunción. */
export const inAsuncion = wall => Date.parse(`${wall.replace(' ', 'T')}-03:00`);

export const planBetween = (start, end, fields) => ({
  category: 'sports',
  status: 'published',
  startsAt: new Date(inAsuncion(start)).toISOString(),
  endsAt: new Date(inAsuncion(end)).toISOString(),
  ...fields,
});
