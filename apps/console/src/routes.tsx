import type { RouteObject } from 'react-router';
import { AuditLogPage } from './features/audit-log/audit-log-page';
import { StaffPage } from './features/staff/staff-page';
import { AdminOutlet } from './shell/admin-outlet';
import { CrashPage, NotFoundPage } from './shell/error-pages';
import { RootLayout } from './shell/root-layout';

// prettier-ignore
const STAFF_ROUTES: RouteObject[] = [
  { path: '*', element: <NotFoundPage /> },
];

// prettier-ignore
const ADMIN_ROUTES: RouteObject[] = [
  { path: 'staff', element: <StaffPage /> },
  { path: 'audit-log', element: <AuditLogPage /> },
];

export const ROUTES: RouteObject[] = [
  {
    element: <RootLayout />,
    errorElement: <CrashPage />,
    children: [
      {
        // A page that crashes leaves the shell, and with it the urgent incident banner, on screen.
        errorElement: <CrashPage />,
        children: [...STAFF_ROUTES, { element: <AdminOutlet />, children: ADMIN_ROUTES }],
      },
    ],
  },
];
