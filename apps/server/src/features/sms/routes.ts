import { ApiError } from '@campus-ride/domain/api/api-error';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { recordDeliveryReport } from './record-delivery-report.ts';
import { DELIVERY_REPORT_PATH } from './sms-sender.ts';

export function registerSmsRoutes(app: App, context: AppContext): void {
  app.get(DELIVERY_REPORT_PATH, { config: { access: 'public' } }, async ({ query }) => {
    const report = context.smsSender.parseDeliveryReport(query);
    if (!report) throw new ApiError('UNAUTHENTICATED', 'delivery report is malformed or its signature is invalid');

    await recordDeliveryReport(context, report);
    return {};
  });
}
