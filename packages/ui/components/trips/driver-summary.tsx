import { findPaintColor } from '@campus-ride/domain/drivers/find-paint-color';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CarIllustration } from '../../illustrations/car-illustration';
import { labelGap, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/use-layout';
import { Avatar } from '../symbols/avatar';
import { Icon } from '../symbols/icon';
import { Text } from '../text/text';
import { NumberPlate } from './number-plate';

// Below this width, multiplied by the font scale, the plate wraps to its own line.
const MIN_TEXT_WIDTH = 92;
const CAR_WIDTH = 76;

interface DriverSummaryProps {
  name: string;
  rating: number | null;
  vehicle: string;
  plate: string;
  photoUrl?: string | null;
  /** The car is drawn only in a known colour, because the rider looks for the car that they see here. */
  colorName?: string;
}

export function DriverSummary({
  name,
  rating,
  vehicle,
  plate,
  photoUrl = null,
  colorName = '',
}: DriverSummaryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { isNarrow, isShort } = useLayout();
  const hasCarDrawing = !isShort && !isNarrow && findPaintColor(colorName) !== undefined;

  return (
    <View style={styles.row}>
      {(photoUrl !== null || !isNarrow) && (
        <Avatar name={name} photoUrl={photoUrl} size={hasCarDrawing ? 'large' : 'medium'} />
      )}
      <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <View style={styles.nameRow}>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {getFirstName(name)}
          </Text>
          {rating !== null && (
            <View accessible role="img" aria-label={`Rated ${rating.toFixed(1)} out of 5`} style={styles.rating}>
              <Icon icon={Star} color="textSecondary" size={12} isFilled />
              <Text variant="caption" color="textSecondary">
                {rating.toFixed(1)}
              </Text>
            </View>
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {vehicle}
        </Text>
      </View>
      <View style={styles.car}>
        {hasCarDrawing && <CarIllustration width={CAR_WIDTH} colorName={colorName} />}
        <NumberPlate plate={plate} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  car: { alignItems: 'center' },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: labelGap },
  name: { flexShrink: 1 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
