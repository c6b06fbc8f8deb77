import { idSchema } from '@campus-ride/domain/api/endpoint';
import formBody from '@fastify/formbody';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { selectSosPool } from '../../database/select-sos-pool.ts';
import type { App } from '../../http/fastify-app.ts';
import { createPageErrorHandler } from '../../http/handle-error.ts';
import { sendPage } from '../../pages/send-page.ts';
import { answerRideCheck } from '../ride-checks/answer-ride-check.ts';
import { requestGuestHelp } from '../ride-checks/request-guest-help.ts';
import { findTrackedBooking } from './find-tracked-booking.ts';
import { linkParamsSchema } from './link-token.ts';

const answerFormSchema = z.object({ rideCheckId: idSchema, answer: z.enum(['ok', 'help']) });

/** Adds a form body parser to `scope`. The form posts to the page's own address, which an error page then reloads. */
export async function registerGuestAnswerRoute(scope: App, context: AppContext): Promise<void> {
  await scope.register(formBody);

  scope.route({
    method: 'POST',
    url: '/t/:token',
    config: { access: 'public' },
    schema: { params: linkParamsSchema, body: answerFormSchema },
    errorHandler: createPageErrorHandler('tracking-error'),
    handler: async ({ params: { token }, body: { rideCheckId, answer } }, reply) => {
      const answerContext = answer === 'help' ? selectSosPool(context) : context;
      const trackedBooking = await findTrackedBooking(answerContext, token);
      if (!trackedBooking?.rideCheck) return sendPage(reply.status(404), 'tracking-expired', {});

      const reference = { bookingId: trackedBooking.booking.id, rideCheckId };
      const recordAnswer = answer === 'ok' ? answerRideCheck : requestGuestHelp;
      await runInTransaction(answerContext, (transaction) => recordAnswer(transaction, reference));
      return reply.redirect(`/t/${token}`, 303);
    },
  });
}
