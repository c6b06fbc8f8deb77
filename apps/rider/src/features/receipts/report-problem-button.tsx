import { Button } from '@campus-ride/ui/components/buttons/button';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function ReportProblemButton({ bookingId }: { bookingId: string }): ReactElement {
  return (
    <Button
      label="Report a problem"
      variant="text"
      style={{ marginRight: spacing.xs }}
      onPress={() => router.navigate({ pathname: '/bookings/[id]/report', params: { id: bookingId } })}
    />
  );
}
