import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Text } from '@campus-ride/ui/components/text/text';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HelpAnswer } from './help-answers';

export function AnswerList({ answers }: { answers: HelpAnswer[] }): ReactElement {
  return (
    <View>
      <SectionHeader title="Quick answers" />
      {answers.map((answer) => (
        <AnswerRow key={answer.question} {...answer} />
      ))}
    </View>
  );
}

function AnswerRow({ question, answer }: HelpAnswer): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable
        accessibilityLabel={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text variant="label" style={styles.question}>
          {question}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radius.badge,
  },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.lg },
});
