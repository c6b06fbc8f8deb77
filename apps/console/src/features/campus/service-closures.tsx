import { addClosureEndpoint, previewClosureEndpoint } from '@campus-ride/domain/console/campus-calendar';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Button, Skeleton, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { LIVE_QUERY_OPTIONS, useApiQuery } from '../../api/use-api-query';
import { ActionDialog } from '../../components/action-dialog';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { useCampus } from '../../session/session-context';
import { AffectedBookings } from './affected-bookings';
import { CalendarList } from './calendar-list';
import { ClosureFields, useClosureForm } from './closure-form';

function ClosureDialog({ onClose }: { onClose: () => void }): ReactElement {
  const params = { campusId: useCampus().id };
  const { form, period, isPeriodValid } = useClosureForm();
  const addClosure = useApiMutation(addClosureEndpoint);
  const previewInput = isPeriodValid ? { params, body: period } : null;
  const previewQuery = useApiQuery(previewClosureEndpoint, previewInput, LIVE_QUERY_OPTIONS);

  return (
    <ActionDialog
      title="Close the service"
      size="lg"
      description="Pickups in this period are cancelled, and their riders are told. Trips that have started finish."
      confirmLabel="Close the service"
      successMessage="Added the closure."
      isDestructive
      validateFields={() => !form.validate().hasErrors && previewQuery.data !== undefined}
      onConfirm={(request) =>
        addClosure.mutateAsync({ params, body: { ...request, ...period, message: form.values.message } })
      }
      onClose={onClose}
    >
      <ClosureFields form={form} />
      {isPeriodValid && (
        <QueryState query={previewQuery} loadingState={<Skeleton h={20} />}>
          {({ bookings }) => (
            <div role="status">
              <Text fw={600}>This cancels {formatCount(bookings.length, 'booked ride')}.</Text>
              <AffectedBookings bookings={bookings} />
            </div>
          )}
        </QueryState>
      )}
    </ActionDialog>
  );
}

export function ServiceClosures(): ReactElement {
  const [isAdding, dialog] = useDisclosure();

  return (
    <Section
      title="Closures"
      actions={
        <Button variant="default" leftSection={<Plus size={16} />} onClick={dialog.open}>
          Add closure
        </Button>
      }
    >
      <CalendarList kind="closures" />
      {isAdding && <ClosureDialog onClose={dialog.close} />}
    </Section>
  );
}
