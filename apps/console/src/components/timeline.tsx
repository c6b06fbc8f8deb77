import type { TimelineItem } from '@campus-ride/domain/console/records';
import { isSameDate } from '@campus-ride/domain/time/calendar-dates';
import { formatDay, formatTime } from '@campus-ride/domain/time/campus-time';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { getServerTime } from '../api/server-clock';
import classes from './timeline.module.css';

export function Timeline({ items }: { items: TimelineItem[] }): ReactElement {
  const now = getServerTime();

  return (
    <ol aria-label="Timeline" className={classes.timeline}>
      {items.map(({ time, title, detail, severity }, index) => (
        <li key={index} className={classes.item}>
          <time dateTime={time}>
            {formatTime(time)}
            {!isSameDate(time, items[index - 1]?.time ?? now) && <small>{formatDay(time, now)}</small>}
          </time>
          <span className={classes.marker} data-severity={severity} />
          <div className={classes.text}>
            <Text fw={600}>{title}</Text>
            {detail && <Text c="dimmed">{detail}</Text>}
          </div>
        </li>
      ))}
    </ol>
  );
}
