import { ApiError } from '@campus-ride/domain/api/api-error';
import formBody from '@fastify/formbody';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { recordGatewayReport } from './gateway-messages.ts';
import { recordDeliveryReport } from './record-delivery-report.ts';
import { DELIVERY_REPORT_PATH, type ReportRequest } from './sms-sender.ts';

async function handleDeliveryReport(context: AppContext, request: ReportRequest): Promise<object> {
  const report = context.smsSender.parseDeliveryReport(request);
  if (!report) throw new ApiError('UNAUTHENTICATED', 'delivery report is malformed or its signature is invalid');

  if ('gatewayMessageId' in report) await recordGatewayReport(context, report);
  else await recordDeliveryReport(context, report);
  return {};
}

/** Kannel reports with a GET, and Africa's Talking with a POST of a form. */
export function registerSmsRoutes(app: App, context: AppContext): void {
  const options = { config: { access: 'public' } } as const;

  app.get(DELIVERY_REPORT_PATH, options, (request) => handleDeliveryReport(context, request));
  app.register(async (scope) => {
    await scope.register(formBody);
    scope.post(`${DELIVERY_REPORT_PATH}/:token`, options, (request) => handleDeliveryReport(context, request));
  });
}
