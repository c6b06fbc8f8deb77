export const SOS_ERROR_STATUSES = {} as const;
