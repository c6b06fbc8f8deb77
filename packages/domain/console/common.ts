import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { reasonSchema } from '../corrections/schemas.ts';

/** The server's access control responds with NOT_FOUND unless `campusId` is one of the staff member's campuses. */
export const campusParamsSchema = z.object({ campusId: idSchema });

export const reasonBodySchema = z.object({ reason: reasonSchema });

/** The client generates `id` and repeats it in each retry, so that the change is applied once. */
export const idempotentBodySchema = reasonBodySchema.extend({ id: idSchema });
