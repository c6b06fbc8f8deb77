import type { Stop } from '@campus-ride/domain/campuses/schemas';
import { removeStopEndpoint, saveStopEndpoint } from '@campus-ride/domain/console/campus-settings';
import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { Button, Group, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { formatNumber } from '../../components/format-numbers';
import { Section } from '../../components/section';
import { useCampus } from '../../session/session-context';
import { LeaveGuard } from './leave-guard';
import { CATEGORY_LABELS, parseStopValues, type StopForm } from './stop-form';

const CATEGORY_OPTIONS = Object.entries(CATEGORY_LABELS).map(([value, label]) => ({ value, label }));

interface StopEditorProps {
  form: StopForm;
  /** Undefined for a new stop. */
  stop?: Stop;
  onClose: () => void;
}

function describeSave(stop: Stop | undefined, position: Coordinates): string {
  const distanceMeters = stop ? Math.round(calculateDistanceMeters(stop, position)) : 0;
  if (distanceMeters === 0) return 'Riders see it at once.';
  return `It moves ${formatNumber(distanceMeters)} m. Rides that are already booked keep the old position.`;
}

export function StopEditor({ form, stop, onClose }: StopEditorProps): ReactElement {
  const campusId = useCampus().id;
  const saveStop = useApiMutation(saveStopEndpoint);
  const removeStop = useApiMutation(removeStopEndpoint);
  const [dialog, setDialog] = useState<'save' | 'remove' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const details = parseStopValues(form.values);

  return (
    <form noValidate onSubmit={form.onSubmit(() => setDialog('save'))}>
      <Section title={stop ? `Edit ${stop.name}` : 'Add a stop'} description="Pick its position on the map">
        <TextInput label="Name" autoComplete="off" autoFocus {...form.getInputProps('name')} />
        <TextInput
          label="Other names"
          description="What riders also search for, with commas between"
          {...form.getInputProps('aliases')}
        />
        <NativeSelect label="Category" data={CATEGORY_OPTIONS} {...form.getInputProps('category')} />
        <SimpleGrid cols={2}>
          <TextInput label="Latitude" {...form.getInputProps('lat')} />
          <TextInput label="Longitude" {...form.getInputProps('lng')} />
        </SimpleGrid>
        <Group justify="end" gap="xs">
          {stop && (
            <Button variant="subtle" color="danger" mr="auto" onClick={() => setDialog('remove')}>
              Remove
            </Button>
          )}
          <Button variant="default" onClick={onClose}>
            Cancel
          </Button>
          <Button type="submit">Save stop</Button>
        </Group>
      </Section>
      {form.isDirty() && <LeaveGuard />}
      {dialog === 'save' && (
        <ActionDialog
          title={`Save ${details.name}?`}
          description={describeSave(stop, details)}
          confirmLabel="Save"
          successMessage={`Saved ${details.name}.`}
          onConfirm={({ id, reason }) =>
            saveStop
              .mutateAsync({ params: { campusId, id: stop?.id ?? id }, body: { ...details, id, reason } })
              .then(onClose)
          }
          onClose={closeDialog}
        />
      )}
      {dialog === 'remove' && stop && (
        <ActionDialog
          title={`Remove ${stop.name}?`}
          description="Nobody can book to or from it any more, by routine either. Rides that are already booked are kept."
          confirmLabel="Remove"
          successMessage={`Removed ${stop.name}.`}
          isDestructive
          onConfirm={({ reason }) =>
            removeStop.mutateAsync({ params: { campusId, id: stop.id }, body: { reason } }).then(onClose)
          }
          onClose={closeDialog}
        />
      )}
    </form>
  );
}
