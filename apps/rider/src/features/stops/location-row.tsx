import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Text } from '@campus-ride/ui/components/text/text';
import type { ReactElement } from 'react';
import type { LocationOption } from './location-options';
import { splitName } from './search-names';

interface LocationRowProps {
  option: LocationOption;
  /** The parts of the name to highlight. */
  ranges?: readonly number[];
  detail?: string | null;
  hasDivider: boolean;
  onPress: () => void;
}

export function LocationRow({ option, ranges = [], detail, hasDivider, onPress }: LocationRowProps): ReactElement {
  const { name, description, icon } = option;
  const highlightedName = splitName(name, ranges).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} variant="label" color="primary">
        {part}
      </Text>
    ),
  );

  return (
    <ListRow
      icon={icon}
      title={name}
      titleContent={highlightedName}
      subtitle={description}
      trailing={
        detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null
      }
      accessibilityLabel={[name, description, detail].filter(Boolean).join(', ')}
      hasDivider={hasDivider}
      onPress={onPress}
    />
  );
}
