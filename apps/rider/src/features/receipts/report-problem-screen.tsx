import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { DiscardChangesGuard } from '@campus-ride/client/forms/discard-changes-guard';
import type { TextFieldDefinition } from '@campus-ride/client/forms/text-fields';
import { useTextForm } from '@campus-ride/client/forms/use-text-form';
import { NotFoundScreen } from '@campus-ride/client/navigation/not-found-screen';
import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import {
  MAX_PROBLEM_DESCRIPTION_LENGTH,
  problemCategorySchema,
  problemReportSchema,
  type ProblemCategory,
} from '@campus-ride/domain/bookings/schemas';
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
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportProblemMutation } from '../bookings/queries';

const CATEGORY_TEXTS: Record<ProblemCategory, { label: string; hint: string }> = {
  lostItem: { label: 'Lost item', hint: 'Say what it looks like and where you sat.' },
  fare: { label: 'Fare or payment', hint: 'Say what you paid and what you expected to pay.' },
  driver: { label: 'Driver or car', hint: 'Your report goes to the campus operator, not to the driver.' },
  safety: { label: 'Safety', hint: `If you’re in danger now, call ${EMERGENCY_NUMBER}.` },
  other: { label: 'Something else', hint: 'The more detail you give, the faster we can help.' },
};

const DESCRIPTION_FIELD: TextFieldDefinition = {
  schema: problemReportSchema.shape.description,
  invalidMessage: 'Tell us what happened.',
  inputProps: { label: 'What happened?', multiline: true, maxLength: MAX_PROBLEM_DESCRIPTION_LENGTH },
};

export function ReportProblemScreen(): ReactElement {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  return params ? <ReportProblemForm bookingId={params.id} /> : <NotFoundScreen />;
}

function ReportProblemForm({ bookingId }: { bookingId: string }): ReactElement {
  const [category, setCategory] = useState<ProblemCategory>('lostItem');
  const { inputProps, isDirty, submitForm } = useTextForm(DESCRIPTION_FIELD);
  const reportMutation = useReportProblemMutation(bookingId);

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
        title="Report a problem"
        subtitle="The campus operator gets your report with this ride’s details."
      />
      <View role="radiogroup" aria-label="Kind of problem" style={styles.categories}>
        {problemCategorySchema.options.map((option) => (
          <Chip
            key={option}
            label={CATEGORY_TEXTS[option].label}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </View>
      <TextField {...inputProps} hint={CATEGORY_TEXTS[category].hint} />
      <DiscardChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}

function ReportSentScreen(): ReactElement {
  return (
    <Screen navigation="close" footer={<Button label="Done" onPress={navigateBack} />}>
      <EmptyState
        illustration="safety"
        title="Report sent"
        message="The campus operator has it, and can reach you on the number in your account."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.xs },
});
