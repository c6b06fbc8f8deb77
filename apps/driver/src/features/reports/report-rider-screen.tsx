import { NotFoundScreen } from '@campus-ride/client/navigation/not-found-screen';
import { ReportFormScreen, SAFETY_HINT } from '@campus-ride/client/reports/report-form-screen';
import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import { riderReportCategorySchema, type RiderReportCategory } from '@campus-ride/domain/incidents/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useReportRiderMutation } from './queries';

const HINT_BY_CATEGORY: Record<RiderReportCategory, string> = {
  behaviour: 'Your report goes to the campus operator, not to the rider.',
  safety: SAFETY_HINT,
  damage: 'Say what was damaged, and where in the car.',
  lostItem: 'Say what they left behind.',
  other: 'The more detail you give, the faster we can help.',
};

export function ReportRiderScreen(): ReactElement {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  return params ? <ReportRiderForm bookingId={params.id} /> : <NotFoundScreen />;
}

function ReportRiderForm({ bookingId }: { bookingId: string }): ReactElement {
  const reportMutation = useReportRiderMutation(bookingId);

  return (
    <ReportFormScreen
      title="Report a rider"
      categories={riderReportCategorySchema.options}
      initialCategory="behaviour"
      hintByCategory={HINT_BY_CATEGORY}
      reportMutation={reportMutation}
    />
  );
}
