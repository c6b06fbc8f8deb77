import { trustedContactSchema, type TrustedContact } from '@campus-ride/domain/profile/schemas';
import { Banner } from '@campus-ride/ui/components/banner';
import { Button } from '@campus-ride/ui/components/button';
import { TextField } from '@campus-ride/ui/components/text-field';
import { useToast } from '@campus-ride/ui/components/toast';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, type UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../errors/get-error-message';
import { DiscardChangesGuard } from '../forms/discard-changes-guard';
import { FormHeading } from '../forms/form-heading';
import { formatPhoneFieldValue, NAME_FIELD, PHONE_FIELD } from '../forms/text-fields';
import { useUpdateProfileMutation } from '../profile/queries';
import { useProfile } from '../profile/use-profile';
import { RemoveContactButton } from './remove-contact-button';

export function TrustedContactScreen(): ReactElement {
  const { trustedContact, phone: ownPhone } = useProfile();
  const updateMutation = useUpdateProfileMutation();
  const showToast = useToast();
  const form = useForm({
    defaultValues: { name: trustedContact?.name ?? '', phone: formatPhoneFieldValue(trustedContact?.phone ?? '') },
    resolver: zodResolver(trustedContactSchema),
  });

  function saveContact(contact: TrustedContact): void {
    if (contact.phone === ownPhone) return form.setError('phone', { type: 'ownPhone' });
    updateMutation.mutate(
      { trustedContact: contact },
      {
        onSuccess() {
          showToast(`${contact.name} is your trusted contact`);
          navigateBack();
        },
      },
    );
  }

  function submitForm(): void {
    if (!updateMutation.isPending) void form.handleSubmit(saveContact)();
  }

  const footer = <Button label="Save contact" isLoading={updateMutation.isPending} onPress={submitForm} />;
  return (
    <Screen navigation="back" footer={footer}>
      <FormHeading title="Trusted contact">
        We text them only if you send an SOS. Let them know you’ve picked them.
      </FormHeading>
      <ContactFields form={form} onSubmit={submitForm} />
      {updateMutation.error && <Banner tone="danger" title={getErrorMessage(updateMutation.error)} />}
      {!form.formState.isDirty && <RemoveContactButton />}
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty && !updateMutation.isPending && !updateMutation.isSuccess}
      />
    </Screen>
  );
}

/** Autofill is off because it would offer the user's own name and number. */
function ContactFields({
  form,
  onSubmit,
}: {
  form: UseFormReturn<TrustedContact>;
  onSubmit: () => void;
}): ReactElement {
  return (
    <>
      <Controller
        control={form.control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            {...NAME_FIELD.inputProps}
            ref={field.ref}
            label="Name"
            autoComplete="off"
            enterKeyHint="next"
            submitBehavior="submit"
            value={field.value}
            error={fieldState.invalid ? 'Enter their name.' : null}
            onChangeText={field.onChange}
            onSubmitEditing={() => form.setFocus('phone')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="phone"
        render={({ field, fieldState }) => (
          <TextField
            {...PHONE_FIELD.inputProps}
            ref={field.ref}
            autoComplete="off"
            enterKeyHint="done"
            value={field.value}
            error={fieldState.error && getPhoneErrorMessage(fieldState.error.type)}
            onChangeText={field.onChange}
            onSubmitEditing={onSubmit}
          />
        )}
      />
    </>
  );
}

function getPhoneErrorMessage(errorType: string): string {
  return errorType === 'ownPhone' ? 'That’s your own number. Enter theirs.' : PHONE_FIELD.invalidMessage;
}
