import { usePermission } from '@campus-ride/client/device/use-permission';
import { useEffect } from 'react';

/** Asks for the location permission if the rider has not answered yet. */
export function useLocationPrompt(): { isDenied: boolean } {
  const { status, requestPermission } = usePermission('location');

  useEffect(() => {
    if (status === 'undetermined') requestPermission();
  }, [status, requestPermission]);

  return { isDenied: status === 'denied' };
}
