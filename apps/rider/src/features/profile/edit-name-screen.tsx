import { FormHeading } from '@campus-ride/client/forms/form-heading';
import { NAME_FIELD } from '@campus-ride/client/forms/text-fields';
import { TextFormScreen } from '@campus-ride/client/forms/text-form-screen';
import { useUpdateProfileMutation } from '@campus-ride/client/profile/queries';
import { useProfile } from '@campus-ride/client/profile/use-profile';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import type { ReactElement } from 'react';

export function EditNameScreen(): ReactElement {
  const profile = useProfile();
  const updateProfileMutation = useUpdateProfileMutation();

  return (
    <TextFormScreen
      heading={<FormHeading title="Your name">Drivers use it to find you at pickup.</FormHeading>}
      field={NAME_FIELD}
      initialValue={profile.name}
      submitLabel="Save name"
      mutation={updateProfileMutation}
      onSubmit={(name) => updateProfileMutation.mutate({ name }, { onSuccess: navigateBack })}
      onBack={navigateBack}
      confirmsDiscard
    />
  );
}
