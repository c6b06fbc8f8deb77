import {
  codeSubmissionSchema,
  VERIFICATION_CODE_LENGTH,
  type CodeSubmission,
} from '@campus-ride/domain/credentials/schemas';
import { Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { useField } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type SubmitEvent } from 'react';
import { getErrorMessage } from '../../api/get-error-message';
import { ErrorAlert } from '../../components/error-alert';

interface CodeFormProps {
  title: string;
  description: string;
  label: string;
  verifyCode: (submission: CodeSubmission) => Promise<void>;
  resendCode: () => Promise<unknown>;
  onRestart: () => void;
}

export function CodeForm({
  title,
  description,
  label,
  verifyCode,
  resendCode,
  onRestart,
}: CodeFormProps): ReactElement {
  // With the same id, the server accepts a code again after its response was lost.
  const [requestId] = useState(() => crypto.randomUUID());
  const field = useField({ initialValue: '' });
  const resend = useMutation({ mutationFn: resendCode });
  const verification = useMutation({
    mutationFn: verifyCode,
    onError: (error) => field.setError(getErrorMessage(error)),
  });

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    const { data: submission } = codeSubmissionSchema.safeParse({
      code: field.getValue().replace(/\D/g, ''),
      requestId,
    });
    if (submission) verification.mutate(submission);
    else field.setError(`Enter the ${VERIFICATION_CODE_LENGTH} digits.`);
  }

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack>
        <Stack gap={4}>
          <Title>{title}</Title>
          <Text c="dimmed">{description}</Text>
        </Stack>
        <TextInput
          label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          {...field.getInputProps()}
        />
        <Button type="submit" loading={verification.isPending}>
          Continue
        </Button>
        {resend.isError && <ErrorAlert message={getErrorMessage(resend.error)} />}
        {resend.isSuccess && <Text role="status">We’ve sent a new code.</Text>}
        <Group grow gap="xs">
          <Button variant="subtle" loading={resend.isPending} onClick={() => resend.mutate()}>
            Send a new code
          </Button>
          <Button variant="subtle" onClick={onRestart}>
            Start again
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
