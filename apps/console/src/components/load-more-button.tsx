import { Button, Stack } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../api/get-error-message';
import { ErrorAlert } from './error-alert';

export function LoadMoreButton({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  if (!query.hasNextPage) return null;

  return (
    <Stack align="center" gap="xs">
      {query.isFetchNextPageError && <ErrorAlert message={getErrorMessage(query.error)} />}
      <Button variant="default" loading={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
        Show more
      </Button>
    </Stack>
  );
}
