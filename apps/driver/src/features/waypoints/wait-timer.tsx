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

export function WaitTimer({ arrivedAt, noShowAllowedAt }: WaitTimerProps): ReactElement {
  const now = useServerTime();
  const waitedSeconds = Math.max(0, Math.floor((now.getTime() - Date.parse(arrivedAt)) / SECOND_MS));
  const remainingSeconds = noShowAllowedAt === null ? 0 : calculateSecondsUntil(new Date(noShowAllowedAt), now);
  const message =
    remainingSeconds > 0
      ? `You can report a no-show in ${formatCountdown(remainingSeconds)}`
      : 'Try calling before you report a no-show';

  return <Banner icon={Timer} title={`Waiting ${formatCountdown(waitedSeconds)}`} message={message} />;
}
