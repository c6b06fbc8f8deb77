import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { PermissionStatus } from '../device-types/device-services';
import { useDeviceServices } from './use-device-services';

interface Permission {
  /** Undefined until the first read completes. Read again when the app returns from the system settings. */
  status: PermissionStatus | undefined;
  requestPermission: (onGranted?: () => void) => void;
}

export function usePermission(serviceName: 'location' | 'notifications'): Permission {
  const service = useDeviceServices()[serviceName];
  const queryClient = useQueryClient();
  const queryKey = ['permissions', serviceName];

  const { data: status } = useQuery({
    queryKey,
    queryFn: () => service.getPermission(),
    networkMode: 'always',
    meta: { isPersisted: false },
  });
  const { mutate } = useMutation({
    mutationFn: () => service.requestPermission(),
    onSuccess: (nextStatus) => queryClient.setQueryData(queryKey, nextStatus),
  });

  const requestPermission = useCallback(
    (onGranted?: () => void) =>
      mutate(undefined, { onSuccess: (nextStatus) => nextStatus === 'granted' && onGranted?.() }),
    [mutate],
  );
  return { status, requestPermission };
}
