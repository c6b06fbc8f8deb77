import compress from '@fastify/compress';
import { registerConsoleRoutes } from './console/register-console-routes.ts';
import type { AppContext } from './context.ts';
import { registerAnnouncementRoutes } from './features/announcements/routes.ts';
import { registerAuthRoutes } from './features/auth/routes.ts';
import { registerBookingRoutes } from './features/bookings/routes.ts';
import { registerCallRoutes } from './features/calls/routes.ts';
import { registerCampusRoutes } from './features/campuses/routes.ts';
import { registerDataExportRoutes } from './features/data-export/routes.ts';
import { registerDebtRoutes } from './features/debts/routes.ts';
import { registerDeploymentRoutes } from './features/deployment/routes.ts';
import { registerDriverActionRoutes } from './features/driver-actions/routes.ts';
import { registerDriverStateRoutes } from './features/driver-state/routes.ts';
import { registerDriverRoutes } from './features/drivers/routes.ts';
import { registerEarningsRoutes } from './features/earnings/routes.ts';
import { registerGatewayWebhookRoutes } from './features/gateway-webhooks/routes.ts';
import { registerGroupRoutes } from './features/groups/routes.ts';
import { registerIncidentRoutes } from './features/incidents/routes.ts';
import { registerLegalPageRoutes } from './features/legal-pages/routes.ts';
import { registerMessageRoutes } from './features/messages/routes.ts';
import { registerNotificationRoutes } from './features/notifications/routes.ts';
import { registerPassRoutes } from './features/passes/routes.ts';
import { registerPaymentRoutes } from './features/payments/routes.ts';
import { registerPayoutRoutes } from './features/payouts/routes.ts';
import { registerPinRoutes } from './features/pins/routes.ts';
import { registerProfileRoutes } from './features/profile/routes.ts';
import { registerQuoteRoutes } from './features/quotes/routes.ts';
import { registerRankingRoutes } from './features/ranking/routes.ts';
import { registerRideCheckRoutes } from './features/ride-checks/routes.ts';
import { registerRideRoutes } from './features/rides/routes.ts';
import { registerRoutineRoutes } from './features/routines/routes.ts';
import { registerSavedTripRoutes } from './features/saved-trips/routes.ts';
import { registerServiceCalendarRoutes } from './features/service-calendar/routes.ts';
import { registerSmsRoutes } from './features/sms/routes.ts';
import { registerSosRoutes } from './features/sos/routes.ts';
import { registerTrackingRoutes } from './features/tracking/routes.ts';
import { registerUserSocketRoutes } from './features/user-socket/routes.ts';
import { registerWalletRoutes } from './features/wallet/routes.ts';
import { createFastifyApp, type App } from './http/fastify-app.ts';
import { registerAccessControl } from './http/register-access-control.ts';
import { registerAppVersionCheck } from './http/register-app-version-check.ts';
import { registerRequestRateLimit } from './http/register-request-rate-limit.ts';
import { registerSecurityHeaders } from './http/register-security-headers.ts';
import { registerIdempotencyRoutes } from './idempotency/routes.ts';
import { registerHealthRoutes } from './monitoring/register-health-routes.ts';
import { registerMetrics } from './monitoring/register-metrics.ts';
import { registerPageAssetRoutes } from './pages/routes.ts';
import { registerWebApp } from './web-apps/register-web-app.ts';

const FEATURE_REGISTRARS: ((app: App, context: AppContext) => Promise<void> | void)[] = [
  registerAnnouncementRoutes,
  registerAuthRoutes,
  registerBookingRoutes,
  registerCallRoutes,
  registerCampusRoutes,
  registerConsoleRoutes,
  registerDataExportRoutes,
  registerDebtRoutes,
  registerDeploymentRoutes,
  registerDriverActionRoutes,
  registerDriverRoutes,
  registerDriverStateRoutes,
  registerEarningsRoutes,
  registerGatewayWebhookRoutes,
  registerGroupRoutes,
  registerIdempotencyRoutes,
  registerIncidentRoutes,
  registerLegalPageRoutes,
  registerMessageRoutes,
  registerNotificationRoutes,
  registerPassRoutes,
  registerPaymentRoutes,
  registerPayoutRoutes,
  registerPinRoutes,
  registerProfileRoutes,
  registerQuoteRoutes,
  registerRankingRoutes,
  registerRideCheckRoutes,
  registerRideRoutes,
  registerRoutineRoutes,
  registerSavedTripRoutes,
  registerServiceCalendarRoutes,
  registerSmsRoutes,
  registerSosRoutes,
  registerTrackingRoutes,
  registerUserSocketRoutes,
  registerWalletRoutes,
];

export async function buildApp(context: AppContext): Promise<App> {
  const app = await createFastifyApp(context);
  await app.register(compress, { globalDecompression: false });
  await registerSecurityHeaders(app, context.config);
  registerMetrics(app, context);
  registerAppVersionCheck(app, context.config);
  registerHealthRoutes(app, context);
  await app.register(registerPageAssetRoutes);
  for (const webApp of context.config.webApps) await registerWebApp(app, webApp);

  await app.register(async (featureScope: App) => {
    registerAccessControl(featureScope, context);
    await registerRequestRateLimit(featureScope, context.config);
    for (const registerRoutes of FEATURE_REGISTRARS) await registerRoutes(featureScope, context);
  });
  return app;
}
