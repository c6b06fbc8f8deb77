import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

export const endUnansweredCallJob = defineJob({
  name: 'end-unanswered-call',
  payloadSchema: z.object({ callId: idSchema }),
});
