import {buildApp} from '../app.js';
import {openContext} from '../context.js';
import {startHousekeeping} from '../housekeeping.js';
import {OperatorError} from '../OperatorError.js';
import {startReminders} from '../plans/reminders.js';
import {assertMailCanArrive, readSettings} from '../settings.js';

// After a restart every app connects at once, and Node's default lets only 511 wait their turn.
const BACKLOG = 4096;

function explain(error, {host, port}) {
  if (!['listen', 'bind', 'getaddrinfo'].includes(error.syscall)) return error;
  const reasons = {
    EADDRINUSE: `PORT ${port} is taken by another program. Stop that, or set another PORT.`,
    EACCES: `This user may not listen on PORT ${port}. Set one above 1023.`,
  };
  return new OperatorError(
    reasons[error.code] ?? `HOST ${host} is not an address of this machine.`,
  );
}

/** Listens until the process is told to stop. */
export async function startServing(settings) {
  const ctx = await openContext(settings);
  const app = await buildApp(ctx);
  await app.listen({host: settings.host, port: settings.port, backlog: BACKLOG}).catch(error => {
    throw explain(error, settings);
  });
  const jobs = [startHousekeeping(ctx), startReminders(ctx)];
  const stopJobs = () => Promise.all(jobs.map(stop => stop()));

  // Not `once`: under npm, one Ctrl-C arrives twice, from the terminal and from npm.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stopJobs().then(() => app.close())));
  }

  if (!settings.moderatorEmails.length) {
    console.warn('MODERATOR_EMAILS is not set, so nobody reads the central moderation queue.');
  }
  console.log(`Local Plans is running at ${settings.publicUrl}`);
}

export function run() {
  const settings = readSettings(process.env);
  assertMailCanArrive(settings);
  return startServing(settings);
}
