export const PESEWAS_PER_CEDI = 100;

const wholeCediFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const fractionalCediFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

/** Formats 700 as `GH₵7`, 466 as `GH₵4.66` and -100 as `−GH₵1`. */
export function formatCedis(amountPesewas: number): string {
  const format = amountPesewas % PESEWAS_PER_CEDI === 0 ? wholeCediFormat : fractionalCediFormat;
  const sign = amountPesewas < 0 ? '−' : '';
  return `${sign}GH₵${format.format(Math.abs(amountPesewas) / PESEWAS_PER_CEDI)}`;
}
