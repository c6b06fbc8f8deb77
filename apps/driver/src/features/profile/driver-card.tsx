import { useProfile } from '@campus-ride/client/profile/use-profile';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { BrandCard } from '@campus-ride/ui/components/containers/brand-card';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { NumberPlate } from '@campus-ride/ui/components/trips/number-plate';
import { CarIllustration } from '@campus-ride/ui/illustrations/car-illustration';
import { labelGap, size, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDriverState } from '../driver-state/use-driver-state';

const CAR_WIDTH = 116;

export function DriverCard(): ReactElement {
  const { name } = useProfile();
  const { averageRating, vehicle } = useDriverState();
  const { isNarrow } = useLayout();

  return (
    <BrandCard>
      <View style={styles.row}>
        <View style={styles.identity}>
          <Text variant="heading" color="onBrandSurface">
            {name}
          </Text>
          <View style={styles.rating}>
            <Icon icon={Star} color="accent" size={size.smallIcon} isFilled={averageRating !== null} />
            <Text variant="caption" color="onBrandSurfaceSecondary">
              {averageRating === null ? 'No ratings yet' : `${averageRating.toFixed(1)} rating`}
            </Text>
          </View>
        </View>
        {!isNarrow && <CarIllustration width={CAR_WIDTH} colorName={vehicle.color} />}
      </View>
      <View style={styles.row}>
        <View style={styles.vehicle}>
          <Text variant="label" color="onBrandSurface">
            {formatVehicle(vehicle)}
          </Text>
          <Text variant="caption" color="onBrandSurfaceSecondary">
            {formatCount(vehicle.seatCapacity, 'seat')}
          </Text>
        </View>
        <NumberPlate plate={vehicle.plate} />
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1, gap: spacing.xs },
  rating: { flexDirection: 'row', alignItems: 'center', gap: labelGap },
  vehicle: { flexGrow: 1, flexShrink: 1 },
});
