import { formatCountdown } from '@campus-ride/client/time/format-countdown';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { calculateSecondsUntil, SECOND_MS } from '@campus-ride/domain/time/durations';
import { Banner } from '@campus-ride/ui/components/states/banner';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

interface WaitTimerProps {
  arrivedAt: string;
  noShowAllowedAt: string | null;
}

function formatNoShowMessage(noShowAllowedAt: string | null, now: Date): string {
  if (noShowAllowedAt === null) return 'The rider hasn’t been told yet. The no-show timer starts when they are.';

  const remainingSeconds = calculateSecondsUntil(new Date(noShowAllowedAt), now);
  if (remainingSeconds === 0) return 'Try to reach them before you report a no-show';
  return `You can report a no-show in ${formatCountdown(remainingSeconds)}`;
}

export function WaitTimer({ arrivedAt, noShowAllowedAt }: WaitTimerProps): ReactElement {
  const now = useServerTime();
  const waitedSeconds = Math.max(0, Math.floor((now.getTime() - Date.parse(arrivedAt)) / SECOND_MS));
  const message = formatNoShowMessage(noShowAllowedAt, now);

  return <Banner icon={Timer} title={`Waiting ${formatCountdown(waitedSeconds)}`} message={message} />;
}
