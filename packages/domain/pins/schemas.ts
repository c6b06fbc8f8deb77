import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';
import { createTextSchema } from '../text/text-schema.ts';

export const MAX_PIN_LABEL_LENGTH = 40;
export const MAX_PIN_COUNT = 50;

export const pinLabelSchema = createTextSchema(MAX_PIN_LABEL_LENGTH);

export const pinSchema = coordinatesSchema.extend({ id: idSchema, campusId: idSchema, label: z.string() });
export type Pin = z.infer<typeof pinSchema>;

export const pinRequestSchema = pinSchema.extend({ label: pinLabelSchema });
