import {buildApp} from '../app.js';
import {openContext} from '../context.js';
import {readSettings} from '../settings.js';

/** Listens until the process is told to stop. */
export async function startServing(settings) {
  const app = await buildApp(await openContext(settings));
  await app.listen({host: settings.host, port: settings.port});

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());

  if (!settings.moderatorEmails.length) {
    console.warn('MODERATOR_EMAILS is not set, so nobody reads the central moderation queue.');
  }
  console.log(`Local Plans is running at ${settings.publicUrl}`);
}

export const run = () => startServing(readSettings(process.env));
