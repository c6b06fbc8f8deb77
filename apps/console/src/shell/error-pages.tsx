import { Button } from '@mantine/core';
import { SearchX, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../components/empty-state';
import { Page } from '../components/page';

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={SearchX}
        title="There’s nothing at this address"
        message="Check the link, or search for what you need."
        action={
          <Button component={Link} to="/">
            Go to Live
          </Button>
        }
      />
    </Page>
  );
}

export function CrashPage(): ReactElement {
  return (
    <Page title="Something went wrong">
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="This page stopped working"
        message="Reload the console to carry on."
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      />
    </Page>
  );
}
