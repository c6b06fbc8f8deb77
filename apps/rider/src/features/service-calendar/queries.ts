import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useApi } from '@campus-ride/client/runtime/use-api';
import { getServiceCalendarEndpoint, listFullSlotsEndpoint } from '@campus-ride/domain/service-calendar/endpoints';
import type { PickupAvailability, ServiceCalendar } from '@campus-ride/domain/service-calendar/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

const ALWAYS_OPEN: ServiceCalendar = { serviceHours: [], closures: [] };

export function useServiceCalendarQuery(campusId: string): UseQueryResult<ServiceCalendar> {
  const api = useApi();
  return useQuery({
    queryKey: ['serviceCalendar', campusId],
    queryFn: () => api.request(getServiceCalendarEndpoint, { params: { id: campusId } }),
  });
}

/** Until the calendar has loaded no time is shown as closed, and the server refuses one that is. */
export function useServiceCalendar(): ServiceCalendar {
  return useServiceCalendarQuery(useCampus().id).data ?? ALWAYS_OPEN;
}

/** A ride now uses no capacity, so the full slots are fetched only when `isScheduling`. */
export function usePickupAvailability({ isScheduling }: { isScheduling: boolean }): PickupAvailability {
  const api = useApi();
  const { id } = useCampus();
  const calendar = useServiceCalendar();
  const { data: fullSlots = [] } = useQuery({
    queryKey: ['serviceCalendar', id, 'fullSlots'],
    queryFn: () => api.request(listFullSlotsEndpoint, { params: { id } }),
    enabled: isScheduling,
    staleTime: 0,
    meta: { isPersisted: false },
  });
  return { ...calendar, fullSlots };
}
