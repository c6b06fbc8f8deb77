import type { LiveState } from '@campus-ride/domain/console/live';
import type { ReactElement } from 'react';
import { formatDuration } from '../../components/format-duration';
import classes from './live.module.css';

export function LiveStatistics({
  cars,
  activeBookings,
  medianWaitSeconds,
  completedTodayCount,
}: LiveState): ReactElement {
  const freeCarCount = cars.filter(({ isIdle, isOnline }) => isIdle && isOnline).length;
  const waitingBookings = activeBookings.filter(({ status }) => status !== 'onTrip');
  const valueByLabel = {
    'Free cars': `${freeCarCount} of ${cars.length}`,
    'Riders waiting': waitingBookings.reduce((total, { seatCount }) => total + seatCount, 0),
    'Median wait, last hour': medianWaitSeconds === null ? 'No rides' : formatDuration(medianWaitSeconds),
    'Rides today': completedTodayCount,
  };

  return (
    <dl className={classes.statistics}>
      {Object.entries(valueByLabel).map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
