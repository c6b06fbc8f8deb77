import type { DriverDetails, DriverRecord } from '@campus-ride/domain/console/drivers';
import { calculatePercent } from '@campus-ride/domain/console/reports';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { formatPercent } from '../../components/format-numbers';
import { formatFullDate } from '../../components/format-timestamp';

export function formatDriverVehicle(driver: Pick<DriverDetails, 'vehicleColor' | 'vehicleModel'>): string {
  return formatVehicle({ color: driver.vehicleColor, model: driver.vehicleModel });
}

export function formatRating({ averageRating }: DriverRecord): string {
  return averageRating?.toFixed(1) ?? '–';
}

export function formatAcceptanceRate({ acceptedOfferCount, offerCount }: DriverRecord): string {
  return formatPercent(calculatePercent(acceptedOfferCount, offerCount));
}

export function formatUnpaidCashRate({ unpaidCashClaimCount, cashFareCount, tripCount }: DriverRecord): string {
  return formatPercent(calculatePercent(unpaidCashClaimCount, cashFareCount ?? tripCount));
}

export function formatOptionalDate(date: string | null | undefined): string | null {
  return date ? formatFullDate(date) : null;
}
