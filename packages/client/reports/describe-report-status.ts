import type { OwnReport } from '@campus-ride/domain/incidents/schemas';
import type { Tone } from '@campus-ride/ui/theme/tones';

export function describeReportStatus({ status, replies }: OwnReport): { label: string; tone: Tone } {
  if (status === 'resolved') return { label: 'Closed', tone: 'neutral' };
  if (replies.length > 0) return { label: 'Replied', tone: 'primary' };
  return { label: status === 'acknowledged' ? 'Seen' : 'Sent', tone: 'warning' };
}
