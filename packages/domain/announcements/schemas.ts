import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createTextSchema } from '../text/text-schema.ts';

const MAX_MESSAGE_LENGTH = 200;

export const announcementMessageSchema = createTextSchema(MAX_MESSAGE_LENGTH);

export const audienceSchema = z.enum(['everyone', 'riders', 'drivers']);
export type Audience = z.infer<typeof audienceSchema>;

export const announcementSchema = z.object({ id: idSchema, message: z.string(), endsAt: timestampSchema });
export type Announcement = z.infer<typeof announcementSchema>;
