export const DRIVER_ERROR_STATUSES = {} as const;
