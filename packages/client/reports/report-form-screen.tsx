import { REPORT_CATEGORY_LABELS, type ReportCategory } from '@campus-ride/domain/incidents/report-category-labels';
import { MAX_PROBLEM_DESCRIPTION_LENGTH, problemReportSchema } from '@campus-ride/domain/incidents/schemas';
import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { TextField } from '@campus-ride/ui/components/inputs/text-field';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { Headline } from '@campus-ride/ui/components/text/headline';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../errors/get-error-message';
import { DiscardChangesGuard } from '../forms/discard-changes-guard';
import type { TextFieldDefinition } from '../forms/text-fields';
import { useTextForm } from '../forms/use-text-form';

export const SAFETY_HINT = `We alert whoever is on call. If you’re in danger now, call ${EMERGENCY_NUMBER}.`;

const DESCRIPTION_FIELD: TextFieldDefinition = {
  schema: problemReportSchema.shape.description,
  invalidMessage: 'Tell us what happened.',
  inputProps: { label: 'What happened?', multiline: true, maxLength: MAX_PROBLEM_DESCRIPTION_LENGTH },
};

interface ReportFormScreenProps<Category extends ReportCategory> {
  title: string;
  categories: readonly Category[];
  initialCategory: Category;
  hintByCategory: Record<Category, string>;
  reportMutation: UseMutationResult<unknown, Error, { category: Category; description: string }>;
}

export function ReportFormScreen<Category extends ReportCategory>({
  title,
  categories,
  initialCategory,
  hintByCategory,
  reportMutation,
}: ReportFormScreenProps<Category>): ReactElement {
  const [category, setCategory] = useState(initialCategory);
  const { inputProps, isDirty, submitForm } = useTextForm(DESCRIPTION_FIELD);

  function sendReport(): void {
    submitForm((description) => reportMutation.mutate({ category, description }));
  }

  if (reportMutation.isSuccess) return <ReportSentScreen />;
  return (
    <Screen
      navigation="back"
      footer={
        <>
          {reportMutation.error && <Banner tone="danger" title={getErrorMessage(reportMutation.error)} />}
          <Button label="Send report" isLoading={reportMutation.isPending} onPress={sendReport} />
        </>
      }
    >
      <Headline
        variant="title"
        title={title}
        subtitle="The campus operator gets your report with this ride’s details."
      />
      <View role="radiogroup" aria-label="Kind of problem" style={styles.categories}>
        {categories.map((option) => (
          <Chip
            key={option}
            label={REPORT_CATEGORY_LABELS[option]}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </View>
      <TextField {...inputProps} hint={hintByCategory[category]} />
      <DiscardChangesGuard hasChanges={isDirty} mutation={reportMutation} />
    </Screen>
  );
}

function ReportSentScreen(): ReactElement {
  return (
    <Screen navigation="close" footer={<Button label="Done" onPress={navigateBack} />}>
      <EmptyState
        illustration="safety"
        title="Report sent"
        message="The campus operator has it, and can reach you on the number in your account. Replies show in Account, under Help."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.xs },
});
