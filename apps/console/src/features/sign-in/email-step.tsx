import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { sendEmailCodeEndpoint } from '@campus-ride/domain/auth/endpoints';
import { emailSchema } from '@campus-ride/domain/credentials/schemas';
import { Button, Stack, Text, TextInput, Title } from '@mantine/core';
import { useField } from '@mantine/form';
import type { ReactElement, SubmitEvent } from 'react';
import { getErrorMessage } from '../../api/get-error-message';
import { useApiMutation } from '../../api/use-api-mutation';

export function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const field = useField({ initialValue: '' });
  const sendCode = useApiMutation(sendEmailCodeEndpoint);

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    const { data: email } = emailSchema.safeParse(field.getValue());
    if (!email) return field.setError('Enter an email address, like efua@example.com.');

    sendCode.mutate(
      { body: { email } },
      {
        onSettled: (_response, error) => {
          // After CODE_RESEND_TOO_SOON, the code that was just sent still works.
          if (!error || hasErrorCode(error, 'CODE_RESEND_TOO_SOON')) onCodeSent(email);
          else field.setError(getErrorMessage(error));
        },
      },
    );
  }

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack>
        <Stack gap={4}>
          <Title>Sign in to the console</Title>
          <Text c="dimmed">We’ll email you one code, then text you another.</Text>
        </Stack>
        <TextInput label="Email" type="email" autoComplete="email" autoFocus {...field.getInputProps()} />
        <Button type="submit" loading={sendCode.isPending}>
          Send code
        </Button>
      </Stack>
    </form>
  );
}
