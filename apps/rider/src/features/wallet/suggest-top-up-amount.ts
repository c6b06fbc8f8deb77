import { PESEWAS_PER_CEDI } from '@campus-ride/domain/money/format-cedis';
import { MAX_TOP_UP_PESEWAS } from '@campus-ride/domain/payments/schemas';
import { PRESET_AMOUNTS_PESEWAS } from './amount-presets';

const DEFAULT_AMOUNT_PESEWAS = 2000;

/** The smallest preset that covers `shortfallPesewas`, or else the shortfall rounded up to a cedi. NaN means none. */
export function suggestTopUpAmount(shortfallPesewas: number): number {
  if (Number.isNaN(shortfallPesewas)) return DEFAULT_AMOUNT_PESEWAS;

  const presetPesewas = PRESET_AMOUNTS_PESEWAS.find((preset) => preset >= shortfallPesewas);
  const roundedPesewas = Math.ceil(shortfallPesewas / PESEWAS_PER_CEDI) * PESEWAS_PER_CEDI;
  return presetPesewas ?? Math.min(roundedPesewas, MAX_TOP_UP_PESEWAS);
}
