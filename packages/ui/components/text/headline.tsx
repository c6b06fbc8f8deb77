import type { ReactElement } from 'react';
import { LiveRegion } from '../../feedback/live-region';
import { spacing } from '../../theme/tokens';
import { Text } from './text';

interface HeadlineProps {
  title: string;
  subtitle?: string | null;
  /** `heading` leads a sheet and `title` leads a page. */
  variant?: 'heading' | 'title';
}

/** The current status in the user's words. Screen readers announce each change of `title`. */
export function Headline({ title, subtitle, variant = 'heading' }: HeadlineProps): ReactElement {
  const isPageTitle = variant === 'title';

  return (
    <LiveRegion announcement={title} style={{ gap: isPageTitle ? spacing.sm : spacing.xxs }}>
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant={isPageTitle ? 'body' : 'caption'} color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </LiveRegion>
  );
}
