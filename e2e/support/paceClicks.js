import {setTimeout} from 'node:timers/promises';

// A little over the time within which the app takes two taps on one spot for a double tap.
const PAUSE = 470;
const ONE_SPOT = 30;

const lastClicks = new WeakMap();
let isPatched = false;

/** Playwright clicks faster than any person. This makes it pause before it clicks one spot again. */
export function paceClicks(page) {
  if (isPatched) return;
  isPatched = true;
  const locators = Object.getPrototypeOf(page.locator('body'));
  const {click} = locators;

  locators.click = async function (options) {
    await click.call(this, {...options, trial: true});
    const box = await this.boundingBox();
    const [x, y] = [
      box.x + (options?.position?.x ?? box.width / 2),
      box.y + (options?.position?.y ?? box.height / 2),
    ];
    const last = lastClicks.get(this.page());
    if (last && Math.hypot(x - last.x, y - last.y) < ONE_SPOT)
      await setTimeout(Math.max(0, last.at + PAUSE - Date.now()));
    await click.call(this, options);
    lastClicks.set(this.page(), {x, y, at: Date.now()});
  };
}
