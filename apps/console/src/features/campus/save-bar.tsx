import {
  applyConfigEdit,
  listConfigChanges,
  listFareWarnings,
  selectChangedSettings,
} from '@campus-ride/domain/campus-config/config-changes';
import { configEditSchema, type CampusConfig, type ConfigEdit } from '@campus-ride/domain/campus-config/schemas';
import { editCampusConfigEndpoint } from '@campus-ride/domain/console/campus-settings';
import { Button, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionBar } from '../../components/action-bar';
import { ActionDialog } from '../../components/action-dialog';
import { Dialog } from '../../components/dialog';
import { FactList } from '../../components/fact-list';
import { NoticeList } from '../../components/notice-list';
import { useCampus } from '../../session/session-context';
import { AffectedBookings } from './affected-bookings';
import { LeaveGuard } from './leave-guard';

interface SaveBarProps<Values> {
  config: CampusConfig;
  form: UseFormReturnType<Values>;
  /** Receives only values that the form has validated. */
  buildEdit: (values: Values) => ConfigEdit;
}

/** Appears once `form` has unsaved changes. It lists them for confirmation, and sends only the changed settings. */
export function SaveBar<Values>({ config, form, buildEdit }: SaveBarProps<Values>): ReactElement {
  const params = { campusId: useCampus().id };
  const editConfig = useApiMutation(editCampusConfigEndpoint);
  const [edit, setEdit] = useState<ConfigEdit | null>(null);
  const keptBookings = editConfig.data?.bookings ?? [];

  function reviewChanges(): void {
    if (form.validate().hasErrors) return;
    // `config` may have been refetched since the form read it.
    const initialConfig = applyConfigEdit(config, buildEdit(form.getInitialValues()));
    setEdit(selectChangedSettings(initialConfig, configEditSchema.parse(buildEdit(form.values))));
  }

  async function saveEdit({ reason }: { reason: string }): Promise<void> {
    await editConfig.mutateAsync({ params, body: { ...edit, reason } });
    form.resetDirty(form.values);
  }

  return (
    <>
      {form.isDirty() && (
        <ActionBar
          title="You have unsaved changes"
          caption={Object.keys(form.errors).length > 0 && 'Fix the marked fields first'}
        >
          <Button variant="default" onClick={form.reset}>
            Discard
          </Button>
          <Button onClick={reviewChanges}>Review and save</Button>
          <LeaveGuard />
        </ActionBar>
      )}
      {edit && (
        <ActionDialog
          title="Save these changes?"
          size="lg"
          description="They apply at once. Rides that are already booked keep their fares and times."
          confirmLabel="Save"
          successMessage="Saved the changes."
          onConfirm={saveEdit}
          onClose={() => setEdit(null)}
        >
          <FactList
            facts={listConfigChanges(config, edit).map(({ label, before, after }) => ({
              label,
              value: `${before} → ${after}`,
            }))}
          />
          <NoticeList tone="warning" title="Check this fare" messages={listFareWarnings(edit)} />
        </ActionDialog>
      )}
      {!edit && keptBookings.length > 0 && (
        <Dialog title="Booked outside the new hours" size="lg" onClose={editConfig.reset}>
          <Text c="dimmed" mb="sm">
            These rides are kept. Find a driver for each, or cancel it.
          </Text>
          <AffectedBookings bookings={keptBookings} />
        </Dialog>
      )}
    </>
  );
}
