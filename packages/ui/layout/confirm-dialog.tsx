import type { ReactElement } from 'react';
import { Button } from '../components/buttons/button';
import { TapGuard } from '../components/buttons/tap-guard';
import { Banner } from '../components/states/banner';
import { ModalSheet } from './modal-sheet';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
}

/** Visible while mounted. It replaces `Alert.alert`, which is a no-op on web. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = true,
  isLoading = false,
  error,
}: ConfirmDialogProps): ReactElement {
  return (
    <ModalSheet
      title={title}
      message={message}
      hasCloseButton={false}
      onClose={onCancel}
      footer={
        <TapGuard>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onCancel} />
        </TapGuard>
      }
    >
      {error ? <Banner tone="danger" title={error} /> : null}
    </ModalSheet>
  );
}
