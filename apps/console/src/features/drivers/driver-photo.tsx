import {
  removeDriverPhotoEndpoint,
  setDriverPhotoEndpoint,
  type DriverRecord,
} from '@campus-ride/domain/console/drivers';
import { Button, FileInput, Group, Stack, Text } from '@mantine/core';
import { useField } from '@mantine/form';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { Section } from '../../components/section';
import { downscalePhoto } from './downscale-photo';
import { DriverAvatar } from './driver-summary';
import { readBase64 } from './read-base64';

function PhotoDialog({ driver, onClose }: { driver: DriverRecord; onClose: () => void }): ReactElement {
  const setPhoto = useApiMutation(setDriverPhotoEndpoint);
  const field = useField<File | null>({ initialValue: null });
  const file = field.getValue();

  function validateFile(): boolean {
    if (!file) field.setError('Choose a picture.');
    return file !== null;
  }

  async function uploadPhoto({ reason }: { reason: string }): Promise<void> {
    if (!file) throw new Error('file must not be null after validateFile');
    const contentBase64 = await readBase64(await downscalePhoto(file));
    await setPhoto.mutateAsync({ params: { id: driver.id }, body: { contentBase64, reason } });
  }

  return (
    <ActionDialog
      title={`Photo of ${driver.name}`}
      description="Keep their face in the middle. We crop the picture to a small square, and keep nothing else from the file."
      confirmLabel="Upload"
      successMessage="Saved the photo."
      validateFields={validateFile}
      onConfirm={uploadPhoto}
      onClose={onClose}
    >
      <FileInput
        label="Picture"
        placeholder="Choose a JPEG, PNG or WebP"
        accept="image/jpeg,image/png,image/webp"
        data-autofocus
        {...field.getInputProps()}
      />
    </ActionDialog>
  );
}

export function DriverPhoto({ driver, isEditable }: { driver: DriverRecord; isEditable: boolean }): ReactElement {
  const removePhoto = useApiMutation(removeDriverPhotoEndpoint);
  const [dialog, setDialog] = useState<'upload' | 'remove' | null>(null);
  const closeDialog = (): void => setDialog(null);

  return (
    <Section title="Photo">
      <Group wrap="nowrap">
        <DriverAvatar driver={driver} size={88} />
        <Stack gap="xs">
          <Text c="dimmed">
            {driver.photoUrl ? 'Their riders see this photo.' : 'A photo helps riders find the right car.'}
          </Text>
          {isEditable && (
            <Group gap="xs">
              <Button variant="default" onClick={() => setDialog('upload')}>
                {driver.photoUrl ? 'Change photo' : 'Add photo'}
              </Button>
              {driver.photoUrl && (
                <Button variant="subtle" color="danger" onClick={() => setDialog('remove')}>
                  Remove
                </Button>
              )}
            </Group>
          )}
        </Stack>
      </Group>
      {dialog === 'upload' && <PhotoDialog driver={driver} onClose={closeDialog} />}
      {dialog === 'remove' && (
        <ActionDialog
          title="Remove the photo?"
          confirmLabel="Remove"
          successMessage="Removed the photo."
          isDestructive
          onConfirm={({ reason }) => removePhoto.mutateAsync({ params: { id: driver.id }, body: { reason } })}
          onClose={closeDialog}
        />
      )}
    </Section>
  );
}
