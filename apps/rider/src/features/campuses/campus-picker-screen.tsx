import { FormHeading } from '@campus-ride/client/forms/form-heading';
import { SignOutButton } from '@campus-ride/client/session/sign-out-button';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { CampusFormScreen } from './campus-form-screen';

export function CampusPickerScreen(): ReactElement {
  return (
    <CampusFormScreen
      heading={
        <FormHeading icon={GraduationCap} title="Where do you study?">
          Each campus has its own stops and fares. You can change this later.
        </FormHeading>
      }
      submitLabel="Start riding"
      secondaryAction={<SignOutButton />}
    />
  );
}
