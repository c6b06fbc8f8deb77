import { z } from 'zod';
import { formatCount } from '../text/format-count.ts';
import { convertToCampusTime, type Instant } from '../time/campus-time.ts';

const EXPIRY_WARNING_DAY_COUNT = 30;

/** Each date is the document's last day of validity. */
export const driverDocumentsSchema = z.object({
  licenseExpiresOn: z.iso.date().nullable(),
  insuranceExpiresOn: z.iso.date().nullable(),
});
type DriverDocuments = z.infer<typeof driverDocumentsSchema>;

interface DocumentWarning {
  kind: 'license' | 'insurance';
  /** 0 on the last day of validity, and negative afterwards. */
  remainingDayCount: number;
  isExpired: boolean;
}

const DOCUMENT_LABELS = { license: 'Licence', insurance: 'Insurance' };

/** The documents that have expired, or will within `EXPIRY_WARNING_DAY_COUNT` days. */
export function listDocumentWarnings(documents: DriverDocuments, now: Instant): DocumentWarning[] {
  const today = convertToCampusTime(now).startOf('day');

  return (['license', 'insurance'] as const).flatMap((kind) => {
    const expiresOn = documents[`${kind}ExpiresOn`];
    if (expiresOn === null) return [];
    const remainingDayCount = convertToCampusTime(expiresOn).diff(today, 'day');
    return remainingDayCount <= EXPIRY_WARNING_DAY_COUNT
      ? { kind, remainingDayCount, isExpired: remainingDayCount < 0 }
      : [];
  });
}

/** For example `Licence expires in 12 days`. */
export function formatDocumentWarning({ kind, remainingDayCount, isExpired }: DocumentWarning): string {
  const label = DOCUMENT_LABELS[kind];
  if (isExpired) return `${label} expired`;
  return remainingDayCount === 0
    ? `${label} expires today`
    : `${label} expires in ${formatCount(remainingDayCount, 'day')}`;
}
