import type { ErrorDetails } from '@campus-ride/domain/api/api-error';

/** The text that users see for each error code of `Statuses`. */
export type ErrorMessages<Statuses> = Record<keyof Statuses, string | ((details: ErrorDetails) => string)>;
