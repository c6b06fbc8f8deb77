import { Linking } from 'react-native';
import { useDeviceServices } from './use-device-services';

/** The returned function opens the app's page of the system settings. A browser has none. */
export function useOpenSettings(): () => void {
  const { errorReporter } = useDeviceServices();
  return () => void Linking.openSettings().catch(errorReporter.reportError);
}
