import { useIdempotentMutation } from '@campus-ride/client/idempotency/use-idempotent-mutation';
import { useApi } from '@campus-ride/client/runtime/use-api';
import { reportRiderEndpoint } from '@campus-ride/domain/incidents/endpoints';
import type { RiderReport } from '@campus-ride/domain/incidents/schemas';
import type { UseMutationResult } from '@tanstack/react-query';

export function useReportRiderMutation(bookingId: string): UseMutationResult<unknown, Error, Omit<RiderReport, 'id'>> {
  const api = useApi();
  return useIdempotentMutation({
    operation: `reportRider:${bookingId}`,
    subject: 'Your report',
    sendRequest: (report, id) =>
      api.request(reportRiderEndpoint, { params: { id: bookingId }, body: { ...report, id } }),
  });
}
