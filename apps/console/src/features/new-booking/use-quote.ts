import { quoteStaffTripEndpoint, type StaffQuote, type StaffTrip } from '@campus-ride/domain/console/staff-bookings';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestApi } from '../../api/request-api';
import { useCampus } from '../../session/session-context';

export function useQuote(trip: StaffTrip | null): UseQueryResult<StaffQuote> {
  const params = { campusId: useCampus().id };
  return useQuery({
    queryKey: [quoteStaffTripEndpoint.url, params, trip],
    queryFn: trip ? (): Promise<StaffQuote> => requestApi(quoteStaffTripEndpoint, { params, body: trip }) : skipToken,
  });
}
