// What happens to hurried people with small phones and bad links.
import {eventually} from '../../server/testing/eventually.js';

export const SMALL = {width: 320, height: 568};

export const isWrite = request => request.method() !== 'GET' && !request.url().includes('/auth/');

const onWrites = handle => route => (isWrite(route.request()) ? handle(route) : route.fallback());

/** From now on writes hang. Gives `nextWrite()`, whose route the test continues or aborts. */
export async function holdWrites(page) {
  const held = [];
  await page.route(
    '**',
    onWrites(route => held.push(route)),
  );
  return () => eventually(() => held.shift());
}

/** Presses a button whose write reaches the server, and whose reply is lost. */
export async function loseReplyTo(page, button) {
  const lose = onWrites(route => route.fetch().then(() => route.abort()));
  await page.gone("You're offline");
  await page.route('**', lose);
  await Promise.all([page.see("You're offline"), page.button(button).click()]);
  await page.unroute('**', lose);
}

/** Waits until an element is on screen from top to bottom, with nothing over it. */
export const inView = locator =>
  eventually(() =>
    locator.evaluate(element => {
      const {left, width, top, bottom} = element.getBoundingClientRect();
      const isOnTopAt = y => element.contains(document.elementFromPoint(left + width / 2, y));
      return isOnTopAt(top + 1) && isOnTopAt(bottom - 1);
    }),
  );
