import { announcementMessageSchema, audienceSchema, type Audience } from '@campus-ride/domain/announcements/schemas';
import { addAnnouncementEndpoint } from '@campus-ride/domain/console/campus-calendar';
import { Button, Checkbox, Group, Radio, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { Megaphone } from 'lucide-react';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { buildDateTimeValue, convertToTimestamp, validateEndTime } from '../../components/date-time-field';
import { validateWith } from '../../components/field-rules';
import { Section } from '../../components/section';
import { useCampus } from '../../session/session-context';
import { AUDIENCE_LABELS } from './audience-labels';
import { CalendarList } from './calendar-list';

const DEFAULT_HOUR_COUNT = 24;

function AnnouncementDialog({ onClose }: { onClose: () => void }): ReactElement {
  const params = { campusId: useCampus().id };
  const addAnnouncement = useApiMutation(addAnnouncementEndpoint);
  const form = useForm<{ message: string; audience: Audience; endsAt: string; isPushed: boolean }>({
    initialValues: {
      message: '',
      audience: 'everyone',
      endsAt: buildDateTimeValue(DEFAULT_HOUR_COUNT),
      isPushed: false,
    },
    validate: {
      message: validateWith(
        announcementMessageSchema,
        `Write up to ${announcementMessageSchema.maxLength} characters.`,
      ),
      endsAt: validateEndTime,
    },
  });

  return (
    <ActionDialog
      title="New announcement"
      confirmLabel="Post"
      successMessage="Posted the announcement."
      validateFields={() => !form.validate().hasErrors}
      onConfirm={(request) =>
        addAnnouncement.mutateAsync({
          params,
          body: { ...request, ...form.values, endsAt: convertToTimestamp(form.values.endsAt) },
        })
      }
      onClose={onClose}
    >
      <Textarea label="Message" autosize minRows={3} data-autofocus {...form.getInputProps('message')} />
      <Radio.Group label="Who sees it" {...form.getInputProps('audience')}>
        <Group>
          {audienceSchema.options.map((audience) => (
            <Radio key={audience} value={audience} label={AUDIENCE_LABELS[audience]} />
          ))}
        </Group>
      </Radio.Group>
      <TextInput label="Show until" type="datetime-local" {...form.getInputProps('endsAt')} />
      <Checkbox label="Also send it as a notification" {...form.getInputProps('isPushed', { type: 'checkbox' })} />
    </ActionDialog>
  );
}

export function AnnouncementsTab(): ReactElement {
  const [isAdding, dialog] = useDisclosure();

  return (
    <Section
      title="Announcements"
      description="Shown on the home screen of the apps"
      actions={
        <Button leftSection={<Megaphone size={16} />} onClick={dialog.open}>
          New announcement
        </Button>
      }
    >
      <CalendarList kind="announcements" />
      {isAdding && <AnnouncementDialog onClose={dialog.close} />}
    </Section>
  );
}
