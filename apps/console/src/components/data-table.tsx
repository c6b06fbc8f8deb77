import { Table, VisuallyHidden } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './data-table.module.css';
import { FactList } from './fact-list';
import { useIsPhone } from './use-is-phone';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Aligns the column to the right. */
  isNumeric?: boolean;
  /** For a column of controls. Screen readers still read the header. */
  isHeaderHidden?: boolean;
}

interface DataTableProps<Row> {
  /** The table's accessible name. */
  label: string;
  /** On a phone, the first column is an item's title, and the others are its facts. */
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => string;
  /** Makes the first cell a link that covers its row. That cell must then hold no control. */
  getRowPath?: (row: Row) => string;
  emptyState?: ReactNode;
}

function RowTitle<Row>({ row, columns, getRowPath }: DataTableProps<Row> & { row: Row }): ReactNode {
  const content = columns[0]?.renderCell(row);
  if (!getRowPath) return content;
  return (
    <Link to={getRowPath(row)} className={classes.rowLink}>
      {content}
    </Link>
  );
}

function PhoneList<Row>(props: DataTableProps<Row>): ReactElement {
  const { label, columns, rows, getRowKey } = props;
  const factColumns = columns.slice(1).filter((column) => !column.isHeaderHidden);
  const controlColumns = columns.slice(1).filter((column) => column.isHeaderHidden);

  return (
    <ul aria-label={label} className={classes.list}>
      {rows.map((row) => (
        <li key={getRowKey(row)} className={classes.row}>
          <div className={classes.title}>
            <RowTitle {...props} row={row} />
          </div>
          <FactList facts={factColumns.map(({ header, renderCell }) => ({ label: header, value: renderCell(row) }))} />
          {controlColumns.map(({ header, renderCell }) => (
            <div key={header}>{renderCell(row)}</div>
          ))}
        </li>
      ))}
    </ul>
  );
}

function WideTable<Row>(props: DataTableProps<Row>): ReactElement {
  const { label, columns, rows, getRowKey, getRowPath } = props;

  return (
    <Table aria-label={label} verticalSpacing="sm" highlightOnHover={getRowPath !== undefined}>
      <Table.Thead>
        <Table.Tr>
          {columns.map(({ header, isNumeric, isHeaderHidden }) => (
            <Table.Th key={header} pt={0} pb="xs" className={isNumeric ? classes.numeric : undefined}>
              {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row) => (
          <Table.Tr key={getRowKey(row)} className={classes.row}>
            <Table.Td className={classes.title}>
              <RowTitle {...props} row={row} />
            </Table.Td>
            {columns.slice(1).map(({ header, isNumeric, renderCell }) => (
              <Table.Td key={header} className={isNumeric ? classes.numeric : undefined}>
                {renderCell(row)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

/** A table that becomes a list on a phone. It has no frame, so put it in a `Section`. */
export function DataTable<Row>(props: DataTableProps<Row>): ReactNode {
  const isPhone = useIsPhone();
  if (props.rows.length === 0) return props.emptyState;
  if (isPhone) return <PhoneList {...props} />;

  return (
    <div className={classes.scrollContainer}>
      <WideTable {...props} />
    </div>
  );
}
