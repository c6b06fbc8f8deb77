import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { FormHeading } from '../forms/form-heading';
import { NAME_FIELD } from '../forms/text-fields';
import { TextFormScreen } from '../forms/text-form-screen';
import { SignOutButton } from '../session/sign-out-button';
import { useUpdateProfileMutation } from './queries';

export function NameScreen(): ReactElement {
  const updateProfileMutation = useUpdateProfileMutation();

  return (
    <TextFormScreen
      heading={
        <FormHeading icon={UserRound} title="What’s your name?">
          Riders and drivers use names to find each other at pickup.
        </FormHeading>
      }
      field={NAME_FIELD}
      submitLabel="Continue"
      mutation={updateProfileMutation}
      onSubmit={(name) => updateProfileMutation.mutate({ name })}
      secondaryAction={<SignOutButton />}
    />
  );
}
