import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PermissionStatus } from './device-services';
import { useDeviceServices } from './use-device-services';

interface Permission {
  /** Undefined until the system has answered. Read again when the app returns from the system settings. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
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
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => service.requestPermission(),
    onSuccess: (nextStatus) => queryClient.setQueryData(queryKey, nextStatus),
  });

  return { status, requestPermission };
}
