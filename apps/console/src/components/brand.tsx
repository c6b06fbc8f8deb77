import { Group, Text } from '@mantine/core';
import { MapPin } from 'lucide-react';
import type { ReactElement } from 'react';
import classes from './brand.module.css';

/** For the brand's deep green surface. */
export function BrandName(): ReactElement {
  return (
    <Group gap={8} wrap="nowrap">
      <MapPin size={22} color="var(--color-accent)" />
      <Text c="var(--color-onBrandSurface)" size="lg" fw={600}>
        Campus Ride
      </Text>
    </Group>
  );
}

export function KenteStrip(): ReactElement {
  return <div className={classes.kenteStrip} />;
}
