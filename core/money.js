const CURRENCY = /^(?:gs?\.?|₲|pyg)|(?:gs?\.?|₲|pyg)$/gi;
const WHOLE_AMOUNT = /^(?:\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*)$/;

/** Reads `25000`, `25.000`, `25,000` or `Gs. 25.000`. Anything else, such as `25,5`, is null. */
export function parseGuaranies(typed) {
  const digits = typed.trim().replace(CURRENCY, '').trim();
  return WHOLE_AMOUNT.test(digits) ? Number(digits.replace(/\D/g, '')) : null;
}

export const groupThousands = amount => String(amount).replace(/\B(?=(\d{3})+$)/g, '.');

export const formatGuaranies = amount => `Gs. ${groupThousands(amount)}`;
