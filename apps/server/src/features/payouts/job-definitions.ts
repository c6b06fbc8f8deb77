import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

export const sendPayoutJob = defineJob({ name: 'send-payout', payloadSchema: z.object({ payoutId: idSchema }) });
