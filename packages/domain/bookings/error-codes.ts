export const BOOKING_ERROR_STATUSES = {} as const;
