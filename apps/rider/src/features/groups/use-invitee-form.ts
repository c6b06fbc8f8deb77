import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { PHONE_FIELD } from '@campus-ride/client/forms/text-fields';
import type { Invitee } from '@campus-ride/domain/groups/schemas';
import { parsePhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { useState } from 'react';
import { useLookUpInviteeMutation } from './queries';

interface InviteeForm {
  phoneText: string;
  errorMessage: string | null;
  isLookingUp: boolean;
  changePhoneText: (text: string) => void;
  /** Shows `text` in the field, where it stays if the look-up fails. */
  submitPhone: (text: string) => void;
}

export function useInviteeForm(invitees: Invitee[], onChange: (invitees: Invitee[]) => void): InviteeForm {
  const [phoneText, setPhoneText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const lookUpMutation = useLookUpInviteeMutation();

  function changePhoneText(text: string): void {
    setPhoneText(text);
    setErrorMessage(null);
  }

  function addInvitee(invitee: Invitee): void {
    if (invitees.some(({ id }) => id === invitee.id)) {
      setErrorMessage(`${getFirstName(invitee.name)} is already in your group.`);
      return;
    }
    changePhoneText('');
    onChange([...invitees, invitee]);
  }

  function submitPhone(text: string): void {
    changePhoneText(text);
    const phone = parsePhoneNumber(text);
    if (phone === null) setErrorMessage(PHONE_FIELD.invalidMessage);
    else
      lookUpMutation.mutate(phone, {
        onSuccess: addInvitee,
        onError: (error) => setErrorMessage(getErrorMessage(error)),
      });
  }

  return { phoneText, errorMessage, isLookingUp: lookUpMutation.isPending, changePhoneText, submitPhone };
}
