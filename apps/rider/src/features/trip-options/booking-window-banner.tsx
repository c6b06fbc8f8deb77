import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { ApiError } from '@campus-ride/domain/api/api-error';
import type { BookingWindowError } from '@campus-ride/domain/bookings/booking-window';
import { Banner } from '@campus-ride/ui/components/states/banner';
import type { ReactElement } from 'react';

/** Shows the text that the server's refusal of the same pickup time would have. */
export function BookingWindowBanner({ error }: { error: BookingWindowError }): ReactElement {
  const message = getErrorMessage(new ApiError(error, 'scheduledFor is outside the booking window'));
  return <Banner tone="danger" title={message} />;
}
