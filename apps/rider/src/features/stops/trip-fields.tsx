import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { getFieldColors } from '@campus-ride/ui/components/inputs/field-colors';
import { Text } from '@campus-ride/ui/components/text/text';
import { WaypointSymbol } from '@campus-ride/ui/components/trips/waypoint-symbol';
import { maxFontScale, noOutline, radius, screenPadding, size, spacing } from '@campus-ride/ui/theme/tokens';
import { typography } from '@campus-ride/ui/theme/typography';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

const MAX_QUERY_LENGTH = 40;

const FIELD_TEXTS: Record<WaypointKind, { label: string; placeholder: string }> = {
  pickup: { label: 'Pickup', placeholder: 'Where from?' },
  dropOff: { label: 'Destination', placeholder: 'Where to?' },
};

interface SearchProps {
  query: string;
  onQueryChange: (query: string) => void;
  onSubmit: () => void;
}

interface FieldProps {
  field: WaypointKind;
  location: TripLocation | null;
}

interface TripFieldsProps extends SearchProps {
  locations: Record<WaypointKind, TripLocation | null>;
  activeField: WaypointKind;
  pickupDetail: string | null;
  onActivate: (field: WaypointKind) => void;
}

export function TripFields({
  locations,
  activeField,
  pickupDetail,
  onActivate,
  ...searchProps
}: TripFieldsProps): ReactElement {
  const { colors } = useTheme();

  function renderField(field: WaypointKind, detail: string | null): ReactElement {
    const fieldProps = { field, location: locations[field] };
    if (field === activeField) return <SearchField {...fieldProps} {...searchProps} />;
    return <InactiveField {...fieldProps} detail={detail} onPress={() => onActivate(field)} />;
  }

  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceMuted }]}>
      <View style={styles.symbols}>
        <WaypointSymbol kind="pickup" />
        <View style={[styles.connector, { backgroundColor: colors.borderStrong }]} />
        <WaypointSymbol kind="dropOff" />
      </View>
      <View style={styles.fill}>
        {renderField('pickup', pickupDetail)}
        {renderField('dropOff', null)}
      </View>
    </View>
  );
}

function SearchField({ field, location, query, onQueryChange, onSubmit }: FieldProps & SearchProps): ReactElement {
  const { colors } = useTheme();
  const { label, placeholder } = FIELD_TEXTS[field];

  return (
    <View style={[styles.field, getFieldColors(colors, { isFocused: true, hasError: false })]}>
      <TextInput
        aria-label={label}
        placeholder={location?.name ?? placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={query}
        onChangeText={onQueryChange}
        onSubmitEditing={onSubmit}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.input, { color: colors.text }]}
      />
      {query ? (
        <IconButton
          icon={CircleX}
          color="textSecondary"
          accessibilityLabel="Clear search"
          onPress={() => onQueryChange('')}
        />
      ) : null}
    </View>
  );
}

function InactiveField({
  field,
  location,
  detail,
  onPress,
}: FieldProps & { detail: string | null; onPress: () => void }): ReactElement {
  const { label, placeholder } = FIELD_TEXTS[field];
  const text = location?.name ?? placeholder;
  const { isNarrow } = useLayout();

  return (
    <Touchable
      accessibilityLabel={[`${label}: ${text}`, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.field, styles.inactiveField]}
    >
      <Text
        variant={location ? 'label' : 'body'}
        color={location ? 'text' : 'textSecondary'}
        numberOfLines={isNarrow ? 1 : 2}
        style={styles.fill}
      >
        {text}
      </Text>
      {detail && !isNarrow ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: screenPadding,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
  },
  symbols: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  connector: { flex: 1, width: 2, opacity: 0.45 },
  fill: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: spacing.md,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  inactiveField: { gap: spacing.sm, paddingRight: spacing.md, paddingVertical: spacing.xs },
  detail: { maxWidth: '45%' },
  // The field's border is the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.minTouchTarget,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    ...noOutline,
  },
});
