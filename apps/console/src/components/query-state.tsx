import { Button, Skeleton, Stack } from '@mantine/core';
import { CloudAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/get-error-message';
import { EmptyState } from './empty-state';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  /** Set it where no `Page` encloses this component. */
  isFullPage?: boolean;
  /** Replaces the default skeleton. */
  loadingState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data once it has any, and until then its loading or error state. */
export function QueryState<Data>({
  query,
  isFullPage = false,
  loadingState,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);

  if (query.error) {
    return (
      <div role="alert">
        <EmptyState
          icon={CloudAlert}
          tone="danger"
          title="This didn’t load"
          message={getErrorMessage(query.error)}
          action={<Button onClick={() => void query.refetch()}>Try again</Button>}
        />
      </div>
    );
  }

  if (loadingState) return loadingState;
  return (
    <Stack role="status" aria-label="Loading" gap="sm" p={isFullPage ? 'var(--page-padding)' : 0}>
      <Skeleton h={34} w="35%" />
      <Skeleton h={56} />
      <Skeleton h={56} />
      <Skeleton h={56} />
    </Stack>
  );
}
