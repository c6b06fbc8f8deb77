import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

const payloadSchema = z.object({ bookingId: z.uuid() });

export const dispatchScheduledBookingJob = defineJob({ name: 'dispatch-scheduled-booking', payloadSchema });

export const continueSearchJob = defineJob({ name: 'continue-driver-search', payloadSchema });

export const warnUnmatchedRiderJob = defineJob({ name: 'warn-unmatched-rider', payloadSchema });
