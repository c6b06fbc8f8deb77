import { NativeSelect, SegmentedControl } from '@mantine/core';
import type { ReactElement } from 'react';
import { useIsPhone } from './use-is-phone';

interface PageTabsProps {
  /** Each tab by its value. */
  tabs: Record<string, { label: string }>;
  value: string;
  onChange: (value: string) => void;
}

export function PageTabs({ tabs, value, onChange }: PageTabsProps): ReactElement {
  const data = Object.entries(tabs).map(([tab, { label }]) => ({ value: tab, label }));

  return useIsPhone() ? (
    <NativeSelect
      aria-label="Section"
      variant="filled"
      data={data}
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  ) : (
    <SegmentedControl aria-label="Section" data={data} value={value} onChange={onChange} />
  );
}
