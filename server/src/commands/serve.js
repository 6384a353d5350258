import {buildApp} from '../app.js';
import {openContext} from '../context.js';
import {readSettings} from '../settings.js';

export async function run() {
  const settings = readSettings(process.env);
  const app = await buildApp(await openContext(settings));
  await app.listen({host: settings.host, port: settings.port});

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());

  if (!settings.moderatorEmails.length) {
    console.warn('MODERATOR_EMAILS is not set, so nobody reads the central moderation queue.');
  }
  console.log(`Local Plans is running at ${settings.publicUrl}`);
}
