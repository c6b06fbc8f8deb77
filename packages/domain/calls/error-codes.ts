export const CALL_ERROR_STATUSES = {} as const;
