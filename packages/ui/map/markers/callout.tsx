import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text/text';
import type { ColorName } from '../../theme/colors';
import { maxMapFontScale, shadow, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

interface CalloutProps {
  text: string;
  prefix?: string | null;
  isWarning?: boolean;
}

/** The transparent padding keeps the callout clear of its marker, and its shadow inside Android's marker bitmap. */
export function Callout({ text, prefix, isWarning }: CalloutProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.callout, { backgroundColor: isWarning ? colors.warningSoft : colors.surfaceElevated }]}>
        {prefix ? (
          <View style={[styles.prefix, { backgroundColor: colors.primary }]}>
            <CalloutText text={prefix} color="onPrimary" />
          </View>
        ) : null}
        <CalloutText text={text} color={isWarning ? 'warning' : 'text'} />
      </View>
    </View>
  );
}

function CalloutText({ text, color }: { text: string; color: ColorName }): ReactElement {
  return (
    <Text
      variant="captionStrong"
      color={color}
      numberOfLines={2}
      maxFontSizeMultiplier={maxMapFontScale}
      style={styles.text}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: 14 },
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 30,
    borderRadius: 10,
    overflow: 'hidden',
    boxShadow: shadow.floating,
  },
  prefix: { alignSelf: 'stretch', justifyContent: 'center' },
  // A browser draws the line after `numberOfLines` into vertical padding, so the spacing is a margin.
  text: { maxWidth: 170, paddingHorizontal: 10, marginVertical: spacing.xs, fontSize: 13, lineHeight: 15 },
});
