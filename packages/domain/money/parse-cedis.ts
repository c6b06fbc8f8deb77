import { PESEWAS_PER_CEDI } from './format-cedis.ts';

const CURRENCY_PATTERN = /^(?:GH[₵¢SC]?|[₵¢])|(?:GH[₵¢SC]?|[₵¢]|cedis?)$/gi;
// A keypad in a comma-decimal locale types `20,50`. A comma before three digits separates thousands.
const AMOUNT_PATTERN = /^(?<cedis>\d{1,3}(?:[, ]\d{3}){1,3}|\d{1,12})(?:[.,](?<fraction>\d{0,2}))?$/;

/** Parses `20`, `20.50`, `1,000` or `GH₵ 20` into pesewas. Returns null for text that is not an amount. */
export function parseCedis(text: string): number | null {
  const numberText = text.normalize('NFKC').trim().replace(CURRENCY_PATTERN, '').trim();
  const { cedis, fraction = '' } = AMOUNT_PATTERN.exec(numberText)?.groups ?? {};
  if (cedis === undefined) return null;

  return Number(cedis.replace(/\D/g, '')) * PESEWAS_PER_CEDI + Number(fraction.padEnd(2, '0'));
}
