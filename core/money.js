const CURRENCY = /^(?:gs?\.?|₲|pyg)|(?:gs?\.?|₲|pyg|guaran[ií]es)$/gi;
const WHOLE_AMOUNT = /^(?:\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*)$/;
// Three decimals are refused: `1.500 mil` could be either of two amounts.
const IN_WORDS = /^(\d+(?:[.,]\d\d?)?)\s*(?:(mil|k)|mill[oó]n(?:es)?)$/i;

/** Reads `25000`, `25.000`, `25,000`, `25 mil` or `Gs. 25.000`. Anything else, as `25,5`, is null. */
export function parseGuaranies(typed) {
  const amount = typed.trim().replace(CURRENCY, '').trim();
  const [, count, thousands] = IN_WORDS.exec(amount) ?? [];
  if (count) return Math.round(count.replace(',', '.') * (thousands ? 1e3 : 1e6));
  return WHOLE_AMOUNT.test(amount) ? Number(amount.replace(/\D/g, '')) : null;
}

export const groupThousands = amount => String(amount).replace(/\B(?=(\d{3})+$)/g, '.');

export const formatGuaranies = amount => `Gs. ${groupThousands(amount)}`;
