import {ANA, PASSWORD} from '../../server/testing/registration.js';
import {dialogButton} from '../support/dialogButton.js';

export const codeField = page => page.field('6-digit code');

/** Types the next code that reaches the address. */
export const enterCode = async (page, {mailbox}, email = ANA) =>
  codeField(page).fill(await mailbox.nextCode(email));

/** From Welcome to the code screen. */
export async function startSignUp(page, email = ANA, password = PASSWORD) {
  await page.button('Create account').click();
  await page.field('Email').fill(email);
  await page.field('Password').fill(password);
  await page.button('Continue').click();
  await page.see('Check your email');
}

export async function fillProfile(page, name = 'Ana Benítez') {
  await page.field('Name').fill(name);
  await page.button('Sports').click();
  await page.field('Home city').fill('luq');
  await page.button('Luque Central').click();
}

/** On the Sign in screen. */
export async function signIn(page, email = ANA, password = PASSWORD) {
  await page.field('Email').fill(email);
  await page.field('Password').fill(password);
  await page.button('Sign in').click();
}

export async function signOut(page) {
  await page.tab('Profile').click();
  await page.button('Sign out').click();
  await dialogButton(page, 'Sign out').click();
  await page.button('Create account').waitFor();
}

export const storedText = page => page.evaluate(() => JSON.stringify({...localStorage}));

/** Restarts the app, once it has stored something that holds `words`. */
export async function restartAfterStoring(page, words) {
  await page.waitForFunction(text => JSON.stringify({...localStorage}).includes(text), words);
  await page.goto('/');
}

/** On a screen that asks only for the address, through to the code's acceptance. */
export async function enterByCode(page, world, email = ANA) {
  await page.field('Email').fill(email);
  await page.button('Email me a code').click();
  await enterCode(page, world, email);
}

export async function addPhoto(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.button('Add a photo').click(),
  ]);
  await chooser.setFiles({name: 'me.jpg', mimeType: 'image/jpeg', buffer});
}

/** Moves the server's clock on, and the page's with it. */
export async function advance({clock}, page, duration) {
  clock.advance(duration);
  await page.clock.setSystemTime(clock.now());
}

/** The next such request, as in `POST /auth/signin`, reaches the server, and its reply is dropped. */
export async function loseReply(page, name) {
  const [method, path] = name.split(' ');
  let isLost = false;
  await page.route(`**${path}`, async route => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    const request = route.request();
    // Playwright's own `fetch` would hand the reply's cookie to the browser.
    await fetch(request.url(), {method, headers: request.headers(), body: request.postData()});
    await route.abort();
  });
}
