import { Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import tableClasses from './data-table.module.css';
import classes from './list-row.module.css';

interface ListRowProps {
  leading?: ReactNode;
  title: string;
  subtitle?: ReactNode;
  /** Makes the title a link that covers the row. */
  path?: string;
  trailing?: ReactNode;
}

export function ListRow({ leading, title, subtitle, path, trailing }: ListRowProps): ReactElement {
  return (
    <li className={`${tableClasses.row} ${classes.row}`}>
      {leading}
      <div className={classes.text}>
        <Text fw={600}>
          {path ? (
            <Link to={path} className={tableClasses.rowLink}>
              {title}
            </Link>
          ) : (
            title
          )}
        </Text>
        {subtitle && <Text c="dimmed">{subtitle}</Text>}
      </div>
      {trailing && <div className={classes.trailing}>{trailing}</div>}
    </li>
  );
}

export function RowList({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ul aria-label={label} className={classes.list}>
      {children}
    </ul>
  );
}
