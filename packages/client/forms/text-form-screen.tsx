import { Button } from '@campus-ride/ui/components/buttons/button';
import { TextField } from '@campus-ride/ui/components/inputs/text-field';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Screen } from '@campus-ride/ui/layout/screen';
import type { ReactElement, ReactNode } from 'react';
import { isTransientError } from '../errors/classify-error';
import { getErrorMessage } from '../errors/get-error-message';
import { DiscardChangesGuard } from './discard-changes-guard';
import type { TextFieldDefinition } from './text-fields';
import { useTextForm } from './use-text-form';

interface TextFormScreenProps {
  heading: ReactNode;
  field: TextFieldDefinition;
  initialValue?: string;
  submitLabel: string;
  /** The state of the request that `onSubmit` starts. */
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null; reset: () => void };
  formatError?: (error: Error) => string;
  /** Receives the value as `field.schema` normalised it. */
  onSubmit: (value: string) => void;
  onBack?: () => void;
  /** Asks before going back with an unsaved value. */
  confirmsDiscard?: boolean;
  headerAction?: ReactNode;
  secondaryAction?: ReactNode;
}

/** A screen that asks for one value. */
export function TextFormScreen(props: TextFormScreenProps): ReactElement {
  const { mutation, formatError = getErrorMessage, onSubmit, onBack } = props;
  const { inputProps, isDirty, submitForm } = useTextForm(props.field, props.initialValue);
  const canRetry = isTransientError(mutation.error);
  const refusalMessage = mutation.error && !canRetry ? formatError(mutation.error) : null;

  function handleSubmit(): void {
    if (!mutation.isPending) submitForm(onSubmit);
  }

  function handleChangeText(text: string): void {
    if (mutation.error) mutation.reset();
    inputProps.onChangeText?.(text);
  }

  const footer = (
    <>
      <Button label={canRetry ? 'Retry' : props.submitLabel} isLoading={mutation.isPending} onPress={handleSubmit} />
      {props.secondaryAction}
    </>
  );

  return (
    <Screen navigation={onBack && 'back'} onNavigate={onBack} headerAction={props.headerAction} footer={footer}>
      {props.heading}
      <TextField
        {...inputProps}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        error={inputProps.error ?? refusalMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      {mutation.error && canRetry && <Banner tone="danger" title={formatError(mutation.error)} />}
      {props.confirmsDiscard && (
        <DiscardChangesGuard hasChanges={isDirty && !mutation.isPending && !mutation.isSuccess} mutation={mutation} />
      )}
    </Screen>
  );
}
