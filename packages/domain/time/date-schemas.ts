import { z } from 'zod';
import { timestampSchema } from '../api/endpoint.ts';

// A year outside this century is a typing error, and PostgreSQL rejects year 0.
const CENTURY_MESSAGE = 'the year must be from 2000 to 2099';

/** A `YYYY-MM-DD` date that a person entered. */
export const enteredDateSchema = z.iso.date().startsWith('20', CENTURY_MESSAGE);

export const enteredTimestampSchema = timestampSchema.startsWith('20', CENTURY_MESSAGE);
