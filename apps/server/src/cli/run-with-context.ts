import type { CoreContext } from '../context.ts';

/** Connects to the database for the duration of `operation`. A command that never calls it needs no database. */
export type RunWithContext = <Result>(operation: (context: CoreContext) => Promise<Result>) => Promise<Result>;
