import type { ReactElement } from 'react';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({ title = 'That didn’t load', message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration="error"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
