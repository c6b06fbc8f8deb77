import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { Text } from '@campus-ride/ui/components/text/text';
import { KeyboardAvoidingView } from '@campus-ride/ui/layout/keyboard-views';
import { screenPadding, spacing } from '@campus-ride/ui/theme/tokens';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import type { LocationOption } from './location-options';
import { LocationRow } from './location-row';
import type { LocationItem } from './use-location-items';

const INITIAL_ROW_COUNT = 14;

interface LocationListProps {
  items: LocationItem[];
  header: ReactElement;
  emptyState: ReactElement;
  formatDetail: (option: LocationOption) => string | null;
  onSelect: (location: TripLocation) => void;
  /** The list returns to its top when this changes. */
  scrollKey: string;
}

export function LocationList({
  items,
  header,
  emptyState,
  formatDetail,
  onSelect,
  scrollKey,
}: LocationListProps): ReactElement {
  const listRef = useRef<FlatList<LocationItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  function renderItem({ item, index }: ListRenderItemInfo<LocationItem>): ReactElement {
    if (item.type === 'header') {
      return (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.sectionTitle}>
          {item.title}
        </Text>
      );
    }
    return (
      <LocationRow
        option={item.option}
        ranges={item.ranges}
        detail={formatDetail(item.option)}
        hasDivider={items[index + 1]?.type === 'option'}
        onPress={() => onSelect(item.option.location)}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        initialNumToRender={INITIAL_ROW_COUNT}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: screenPadding, paddingBottom: spacing.lg },
  sectionTitle: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
