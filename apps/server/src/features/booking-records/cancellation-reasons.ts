import type { CancellationReason } from '@campus-ride/domain/bookings/schemas';

export const DRIVER_CANCELLATION_REASONS: CancellationReason[] = ['noShow', 'breakdown'];
