import type { RequestInput } from '../route-table.ts';
import type { Scenario } from '../scenario.ts';

/**
 * Who may call a console route.
 * - `anyStaff` returns data of the caller's own campuses.
 * - `dispatcher` and `admin` are the lowest role allowed. They name a campus or one of its records, which is reported
 *   as missing to another campus's staff.
 */
export type ConsoleRule = 'public' | 'anyStaff' | 'dispatcher' | 'admin';

/** `:campusId` defaults to the scenario's campus, and `:id` is the input's `id`. */
export type ConsoleRow = [route: string, rule: ConsoleRule, buildInput?: (scenario: Scenario) => RequestInput];

export const REASON = 'Asked by phone';
