import {
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  registerPushTokenEndpoint,
} from '@campus-ride/domain/notifications/endpoints';
import type { Notification } from '@campus-ride/domain/notifications/schemas';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AppName } from '../device-types/device-services';
import { useDeviceServices } from '../device/use-device-services';
import { usePermission } from '../device/use-permission';
import { updatePages, usePagedQuery } from '../query/use-paged-query';
import { useApi } from '../runtime/use-api';
import { isTargetForApp } from './notification-target';

const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotificationsQuery(appName: AppName): UseInfiniteQueryResult<Notification[]> {
  const api = useApi();
  return usePagedQuery(NOTIFICATIONS_QUERY_KEY, async (cursor) => {
    const page = await api.request(listNotificationsEndpoint, { querystring: { cursor } });
    return { ...page, items: page.items.filter(({ target }) => isTargetForApp(target, appName)) };
  });
}

export function cacheNotification(queryClient: QueryClient, notification: Notification): void {
  updatePages<Notification>(queryClient, NOTIFICATIONS_QUERY_KEY, (items, pageIndex) =>
    pageIndex > 0 || items.some(({ id }) => id === notification.id) ? items : [notification, ...items],
  );
}

/** The variable is the id of the newest notification that the user has seen. */
export function useMarkNotificationsReadMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newestId) => api.request(markNotificationsReadEndpoint, { body: { newestId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
    meta: { isSave: false },
  });
}

/** The data is whether the server can push to this device. As a query, a failure is retried on reconnect and on focus. */
export function usePushRegistrationQuery(appName: AppName): UseQueryResult<boolean> {
  const api = useApi();
  const { notifications } = useDeviceServices();
  const permission = usePermission('notifications');
  return useQuery({
    queryKey: ['pushRegistration', appName],
    async queryFn() {
      const token = await notifications.getPushToken();
      if (token !== null) await api.request(registerPushTokenEndpoint, { body: { app: appName, token } });
      return token !== null;
    },
    enabled: permission.status === 'granted',
    staleTime: DAY_MS,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
    meta: { isPersisted: false },
  });
}
