import { Lock } from 'lucide-react';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { EmptyState } from '../components/empty-state';
import { Page } from '../components/page';
import { useIsAdmin } from '../session/session-context';

export function AdminOutlet(): ReactElement {
  if (useIsAdmin()) return <Outlet />;

  return (
    <Page title="Admins only">
      <EmptyState icon={Lock} title="This page is for admins" message="Ask an admin if you need something from it." />
    </Page>
  );
}
