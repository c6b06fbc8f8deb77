import { addIncidentNoteEndpoint, replyToIncidentEndpoint } from '@campus-ride/domain/console/incidents';
import { incidentMessageSchema, MAX_INCIDENT_MESSAGE_LENGTH } from '@campus-ride/domain/incidents/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { Button, SegmentedControl, Stack, Textarea } from '@mantine/core';
import { useField } from '@mantine/form';
import { useState, type ReactElement, type SubmitEvent } from 'react';
import { getChangeErrorMessage } from '../../api/get-error-message';
import { useApiMutation } from '../../api/use-api-mutation';

export function MessageForm({
  incidentId,
  reporterName,
}: {
  incidentId: string;
  reporterName: string | null;
}): ReactElement {
  const [mode, setMode] = useState('note');
  const isReply = mode === 'reply' && reporterName !== null;
  const field = useField({ initialValue: '' });
  const sendMessage = useApiMutation(isReply ? replyToIncidentEndpoint : addIncidentNoteEndpoint);

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    const { data: message } = incidentMessageSchema.safeParse(field.getValue());
    if (!message) return field.setError('Write a few words here first.');

    sendMessage.mutate(
      { params: { id: incidentId }, body: { message } },
      { onSuccess: () => field.reset(), onError: (error) => field.setError(getChangeErrorMessage(error)) },
    );
  }

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack gap="xs" mt="xs">
        {reporterName && (
          <SegmentedControl
            aria-label="Kind of message"
            data={[
              { value: 'note', label: 'Note' },
              { value: 'reply', label: `Reply to ${getFirstName(reporterName)}` },
            ]}
            value={mode}
            onChange={setMode}
          />
        )}
        <Textarea
          aria-label={isReply ? 'Your reply' : 'Your note'}
          placeholder={isReply ? 'They get this as a notification' : 'Only staff see a note'}
          variant="filled"
          autosize
          minRows={2}
          maxLength={MAX_INCIDENT_MESSAGE_LENGTH}
          readOnly={sendMessage.isPending}
          {...field.getInputProps()}
        />
        <Button type="submit" variant={isReply ? 'filled' : 'default'} ml="auto" loading={sendMessage.isPending}>
          {isReply ? 'Send reply' : 'Add note'}
        </Button>
      </Stack>
    </form>
  );
}
