import type { ReactElement } from 'react';
import { SkeletonGroup, SkeletonRows } from './skeleton';

interface ListSkeletonProps {
  accessibilityLabel: string;
  rowCount: number;
}

/** The loading state of a list of `ListRow`s. */
export function ListSkeleton({ accessibilityLabel, rowCount }: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup accessibilityLabel={accessibilityLabel}>
      <SkeletonRows rowCount={rowCount} />
    </SkeletonGroup>
  );
}
