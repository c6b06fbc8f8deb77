export const WALLET_ERROR_STATUSES = {} as const;
