import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { buildWaypointView } from '@campus-ride/test-support/driver-views';
import { renderWithDriverState } from '@campus-ride/test-support/native/render-with-driver-state';
import { GestureRootView } from '@campus-ride/ui/layout/gesture-root-view';
import { screen } from '@testing-library/react-native';
import { WaypointActions } from './waypoint-actions';
import { WaypointDialogProvider } from './waypoint-dialog-provider';
import { WaypointPanel } from './waypoint-panel';

function renderWaypoint(changes: Partial<DriverWaypoint>) {
  const waypoint = buildWaypointView(changes);
  return renderWithDriverState(
    <GestureRootView>
      <WaypointDialogProvider>
        <WaypointPanel waypoint={waypoint} />
        <WaypointActions waypoint={waypoint} />
      </WaypointDialogProvider>
    </GestureRootView>,
    { waypoints: [waypoint] },
  );
}

test('prompts a stalled driver', async () => {
  await renderWaypoint({ isStalled: true });

  expect(screen.getByText('Are you on your way?')).toBeOnTheScreen();
});

test('hides the no-show button for the first three minutes', async () => {
  await renderWaypoint({ arrivedAt: '2027-01-11T09:41:00.000Z', noShowAllowedAt: '2027-01-11T09:44:00.000Z' });

  expect(screen.getByRole('button', { name: 'Enter pickup code' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report a no-show' })).toBeNull();
});

test.each([
  { cashDuePesewas: 800, expectedText: 'Collect GH₵8' },
  { cashDuePesewas: 0, expectedText: 'Paid in app' },
])('reads "$expectedText" before a drop-off', async ({ cashDuePesewas, expectedText }) => {
  await renderWaypoint({ kind: 'dropOff', cashDuePesewas });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('asks a group, not its organiser, for the cash', async () => {
  await renderWaypoint({ kind: 'dropOff', isGroup: true });

  expect(screen.getByText('Ama’s group pays in cash')).toBeOnTheScreen();
});
