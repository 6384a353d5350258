import {sql} from 'kysely';
import {MINUTE, SECOND} from '#core/time';
import {prepare} from '../db/prepare.js';
import {composeMail} from './layout.js';
import {explainFailure} from './transport.js';

const backoff = tries => Math.min(2 ** tries * SECOND, 10 * MINUTE);

const findRecipient = prepare((db, {userId}) =>
  db
    .selectFrom('users')
    .select(['email as recipient', 'language', 'planEmails'])
    .where('id', '=', userId),
);

const dropUnlessAddedTo = prepare((db, {id, reasons}) =>
  db
    .deleteFrom('outbox')
    .where(eb => eb.and({id, reasons}))
    .returning('id'),
);

const release = ({db}, {id}, changes) =>
  db
    .updateTable('outbox')
    .set({claimedUntil: 0, ...changes})
    .where('id', '=', id)
    .execute();

/** Reasons that were added while the email was on its way make another. */
async function finish(ctx, mail) {
  const [dropped] = await dropUnlessAddedTo(ctx, {id: mail.id, reasons: mail.reasons});
  const added = sql`substr(reasons, ${sql.lit(mail.reasons.length + 1)})`;
  if (!dropped) await release(ctx, mail, {reasons: added, tries: 0});
}

async function send(ctx, transport, template, {userId, data, reasons, ...stored}) {
  const [user] = userId ? await findRecipient(ctx, {userId}) : [];
  const mail = {
    ...stored,
    ...user,
    ...JSON.parse(data),
    userId,
    reasons: new Set(reasons.split(' ')),
  };
  const content = mail.recipient && (await template(ctx, mail));
  if (!content || (content.isOptional && !mail.planEmails)) return;
  try {
    await transport.send(composeMail(ctx, mail, content));
  } catch (error) {
    await content.onFailed?.();
    throw error;
  }
  await content.onSent?.();
}

/**
 * Sends a claimed row of the outbox, or leaves it for another try.
 *
 * `template(ctx, mail)` writes it at the time of sending, from its `language`, `reasons` and data. It
 * gives nothing if there is no longer anything to say, and otherwise plain text: `{subject,
 * paragraphs, link?, code?, calendarEntry?, isOptional?, onSent?, onFailed?}`.
 */
export async function deliver(ctx, transport, template, mail) {
  const startedAt = ctx.now();
  try {
    if (mail.expiresAt > startedAt) await send(ctx, transport, template, mail);
  } catch (error) {
    const {cause, isBadAddress} = explainFailure(error);
    ctx.log.warn(`An email (${mail.kind}) was not sent on try ${mail.tries}: ${cause}`);
    if (!isBadAddress) return release(ctx, mail, {dueAt: startedAt + backoff(mail.tries)});
  }
  await finish(ctx, mail);
}
