import { idSchema } from '@campus-ride/domain/api/endpoint';
import { listAuditEntriesEndpoint, type AuditEntry } from '@campus-ride/domain/console/audit-log';
import { formatAuditDetails } from '@campus-ride/domain/console/format-audit-details';
import { listStaffEndpoint } from '@campus-ride/domain/console/staff';
import { Anchor, Button, NativeSelect, SegmentedControl, Text } from '@mantine/core';
import { ScrollText } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { requestApi } from '../../api/request-api';
import { useApiQuery } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { DataTable, type Column } from '../../components/data-table';
import { EmptyState } from '../../components/empty-state';
import { formatTimestamp } from '../../components/format-timestamp';
import { LoadMoreButton } from '../../components/load-more-button';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { useUrlFilter } from '../../components/use-url-filter';
import { useCampus } from '../../session/session-context';

const kindSchema = listAuditEntriesEndpoint.schema.querystring.shape.kind.catch('all');
const optionalIdSchema = idSchema.optional().catch(undefined);

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'changes', label: 'Changes' },
  { value: 'views', label: 'Records opened' },
];

const PATH_BY_SUBJECT_TYPE = { rider: '/riders', driver: '/drivers', booking: '/rides', incident: '/incidents' };

function renderSubject({ subject }: AuditEntry): ReactNode {
  if (!subject || subject.type === 'staff') return subject?.label;
  return (
    <Anchor component={Link} to={`${PATH_BY_SUBJECT_TYPE[subject.type]}/${subject.id}`}>
      {subject.label}
    </Anchor>
  );
}

function renderAction({ actionLabel, details }: AuditEntry): ReactElement {
  return (
    <>
      {actionLabel}
      <Text c="dimmed" size="xs" maw={420}>
        {formatAuditDetails(details)}
      </Text>
    </>
  );
}

const COLUMNS: Column<AuditEntry>[] = [
  { header: 'What', renderCell: renderAction },
  { header: 'Record', renderCell: renderSubject },
  { header: 'Who', renderCell: ({ actorName }) => actorName },
  { header: 'Why', renderCell: ({ reason }) => reason },
  { header: 'When', isNumeric: true, renderCell: ({ createdAt }) => formatTimestamp(createdAt) },
];

const EMPTY_STATE = (
  <EmptyState icon={ScrollText} title="No entries match" message="Choose another person or kind of entry." />
);

export function AuditLogPage(): ReactElement {
  const params = { campusId: useCampus().id };
  const [kind, setKind] = useUrlFilter('kind', kindSchema);
  const [staffId, setStaffId] = useUrlFilter('staffId', optionalIdSchema);
  const [subjectId, setSubjectId] = useUrlFilter('subjectId', optionalIdSchema);
  const filter = { kind, staffId, subjectId };
  const { data: members = [] } = useApiQuery(listStaffEndpoint, { params });
  const entriesQuery = usePagedQuery([listAuditEntriesEndpoint.url, params, filter], (cursor) =>
    requestApi(listAuditEntriesEndpoint, { params, querystring: { ...filter, cursor } }),
  );

  const filters = (
    <>
      {subjectId && (
        <Button variant="light" onClick={() => setSubjectId(null)}>
          Show all records
        </Button>
      )}
      <NativeSelect
        aria-label="Staff member"
        variant="filled"
        value={staffId ?? ''}
        data={[{ value: '', label: 'Everyone' }, ...members.map(({ id, name }) => ({ value: id, label: name }))]}
        onChange={(event) => setStaffId(event.currentTarget.value)}
      />
      <SegmentedControl aria-label="Kind of entry" data={KIND_OPTIONS} value={kind} onChange={setKind} />
    </>
  );

  return (
    <Page title="Audit log" subtitle="Nobody can edit or delete an entry" actions={filters}>
      <Section>
        <QueryState query={entriesQuery}>
          {(entries) => (
            <DataTable
              label="Audit log"
              columns={COLUMNS}
              rows={entries}
              getRowKey={({ id }) => id}
              emptyState={EMPTY_STATE}
            />
          )}
        </QueryState>
        <LoadMoreButton query={entriesQuery} />
      </Section>
    </Page>
  );
}
