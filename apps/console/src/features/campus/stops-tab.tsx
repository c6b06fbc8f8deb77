import { findNearestStop } from '@campus-ride/domain/campuses/find-nearest-stop';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import { coordinatesSchema, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Box, Button, Text, TextInput } from '@mantine/core';
import { Pencil, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { ListRow, RowList } from '../../components/list-row';
import { RecordColumns } from '../../components/record-columns';
import { Section } from '../../components/section';
import { WaypointMarker } from '../../map/markers';
import { useCampus } from '../../session/session-context';
import { IconButton } from './icon-button';
import { PointPickerMap } from './point-picker-map';
import { StopEditor } from './stop-editor';
import { buildStopValues, CATEGORY_LABELS, formatPosition, parseStopValues, useStopForm } from './stop-form';

/** `onEdit` receives no stop for a new one. */
function StopList({ onEdit }: { onEdit: (stop?: Stop) => void }): ReactElement {
  const { stops } = useCampus();
  const [filter, setFilter] = useState('');
  const matchingStops = stops.filter(({ name, aliases }) =>
    [name, ...aliases].some((text) => text.toLowerCase().includes(filter.trim().toLowerCase())),
  );

  return (
    <Section
      title={formatCount(stops.length, 'stop')}
      actions={
        <Button leftSection={<Plus size={16} />} onClick={() => onEdit()}>
          Add stop
        </Button>
      }
    >
      <TextInput
        aria-label="Find a stop"
        placeholder="Find a stop, or pick it on the map"
        variant="filled"
        value={filter}
        onChange={(event) => setFilter(event.currentTarget.value)}
      />
      {matchingStops.length === 0 && <Text c="dimmed">No stop has that name.</Text>}
      <Box mah="max(320px, calc(100dvh - 300px))" style={{ overflowY: 'auto' }}>
        <RowList label="Stops">
          {matchingStops.map((stop) => (
            <ListRow
              key={stop.id}
              title={stop.name}
              subtitle={[CATEGORY_LABELS[stop.category], ...stop.aliases].join(' · ')}
              trailing={<IconButton icon={Pencil} label={`Edit ${stop.name}`} onClick={() => onEdit(stop)} />}
            />
          ))}
        </RowList>
      </Box>
    </Section>
  );
}

export function StopsTab(): ReactElement {
  const { stops } = useCampus();
  const form = useStopForm();
  const [editor, setEditor] = useState<{ stop?: Stop } | null>(null);
  const { data: position } = coordinatesSchema.safeParse(parseStopValues(form.values));

  function openEditor(stop?: Stop): void {
    form.setInitialValues(buildStopValues(stop));
    form.reset();
    setEditor({ stop });
  }

  function handlePick(point: Coordinates): void {
    if (editor) form.setValues(formatPosition(point));
    else openEditor(findNearestStop(stops, point) ?? undefined);
  }

  return (
    <RecordColumns
      aside={
        editor ? (
          <StopEditor form={form} stop={editor.stop} onClose={() => setEditor(null)} />
        ) : (
          <StopList onEdit={openEditor} />
        )
      }
    >
      <PointPickerMap label="Map of the stops" focus={editor?.stop} onPick={handlePick}>
        {editor && position && <WaypointMarker position={position} title={form.values.name} kind="pickup" />}
      </PointPickerMap>
    </RecordColumns>
  );
}
