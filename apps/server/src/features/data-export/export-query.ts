import type { Tables } from '../../database/schema.ts';

/** Each query names its columns, so that a token, a staff note or another person's data is never exported by default. */
export type ExportQueries = Partial<Record<keyof Tables, { execute(): Promise<object[]> }>>;
