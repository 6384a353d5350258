import {cleanEmail} from '@local-plans/core/schemas/accounts';

const COMMON = [
  'gmail.com',
  'hotmail.com',
  'outlook.com',
  'yahoo.com',
  'icloud.com',
  'hotmail.es',
  'outlook.es',
  'yahoo.es',
];
// Real providers that happen to be one slip from a common one.
const LOOKALIKES = ['mail.com', 'email.com', 'ymail.com'];

/** Whether one letter was changed, added or dropped, or two were swapped. */
function isOneSlipFrom(typed, meant) {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  const [a, b] = [typed.slice(at), meant.slice(at)];
  return (
    a.slice(1) === b.slice(1) ||
    a.slice(1) === b ||
    a === b.slice(1) ||
    a[1] + a[0] + a.slice(2) === b
  );
}

/** The address that was probably meant, or undefined where the domain looks right. */
export function suggestEmail(typed) {
  const [, name, domain] = /^([^@]+)@([^@]+)$/.exec(cleanEmail(typed)) ?? [];
  if (!domain || [...COMMON, ...LOOKALIKES].includes(domain)) return undefined;
  // None of these has addresses under Paraguay's own ending, which people add by habit.
  const bare = domain.replace(/\.py$/, '');
  const meant = COMMON.find(common => isOneSlipFrom(bare, common));
  return meant && `${name}@${meant}`;
}
