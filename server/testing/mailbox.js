import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {eventually} from './eventually.js';

/**
 * A mail server on loopback until the test ends. Give `env` to `startServer`. An email is
 * `{to, subject, text, html, headerLines, attachments}`.
 * Retries follow the server's clock: advance it after `resume`.
 */
export async function startMailbox(t) {
  const emails = [];
  const read = new Set();
  let server;
  let before;
  let connections = 0;

  async function keep(stream, {envelope}) {
    const email = await simpleParser(stream);
    for (const {address} of envelope.rcptTo) emails.push({...email, to: address});
  }

  async function admit(address) {
    if (address.endsWith('.invalid')) throw new Error('No such mailbox');
    await before?.(address);
  }

  async function listen(port) {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onConnect(session, done) {
        connections += 1;
        done();
      },
      onRcptTo: ({address}, session, done) => admit(address).then(() => done(), done),
      onData: (stream, session, done) => keep(stream, session).then(() => done(), done),
    });
    // A sender that hangs up halfway is no fault of the mailbox.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server.server.address().port;
  }

  const port = await listen(0);
  const stop = () => new Promise(resolve => server.close(resolve));
  t.after(stop);

  const received = address => emails.filter(email => email.to === address);

  /** Waits for the oldest email to the address that `next` has not given yet. */
  const next = address =>
    eventually(() => {
      const email = received(address).find(candidate => !read.has(candidate));
      if (!email) throw new Error(`No new email reached ${address}`);
      read.add(email);
      return email;
    });

  /** Like `next`, but skips emails with no code and gives the code alone. */
  async function nextCode(address) {
    const {subject} = await next(address);
    return /^\d{6}\b/.exec(subject)?.[0] ?? nextCode(address);
  }

  return {
    env: {SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Local Plans <plans@example.com>'},
    received,
    next,
    nextCode,
    /** Each email first waits for `hook(address)`, and is refused if that rejects. */
    beforeEach: hook => (before = hook),
    connections: () => connections,
    stop,
    resume: () => listen(port),
  };
}
