import { Group, Modal } from '@mantine/core';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useIsPhone } from './use-is-phone';

export interface DialogProps {
  title: string;
  size?: 'md' | 'lg' | 'xl';
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. To keep typed text, a click outside never closes it, nor Escape after any input. */
export function Dialog({ title, size = 'md', onClose, children }: DialogProps): ReactElement {
  const isPhone = useIsPhone();
  const [hasInput, setHasInput] = useState(false);
  const [opener] = useState(() => document.activeElement);

  // Mantine returns the focus only when `opened` changes, not when a modal unmounts.
  useEffect(() => {
    return (): void => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, [opener]);

  return (
    <Modal.Root
      opened
      centered
      size={size}
      padding="lg"
      fullScreen={isPhone}
      closeOnClickOutside={false}
      closeOnEscape={!hasInput}
      onClose={onClose}
    >
      <Modal.Overlay />
      <Modal.Content radius={isPhone ? 0 : 'xl'}>
        <Group justify="space-between" align="start" wrap="nowrap" px="lg" pt="lg">
          <Modal.Title miw={0}>{title}</Modal.Title>
          <Modal.CloseButton aria-label="Close" size={isPhone ? 'xl' : 'md'} />
        </Group>
        <Modal.Body pt="xs" onInput={() => setHasInput(true)}>
          {children}
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
