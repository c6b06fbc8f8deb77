import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import { formatPublicPinName } from '@campus-ride/domain/pins/pin-location';
import type { Pin } from '@campus-ride/domain/pins/schemas';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinLabelSheet } from './pin-label-sheet';
import { useDeletePinMutation, useRenamePinMutation } from './queries';

export function SavedPinRow({ pin, hasDivider }: { pin: Pin; hasDivider: boolean }): ReactElement {
  const campus = useCampus();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);

  return (
    <>
      <ListRow
        icon={MapPin}
        title={pin.label}
        subtitle={pin.campusId === campus.id ? formatPublicPinName(campus.stops, pin) : 'On another campus'}
        hasDivider={hasDivider}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon={Pencil}
              color="textSecondary"
              accessibilityLabel={`Rename ${pin.label}`}
              onPress={() => setOpenDialog('rename')}
            />
            <IconButton
              icon={Trash}
              color="textSecondary"
              accessibilityLabel={`Delete ${pin.label}`}
              onPress={() => setOpenDialog('delete')}
            />
          </View>
        }
      />
      {openDialog === 'rename' && <RenamePinSheet pin={pin} onClose={() => setOpenDialog(null)} />}
      {openDialog === 'delete' && <DeletePinDialog pin={pin} onClose={() => setOpenDialog(null)} />}
    </>
  );
}

interface PinDialogProps {
  pin: Pin;
  onClose: () => void;
}

function RenamePinSheet({ pin, onClose }: PinDialogProps): ReactElement {
  const renameMutation = useRenamePinMutation(pin.id);
  return (
    <PinLabelSheet
      title="Rename pin"
      submitLabel="Save"
      initialLabel={pin.label}
      mutation={renameMutation}
      onSaved={onClose}
      onClose={onClose}
    />
  );
}

function DeletePinDialog({ pin, onClose }: PinDialogProps): ReactElement {
  const deleteMutation = useDeletePinMutation(pin.id);

  return (
    <MutationDialog
      title={`Delete “${pin.label}”?`}
      message="Saved trips and routines that use this pin will keep working."
      confirmLabel="Delete pin"
      cancelLabel="Keep pin"
      mutation={deleteMutation}
      onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
