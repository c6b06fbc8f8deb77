import type { ProblemCategory, RiderReportCategory } from './schemas.ts';

export type ReportCategory = ProblemCategory | RiderReportCategory;

export const REPORT_CATEGORY_LABELS: Record<ReportCategory, string> = {
  lostItem: 'Lost item',
  fare: 'Fare or payment',
  driver: 'Driver or car',
  behaviour: 'Rider’s behaviour',
  damage: 'Damage or mess',
  safety: 'Safety',
  other: 'Something else',
};
