import type { RouteObject } from 'react-router';
import { AuditLogPage } from './features/audit-log/audit-log-page';
import { DriverImportPage } from './features/drivers/driver-import-page';
import { DriverPage } from './features/drivers/driver-page';
import { DriversPage } from './features/drivers/drivers-page';
import { IncidentPage } from './features/incidents/incident-page';
import { IncidentsPage } from './features/incidents/incidents-page';
import { LivePage } from './features/live/live-page';
import { MoneyPage } from './features/money/money-page';
import { NewBookingPage } from './features/new-booking/new-booking-page';
import { RiderPage } from './features/riders/rider-page';
import { RidersPage } from './features/riders/riders-page';
import { RidePage } from './features/rides/ride-page';
import { RidesPage } from './features/rides/rides-page';
import { SearchPage } from './features/search/search-page';
import { StaffPage } from './features/staff/staff-page';
import { AdminOutlet } from './shell/admin-outlet';
import { CrashPage, NotFoundPage } from './shell/error-pages';
import { RootLayout } from './shell/root-layout';

// prettier-ignore
const STAFF_ROUTES: RouteObject[] = [
  { index: true, element: <LivePage /> },
  { path: 'incidents', element: <IncidentsPage /> },
  { path: 'incidents/:id', element: <IncidentPage /> },
  { path: 'new-booking', element: <NewBookingPage /> },
  { path: 'search', element: <SearchPage /> },
  { path: 'rides', element: <RidesPage /> },
  { path: 'rides/:id', element: <RidePage /> },
  { path: 'riders', element: <RidersPage /> },
  { path: 'riders/:id', element: <RiderPage /> },
  { path: 'drivers', element: <DriversPage /> },
  { path: 'drivers/:id', element: <DriverPage /> },
  { path: '*', element: <NotFoundPage /> },
];

// prettier-ignore
const ADMIN_ROUTES: RouteObject[] = [
  { path: 'drivers/import', element: <DriverImportPage /> },
  { path: 'money', element: <MoneyPage /> },
  { path: 'reports', lazy: async () => ({ Component: (await import('./features/reports/reports-page')).ReportsPage }) },
  { path: 'campus', lazy: async () => ({ Component: (await import('./features/campus/campus-page')).CampusPage }) },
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
