import {CODE_DIGITS} from '#core/limits';

/** An attempt's code. It is derived whenever it is needed, so that it is stored nowhere. */
export function codeOf(ctx, attemptId) {
  const number = ctx.sign('code', attemptId).readBigUInt64BE() % 10n ** BigInt(CODE_DIGITS);
  return String(number).padStart(CODE_DIGITS, '0');
}
