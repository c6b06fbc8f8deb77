import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

export const escalateIncidentJob = defineJob({
  name: 'escalate-incident',
  payloadSchema: z.object({ incidentId: idSchema, stepId: idSchema }),
  isUrgent: true,
});
