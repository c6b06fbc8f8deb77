import { NotFoundScreen } from '@campus-ride/client/navigation/not-found-screen';
import { ReportFormScreen, SAFETY_HINT } from '@campus-ride/client/reports/report-form-screen';
import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import { problemCategorySchema, type ProblemCategory } from '@campus-ride/domain/incidents/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useReportProblemMutation } from '../bookings/queries';

const HINT_BY_CATEGORY: Record<ProblemCategory, string> = {
  lostItem: 'Say what it looks like and where you sat.',
  fare: 'Say what you paid and what you expected to pay.',
  driver: 'Your report goes to the campus operator, not to the driver.',
  safety: SAFETY_HINT,
  other: 'The more detail you give, the faster we can help.',
};

const reportParamsSchema = idParamsSchema.extend({ category: problemCategorySchema.catch('lostItem') });

export function ReportProblemScreen(): ReactElement {
  const { data: params } = reportParamsSchema.safeParse(useLocalSearchParams());
  return params ? <ReportProblemForm bookingId={params.id} category={params.category} /> : <NotFoundScreen />;
}

function ReportProblemForm({ bookingId, category }: { bookingId: string; category: ProblemCategory }): ReactElement {
  const reportMutation = useReportProblemMutation(bookingId);

  return (
    <ReportFormScreen
      title="Report a problem"
      categories={problemCategorySchema.options}
      initialCategory={category}
      hintByCategory={HINT_BY_CATEGORY}
      reportMutation={reportMutation}
    />
  );
}
