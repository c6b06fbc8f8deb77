import { useIsConnected } from '@campus-ride/client/connection/use-connection-status';
import { Headline } from '@campus-ride/ui/components/text/headline';
import type { ReactElement } from 'react';

interface LiveHeadlineProps {
  title: string;
  subtitle: string;
  /** The part of `subtitle` that stays true without a connection. */
  detail?: string;
}

/** A headline that states a ride's status. Without a connection, it presents that status as the last one known. */
export function LiveHeadline({ title, subtitle, detail }: LiveHeadlineProps): ReactElement {
  const isConnected = useIsConnected();

  if (isConnected) return <Headline title={title} subtitle={subtitle} />;
  return (
    <Headline title="Waiting for an update" subtitle={[`Last we heard: ${title}`, detail].filter(Boolean).join('\n')} />
  );
}
