import { FormHeading } from '@campus-ride/client/forms/form-heading';
import type { TextFieldDefinition } from '@campus-ride/client/forms/text-fields';
import { TextFormScreen } from '@campus-ride/client/forms/text-form-screen';
import { NotFoundScreen } from '@campus-ride/client/navigation/not-found-screen';
import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import { reasonSchema, MAX_REASON_LENGTH } from '@campus-ride/domain/corrections/schemas';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useDisputeDebtMutation } from './queries';

const REASON_FIELD: TextFieldDefinition = {
  schema: reasonSchema,
  invalidMessage: 'Tell us what happened.',
  inputProps: { label: 'What happened?', multiline: true, maxLength: MAX_REASON_LENGTH },
};

export function DisputeDebtScreen(): ReactElement {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  return params ? <DisputeDebtForm debtId={params.id} /> : <NotFoundScreen />;
}

function DisputeDebtForm({ debtId }: { debtId: string }): ReactElement {
  const disputeMutation = useDisputeDebtMutation(debtId);

  return (
    <TextFormScreen
      heading={
        <FormHeading title="Why don’t you owe this?">The campus operator will check it and let you know.</FormHeading>
      }
      field={REASON_FIELD}
      submitLabel="Send dispute"
      mutation={disputeMutation}
      onSubmit={(reason) => disputeMutation.mutate(reason, { onSuccess: navigateBack })}
      onBack={navigateBack}
      confirmsDiscard
    />
  );
}
