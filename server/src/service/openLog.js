import pino from 'pino';

const BYTES_HELD = 1024 * 1024;

/** Lines that stdout refuses, as a file on a full disk does, are held and go out with the next. */
export function openLog() {
  const stdout = pino.destination({sync: true, maxLength: BYTES_HELD});
  // With no listener, a refused line would end the process.
  stdout.on('error', () => {});
  return pino({level: 'warn'}, stdout);
}
