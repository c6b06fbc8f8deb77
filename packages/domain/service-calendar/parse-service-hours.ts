import { z } from 'zod';
import { DAYS_PER_WEEK, WEEKDAY_NAMES } from '../time/calendar-dates.ts';
import { parseTimeOfDay } from '../time/parse-time-of-day.ts';
import type { ServicePeriod } from './schemas.ts';

const MAX_RULE_COUNT = 28;
const MAX_RULE_LENGTH = 100;
const RULE_PATTERN = /^(?<days>[a-z][a-z,\- ]*):? (?<opensAt>\d[^-]*)-(?<closesAt>[^-]+)$/;
const MIN_DAY_NAME_LENGTH = 3;

/** Returns -1 unless `text` is a weekday's name or an abbreviation of it. */
function findWeekdayIndex(text: string): number {
  if (text.length < MIN_DAY_NAME_LENGTH) return -1;
  return WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(text));
}

/** Parses `mon`, `mon-fri`, `fri-mon` or `daily`. Returns an empty array for any other text. */
function parseWeekdayRange(text: string): number[] {
  const [firstName = '', lastName = firstName, ...extraNames] = (text === 'daily' ? 'mon-sun' : text).split('-');
  const firstIndex = findWeekdayIndex(firstName);
  const lastIndex = findWeekdayIndex(lastName);
  if (firstIndex < 0 || lastIndex < 0 || extraNames.length > 0) return [];

  const dayCount = ((lastIndex - firstIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length: dayCount }, (_, offset) => ((firstIndex + offset) % DAYS_PER_WEEK) + 1);
}

function parseRule(text: string): ServicePeriod[] | null {
  const normalizedText = text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–—] ?| to /g, '-');
  const parts = RULE_PATTERN.exec(normalizedText)?.groups;
  if (!parts?.days || !parts.opensAt || !parts.closesAt) return null;

  const weekdayRanges = parts.days.split(/[, ]/).filter(Boolean).map(parseWeekdayRange);
  const opensAt = parseTimeOfDay(parts.opensAt);
  const closesAt = parts.closesAt === '24:00' ? '00:00' : parseTimeOfDay(parts.closesAt);
  if (!opensAt || !closesAt || weekdayRanges.some((weekdays) => weekdays.length === 0)) return null;
  return weekdayRanges.flat().map((weekday) => ({ weekday, opensAt, closesAt }));
}

const ruleSchema = z
  .string()
  .max(MAX_RULE_LENGTH)
  .transform((text, context) => {
    const periods = parseRule(text);
    if (periods) return periods;
    context.addIssue(`must be days and times such as "Mon-Fri 06:00-22:00", received ${JSON.stringify(text)}`);
    return z.NEVER;
  });

/** Parses rules such as `Mon-Fri 06:00-22:00` and `Sat,Sun 8am-2am`. No rules means always open. */
export const serviceHoursRulesSchema = z
  .array(ruleSchema)
  .max(MAX_RULE_COUNT)
  .transform((rules) => rules.flat());
