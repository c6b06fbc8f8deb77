import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playHaptic } from '../../feedback/haptics';
import { size } from '../../theme/tokens';
import { Touchable } from '../buttons/touchable';
import { Icon } from '../symbols/icon';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface StarRatingProps {
  value: number | null;
  onChange: (starCount: number) => void;
}

export function StarRating({ value, onChange }: StarRatingProps): ReactElement {
  function selectRating(starCount: number): void {
    playHaptic('selection');
    onChange(starCount);
  }

  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {STAR_COUNTS.map((starCount) => {
        const isFilled = value !== null && starCount <= value;
        return (
          <Touchable
            key={starCount}
            role="radio"
            accessibilityLabel={starCount === 1 ? '1 star' : `${starCount} stars`}
            aria-checked={starCount === value}
            onPress={() => selectRating(starCount)}
            style={styles.star}
          >
            <Icon
              icon={Star}
              size={34}
              color={isFilled ? 'accent' : 'borderStrong'}
              isFilled={isFilled}
              strokeWidth={1.25}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  star: { width: size.minTouchTarget, height: size.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
});
