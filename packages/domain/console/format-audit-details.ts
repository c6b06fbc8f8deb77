import { formatCedis } from '../money/format-cedis.ts';
import type { AuditDetails } from './audit-log.ts';

const AMOUNT_SUFFIX = 'Pesewas';

/** Formats `{ amountPesewas: 300, borneBy: 'driver' }` as `amount: GH₵3, borne by: driver`. */
export function formatAuditDetails(details: AuditDetails): string {
  return Object.entries(details)
    .map(([key, value]) => {
      const name = key.replace(AMOUNT_SUFFIX, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
      const isAmount = key.endsWith(AMOUNT_SUFFIX) && typeof value === 'number';
      return `${name}: ${isAmount ? formatCedis(value) : String(value ?? 'none')}`;
    })
    .join(', ');
}
