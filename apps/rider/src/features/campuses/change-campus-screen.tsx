import { FormHeading } from '@campus-ride/client/forms/form-heading';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import type { ReactElement } from 'react';
import { CampusFormScreen } from './campus-form-screen';

export function ChangeCampusScreen(): ReactElement {
  return (
    <CampusFormScreen
      heading={
        <FormHeading title="Your campus">
          Your wallet goes with you. Passes work only on the campus where you bought them. Routines pause, and rides
          that are already booked are kept.
        </FormHeading>
      }
      submitLabel="Save campus"
      onClose={navigateBack}
    />
  );
}
