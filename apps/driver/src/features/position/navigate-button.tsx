import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { useToast } from '@campus-ride/ui/components/states/toast';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

/** These links open the maps app where it is installed, and its website otherwise. */
function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving&dir_action=navigate`;
}

export function NavigateButton({ destination }: { destination: Coordinates & { name: string } }): ReactElement {
  const showToast = useToast();

  function openDirections(): void {
    Linking.openURL(buildDirectionsUrl(destination)).catch(() => showToast('Couldn’t open a maps app'));
  }

  return (
    <IconButton
      icon={Navigation}
      variant="filled"
      accessibilityLabel={`Navigate to ${destination.name}`}
      onPress={openDirections}
    />
  );
}
