import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

export const sendDeferredSosJob = defineJob({
  name: 'send-deferred-sos',
  payloadSchema: z.object({ actorId: idSchema, eventId: idSchema }),
});
