import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { formatPhoneFieldValue, NAME_FIELD, PHONE_FIELD, type TextFieldDefinition } from './text-fields';
import { useTextForm, type TextForm } from './use-text-form';

const CONTACT_NAME_FIELD: TextFieldDefinition = { ...NAME_FIELD, invalidMessage: 'Enter their name.' };

interface Contact {
  name: string;
  phone: string;
}

export interface ContactForm {
  name: TextForm;
  phone: TextForm;
  isDirty: boolean;
  submitForm: (onValid: (contact: Contact) => void) => void;
}

/** A form for another person's name and phone. */
export function useContactForm(initialContact: Contact | null, phoneField = PHONE_FIELD): ContactForm {
  const formatPhone = phoneField.inputProps.prefix ? formatPhoneFieldValue : formatPhoneNumber;
  const name = useTextForm(CONTACT_NAME_FIELD, initialContact?.name);
  const phone = useTextForm(phoneField, formatPhone(initialContact?.phone ?? ''));

  function submitForm(onValid: (contact: Contact) => void): void {
    name.submitForm();
    phone.submitForm();
    if (name.parsedValue !== null && phone.parsedValue !== null) {
      onValid({ name: name.parsedValue, phone: phone.parsedValue });
    }
  }

  return { name, phone, isDirty: name.isDirty || phone.isDirty, submitForm };
}
