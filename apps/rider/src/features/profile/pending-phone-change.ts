import { sentCodeSchema, type SentCode } from '@campus-ride/client/forms/request-code';
import type { StoredValue } from '@campus-ride/client/storage/local-store';

/** Passed between the two screens in storage, since a route parameter would put the number in the URL. */
export const PENDING_PHONE_CHANGE: StoredValue<SentCode | null> = {
  key: 'pendingPhoneChange',
  schema: sentCodeSchema,
  defaultValue: null,
};
