import { Text } from '@mantine/core';
import { WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { convertToServerTime, useServerTime } from '../api/server-clock';
import { formatAge } from '../components/format-duration';
import { ShellBanner } from '../components/shell-banner';

/** `lastContactAtMs` is by this device's clock, and 0 if there has been no contact. */
export function ConnectionBanner({ lastContactAtMs }: { lastContactAtMs: number }): ReactElement {
  const now = useServerTime();
  const age = formatAge(convertToServerTime(lastContactAtMs).toISOString(), now);

  return (
    <ShellBanner icon={WifiOff} tone="warning">
      <Text span inherit role="alert" fw={600}>
        Connection lost. A new SOS won’t show here.
      </Text>
      {lastContactAtMs > 0 && ` What you see is ${age} old.`} We keep trying to reconnect.
    </ShellBanner>
  );
}
