import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Text } from '../text/text';

interface MessageBubbleProps {
  isOwn: boolean;
  text: string;
  /** The sender, time or status, below the bubble. */
  caption: string;
}

export function MessageBubble({ isOwn, text, caption }: MessageBubbleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isOwn ? colors.primary : colors.surfaceMuted;

  return (
    <View accessible style={[styles.message, isOwn ? styles.ownMessage : styles.receivedMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble, { backgroundColor }]}>
        <Text color={isOwn ? 'onPrimary' : 'text'}>{text}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs },
  ownMessage: { alignItems: 'flex-end', paddingLeft: spacing.section },
  receivedMessage: { alignItems: 'flex-start', paddingRight: spacing.section },
  bubble: { maxWidth: '100%', paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.card },
  ownBubble: { borderBottomRightRadius: spacing.xs },
  receivedBubble: { borderBottomLeftRadius: spacing.xs },
});
