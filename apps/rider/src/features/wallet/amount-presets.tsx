import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Text } from '@campus-ride/ui/components/text/text';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const PRESET_AMOUNTS_PESEWAS = [1000, 2000, 5000, 10_000];
const BORDER_WIDTH = 2;

interface AmountPresetsProps {
  selectedPesewas: number | undefined;
  onSelect: (amountPesewas: number) => void;
}

export function AmountPresets({ selectedPesewas, onSelect }: AmountPresetsProps): ReactElement {
  const { colors } = useTheme();
  const minWidth = useLayout().isTextLarge ? '100%' : '47%';
  const { discountedPesewas } = useCampus().fareTable.short;
  const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.primarySoft };
  const unselectedStyle = { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted };

  function selectAmount(amountPesewas: number): void {
    playHaptic('selection');
    onSelect(amountPesewas);
  }

  return (
    <View role="radiogroup" aria-label="Common amounts" style={styles.grid}>
      {PRESET_AMOUNTS_PESEWAS.map((amountPesewas) => {
        const isSelected = amountPesewas === selectedPesewas;
        const rideCount = discountedPesewas > 0 ? Math.floor(amountPesewas / discountedPesewas) : 0;
        const caption = rideCount > 0 ? formatCount(rideCount, 'short ride') : null;
        return (
          <Touchable
            key={amountPesewas}
            role="radio"
            accessibilityLabel={[formatCedis(amountPesewas), caption].filter(Boolean).join(', ')}
            aria-checked={isSelected}
            onPress={() => selectAmount(amountPesewas)}
            style={[styles.preset, { minWidth }, isSelected ? selectedStyle : unselectedStyle]}
          >
            <Text variant="heading">{formatCedis(amountPesewas)}</Text>
            {caption !== null && (
              <Text variant="caption" color={isSelected ? 'primary' : 'textSecondary'}>
                {caption}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: {
    flex: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingVertical: spacing.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.control,
  },
});
