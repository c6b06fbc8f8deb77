export const CAMPUS_ERROR_STATUSES = {} as const;
