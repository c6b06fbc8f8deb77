import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { formatDocumentWarning, listDocumentWarnings } from '@campus-ride/domain/drivers/documents';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Banner } from '@campus-ride/ui/components/states/banner';
import type { ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';

export function DocumentBanners(): ReactElement[] {
  const { documents } = useDriverState();
  const now = useServerTime(MINUTE_MS);

  return listDocumentWarnings(documents, now).map((warning) => (
    <Banner
      key={warning.kind}
      tone={warning.isExpired ? 'danger' : 'warning'}
      title={formatDocumentWarning(warning)}
      message={`Renew it and show your campus operator, ${warning.isExpired ? 'to go on duty again' : 'to keep driving'}.`}
    />
  ));
}
