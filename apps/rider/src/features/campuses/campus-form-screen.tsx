import { useCampusesQuery, useSelectCampusMutation } from '@campus-ride/client/campuses/queries';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { useProfile } from '@campus-ride/client/profile/use-profile';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import type { CampusSummary } from '@campus-ride/domain/campuses/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Card } from '@campus-ride/ui/components/containers/card';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import School from 'lucide-react-native/icons/school';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CampusDetails } from './campus-details';

interface CampusFormScreenProps {
  heading: ReactNode;
  submitLabel: string;
  secondaryAction?: ReactNode;
  /** Called by the back button and after a save. The first run has neither. */
  onClose?: () => void;
}

export function CampusFormScreen({
  heading,
  submitLabel,
  secondaryAction,
  onClose,
}: CampusFormScreenProps): ReactElement {
  const campusesQuery = useCampusesQuery();
  const selectCampusMutation = useSelectCampusMutation();
  const [selectedId, setSelectedId] = useState(useProfile().campusId);
  const campuses = campusesQuery.data ?? [];
  const selectedCampus = campuses.length === 1 ? campuses[0] : campuses.find(({ id }) => id === selectedId);

  const footer = (
    <>
      {selectCampusMutation.error && <Banner tone="danger" title={getErrorMessage(selectCampusMutation.error)} />}
      {campuses.length > 0 && (
        <Button
          label={submitLabel}
          isLoading={selectCampusMutation.isPending}
          disabledReason={selectedCampus ? null : 'Pick your campus first.'}
          onPress={() => selectedCampus && selectCampusMutation.mutate(selectedCampus.id, { onSuccess: onClose })}
        />
      )}
      {secondaryAction}
    </>
  );

  return (
    <Screen navigation={onClose && 'back'} onNavigate={onClose} onRefresh={campusesQuery.refetch} footer={footer}>
      {heading}
      <CampusList query={campusesQuery} selectedId={selectedCampus?.id} onSelect={setSelectedId} />
    </Screen>
  );
}

interface CampusListProps {
  query: UseQueryResult<CampusSummary[]>;
  selectedId: string | undefined;
  onSelect: (campusId: string) => void;
}

function CampusList({ query, selectedId, onSelect }: CampusListProps): ReactElement {
  if (!query.data)
    return (
      <QueryFallback query={query} skeleton={<ListSkeleton accessibilityLabel="Loading campuses" rowCount={2} />} />
    );
  if (query.data.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title="No campus is open yet"
        message="Campus Ride isn’t running anywhere right now."
        action={{ label: 'Check again', onPress: () => void query.refetch() }}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Campus" style={styles.list}>
      {query.data.map(({ id, name, stopCount }) => (
        <Card key={id} style={styles.card}>
          <View style={styles.row}>
            <ListRow
              icon={School}
              iconTone={id === selectedId ? 'primary' : 'neutral'}
              title={name}
              subtitle={formatCount(stopCount, 'stop')}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          </View>
          {/* Only the selected campus is downloaded. */}
          {id === selectedId && <CampusDetails campusId={id} />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
