import {
  type CampusCalendar,
  getCampusCalendarEndpoint,
  endRoadClosureEndpoint,
  removeAnnouncementEndpoint,
  removeClosureEndpoint,
} from '@campus-ride/domain/console/campus-calendar';
import { Button, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { ActionDialog } from '../../components/action-dialog';
import { formatTimestamp } from '../../components/format-timestamp';
import { ListRow, RowList } from '../../components/list-row';
import { QueryState } from '../../components/query-state';
import { useCampus } from '../../session/session-context';
import { AUDIENCE_LABELS } from './audience-labels';

const REOPENING = {
  verb: 'Reopen',
  description: 'Routines book their rides again. Other cancelled rides stay cancelled.',
  successMessage: 'Reopened.',
};

const LISTS = {
  closures: {
    ...REOPENING,
    label: 'Closures',
    title: 'Reopen this period?',
    emptyMessage: 'No closures are planned.',
    endpoint: removeClosureEndpoint,
  },
  roadClosures: {
    ...REOPENING,
    label: 'Road closures',
    title: 'Reopen this road?',
    emptyMessage: 'Every road is open.',
    endpoint: endRoadClosureEndpoint,
  },
  announcements: {
    verb: 'Remove',
    description: 'It leaves the apps at once.',
    successMessage: 'Removed the announcement.',
    label: 'Announcements',
    title: 'Remove this announcement?',
    emptyMessage: 'Nothing is being shown in the apps.',
    endpoint: removeAnnouncementEndpoint,
  },
};

function describeRecord(record: CampusCalendar[keyof CampusCalendar][number]): string {
  const start = 'audience' in record ? `${AUDIENCE_LABELS[record.audience]} ·` : formatTimestamp(record.startsAt);
  return `${start} until ${formatTimestamp(record.endsAt)}`;
}

/** Lists the records that have not ended, each with a button that ends it. */
export function CalendarList({ kind }: { kind: keyof CampusCalendar }): ReactElement {
  const { label, verb, emptyMessage, endpoint, ...dialogWording } = LISTS[kind];
  const campusId = useCampus().id;
  const calendarQuery = useApiQuery(getCampusCalendarEndpoint, { params: { campusId } });
  const endRecord = useApiMutation(endpoint);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  return (
    <>
      <QueryState query={calendarQuery}>
        {({ [kind]: records }) =>
          records.length === 0 ? (
            <Text c="dimmed">{emptyMessage}</Text>
          ) : (
            <RowList label={label}>
              {records.map((record) => (
                <ListRow
                  key={record.id}
                  title={record.message}
                  subtitle={describeRecord(record)}
                  trailing={
                    <Button
                      variant="default"
                      aria-label={`${verb}: ${record.message}`}
                      onClick={() => setSelectedId(record.id)}
                    >
                      {verb}
                    </Button>
                  }
                />
              ))}
            </RowList>
          )
        }
      </QueryState>
      {selectedId && (
        <ActionDialog
          {...dialogWording}
          confirmLabel={verb}
          onConfirm={({ reason }) => endRecord.mutateAsync({ params: { campusId, id: selectedId }, body: { reason } })}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
