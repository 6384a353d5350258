import {openTransport} from '../mail/transport.js';
import {fail, pass, skip} from './verdicts.js';

const LOGIN_NEEDED = 530;

async function withTransport(settings, work) {
  const transport = openTransport(settings, console.log);
  try {
    await work(transport);
  } finally {
    await transport.close();
  }
}

const wordsOf = error => (error.response ?? error.message).replace(/\s+/g, ' ').trim();

export async function checkMailLogin(settings) {
  if (!settings.smtpUrl) return fail('Set it to a mail server, or no code reaches anyone.');
  try {
    await withTransport(settings, transport => transport.verify());
  } catch (error) {
    return fail(
      error.code === 'EAUTH'
        ? `The login was refused (${wordsOf(error)}). Check the user and the password.`
        : `The mail server cannot be used (${wordsOf(error)}). Check the host and the port: ` +
            'usually smtps:// with 465, or smtp:// with 587.',
    );
  }
  const hasLogin = new URL(settings.smtpUrl).username;
  return pass(hasLogin ? 'The mail server accepts the login.' : 'The mail server answers.');
}

function explainRefusal(error) {
  const refused = `The test message was refused (${wordsOf(error)}).`;
  if (error.responseCode === LOGIN_NEEDED) {
    return fail(`${refused} Add a user and a password.`, 'SMTP_URL');
  }
  // Many servers say what they have against a sender or a relay only once the recipient is named.
  if (error.command !== 'RCPT TO' || /\bsender\b/i.test(error.response)) {
    return fail(`${refused} Set a sender that this login may use.`);
  }
  return /\b[45]\.7\.\d|relay/i.test(error.response)
    ? fail(`${refused} Use a login that may send to any address.`, 'SMTP_URL')
    : fail(`${refused} Give an address that exists.`, 'ADDRESS');
}

export async function checkSending(settings, address) {
  if (!address) return skip('To send a test message, run `local-plans check ADDRESS`.');
  const message = {
    to: address,
    subject: 'A test message from Local Plans',
    text: `This was sent by \`local-plans check\` for ${settings.publicUrl}. Codes go out the same way.`,
  };
  try {
    await withTransport(settings, transport => transport.send(message));
  } catch (error) {
    return explainRefusal(error);
  }
  return pass(`The mail server took a message for ${address}. See that it is not in spam.`);
}
