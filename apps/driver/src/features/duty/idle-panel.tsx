import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { Button } from '@campus-ride/ui/components/button';
import { FieldError } from '@campus-ride/ui/components/field-error';
import { Headline } from '@campus-ride/ui/components/headline';
import { ListRow } from '@campus-ride/ui/components/list-row';
import { ProgressSegments } from '@campus-ride/ui/components/progress-segments';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';
import { NavigateButton } from '../position/navigate-button';
import { useSetDutyMutation } from './queries';

export function IdlePanel(): ReactElement {
  const { waitingSuggestion } = useDriverState();

  return (
    <>
      <Headline variant="title" title="Looking for rides" subtitle="You’ll hear a chime when one comes in." />
      <ProgressSegments accessibilityLabel="On duty" segmentCount={1} filledCount={1} isPending />
      {waitingSuggestion && (
        <ListRow
          icon={TrendingUp}
          iconTone="primary"
          title={`Wait at ${waitingSuggestion.location.name}`}
          subtitle="More rides start near there"
          trailing={<NavigateButton destination={waitingSuggestion.location} />}
        />
      )}
    </>
  );
}

export function EndDutyButton(): ReactElement {
  const dutyMutation = useSetDutyMutation();

  return (
    <>
      {dutyMutation.error && <FieldError message={getErrorMessage(dutyMutation.error)} />}
      <Button
        size="driver"
        variant="secondary"
        label="Go off duty"
        isLoading={dutyMutation.isPending}
        onPress={() => dutyMutation.mutate({ isOnDuty: false })}
      />
    </>
  );
}
