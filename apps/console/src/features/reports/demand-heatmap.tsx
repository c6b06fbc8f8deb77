import type { Report } from '@campus-ride/domain/console/reports';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { WEEKDAY_NAMES } from '@campus-ride/domain/time/calendar-dates';
import { VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import { Section } from '../../components/section';
import { formatHour } from './format-report';
import classes from './reports.module.css';

/** These hours always have a column. Others have one if they, or an hour beyond them, had a request. */
const DAYTIME_HOURS = [6, 22];
const HOURS_PER_LABEL = 3;
const MIN_INTENSITY_PERCENT = 12;

function calculateCellColor(requestCount: number, maxCount: number): string {
  const intensityPercent = requestCount === 0 ? 0 : Math.max(MIN_INTENSITY_PERCENT, (requestCount / maxCount) * 100);
  return `color-mix(in srgb, var(--color-primary) ${intensityPercent}%, var(--color-surfaceMuted))`;
}

export function DemandHeatmap({ demand }: Pick<Report, 'demand'>): ReactElement {
  const usedHours = [...DAYTIME_HOURS, ...demand.map(({ hour }) => hour)];
  const firstHour = Math.min(...usedHours);
  const hours = Array.from({ length: Math.max(...usedHours) - firstHour + 1 }, (_, index) => firstHour + index);
  const maxCount = Math.max(...demand.map(({ requestCount }) => requestCount));

  function renderCell(weekday: number, hour: number): ReactElement {
    const requestCount = demand.find((cell) => cell.weekday === weekday && cell.hour === hour)?.requestCount ?? 0;
    return (
      <td
        key={hour}
        title={`${formatHour(hour)}: ${formatCount(requestCount, 'request')}`}
        style={{ background: calculateCellColor(requestCount, maxCount) }}
      >
        <VisuallyHidden>{requestCount}</VisuallyHidden>
      </td>
    );
  }

  return (
    <Section title="Requests by hour">
      <table aria-label="Requests by weekday and hour" className={classes.heatmap}>
        <colgroup>
          <col width={32} />
        </colgroup>
        <thead>
          <tr>
            <th scope="col">
              <VisuallyHidden>Day</VisuallyHidden>
            </th>
            {hours.map((hour) => (
              <th key={hour} scope="col">
                {hour % HOURS_PER_LABEL === 0 ? formatHour(hour) : <VisuallyHidden>{formatHour(hour)}</VisuallyHidden>}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {WEEKDAY_NAMES.map((name, index) => (
            <tr key={name}>
              <th scope="row">{name.slice(0, 3)}</th>
              {hours.map((hour) => renderCell(index + 1, hour))}
            </tr>
          ))}
        </tbody>
      </table>
    </Section>
  );
}
