export const SOS_ERROR_STATUSES = {
  RIDE_NOT_SHAREABLE: 409,
} as const;
