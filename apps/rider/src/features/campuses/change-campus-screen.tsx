import { FormHeading } from '@campus-ride/client/forms/form-heading';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import type { ReactElement } from 'react';
import { CampusFormScreen } from './campus-form-screen';

export function ChangeCampusScreen(): ReactElement {
  return (
    <CampusFormScreen
      heading={
        <FormHeading title="Your campus">
          Your wallet goes with you. Passes work only on the campus where you bought them.
        </FormHeading>
      }
      submitLabel="Save campus"
      onClose={navigateBack}
    />
  );
}
