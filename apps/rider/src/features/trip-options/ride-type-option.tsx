import { formatRideType } from '@campus-ride/domain/fares/format-ride-options';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { Text } from '@campus-ride/ui/components/text/text';
import { CarIllustration } from '@campus-ride/ui/illustrations/car-illustration';
import { labelGap, radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { TripPrice } from '../payments/price-trip';

interface RideTypeOptionProps {
  isShared: boolean;
  description: string;
  /** Null when the option cannot be selected. */
  price: TripPrice | null;
  badgeLabel?: string | null;
  isSelected: boolean;
  onSelect: () => void;
}

export function RideTypeOption({
  isShared,
  description,
  price,
  badgeLabel,
  isSelected,
  onSelect,
}: RideTypeOptionProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const carWidth = selectCarWidth(width / fontScale);
  const { isShort } = useLayout();
  const title = formatRideType(isShared);

  return (
    <Touchable
      role="radio"
      accessibilityLabel={[title, price && formatCedis(price.amountDuePesewas), badgeLabel, description]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isSelected}
      disabled={price === null}
      onPress={onSelect}
      style={[
        styles.option,
        isShort && styles.shortOption,
        isSelected && { borderColor: colors.primary, backgroundColor: colors.primarySoft },
      ]}
    >
      {carWidth > 0 && (
        <View style={price === null && styles.unavailableCar}>
          <CarIllustration width={carWidth} passengerCount={isShared ? 3 : 1} />
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="subheading" color={price ? 'text' : 'textSecondary'}>
            {title}
          </Text>
          {badgeLabel ? <Badge label={badgeLabel} tone="warning" /> : null}
        </View>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      {price && <OptionPrice price={price} />}
    </Touchable>
  );
}

/** The drawing shrinks, then disappears, to leave room for text on a narrow screen or at a large font scale. */
function selectCarWidth(scaledWindowWidth: number): number {
  if (scaledWindowWidth >= 360) return 84;
  return scaledWindowWidth >= 290 ? 56 : 0;
}

function OptionPrice({ price }: { price: TripPrice }): ReactElement {
  return (
    <View style={styles.price}>
      <Text variant="heading">{formatCedis(price.amountDuePesewas)}</Text>
      {price.amountDuePesewas < price.fare.baseFarePesewas && (
        <Text variant="caption" color="textSecondary" style={styles.baseFare}>
          {formatCedis(price.fare.baseFarePesewas)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 72,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  shortOption: { minHeight: 58, paddingVertical: spacing.xs },
  unavailableCar: { opacity: 0.4 },
  text: { flex: 1, paddingLeft: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: labelGap },
  price: { alignItems: 'flex-end' },
  baseFare: { textDecorationLine: 'line-through' },
});
