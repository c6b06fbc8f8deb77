import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { isTransientError } from '@campus-ride/client/errors/classify-error';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { formatPublicPinName } from '@campus-ride/domain/pins/pin-location';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { radius, size, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { UseQueryResult } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface PinStatusProps {
  position: Coordinates;
  isPinOnCampus: boolean;
  pinQuery: UseQueryResult<TripLocation>;
  /** Null while the pin cannot be confirmed, since saving a label confirms it. */
  onAddLabel: (() => void) | null;
}

/** Names the pin, or gives the reason that it cannot be confirmed. */
export function PinStatus({ position, isPinOnCampus, pinQuery, onAddLabel }: PinStatusProps): ReactElement {
  const { stops } = useCampus();

  if (!isPinOnCampus) return <Banner tone="danger" title="Pins must be on campus" />;
  if (pinQuery.isPaused) return <ConnectionBanner detail="Pins need a connection." />;
  if (pinQuery.error) {
    const onRetry = isTransientError(pinQuery.error) ? (): void => void pinQuery.refetch() : undefined;
    return <Banner tone="danger" title={getErrorMessage(pinQuery.error)} onPress={onRetry} />;
  }
  return <PinName name={formatPublicPinName(stops, position)} onAddLabel={onAddLabel} />;
}

/** Always has room for two lines, so that the sheet does not resize while the rider moves the pin. */
function PinName({ name, onAddLabel }: { name: string } & Pick<PinStatusProps, 'onAddLabel'>): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const minHeight = size.minTouchTarget * useWindowDimensions().fontScale;

  return (
    <View style={[styles.row, { minHeight, backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={MapPin} />
      <LiveRegion announcement={name} style={styles.name}>
        <Text variant="captionStrong" numberOfLines={2}>
          {name}
        </Text>
      </LiveRegion>
      {onAddLabel && (
        <Touchable accessibilityLabel="Add label" onPress={onAddLabel} style={styles.action}>
          {isNarrow ? (
            <Icon icon={Pencil} color="primary" />
          ) : (
            <Text variant="captionStrong" color="primary">
              Add label
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, borderRadius: radius.control },
  name: { flex: 1, marginLeft: spacing.md },
  action: { justifyContent: 'center', minHeight: size.minTouchTarget, paddingHorizontal: spacing.lg },
});
