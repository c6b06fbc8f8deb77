import helmet from '@fastify/helmet';
import type { AppConfig } from '../context.ts';
import type { App } from './fastify-app.ts';

export async function registerSecurityHeaders(app: App, config: AppConfig): Promise<void> {
  await app.register(helmet, {
    global: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native Web, expo-font and Mantine insert their style elements at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", ...config.errorReportOrigins],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  // These headers have no effect on JSON, and would be most of the bytes of a typical API response.
  app.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.url?.startsWith('/api/')) reply.header('x-content-type-options', 'nosniff');
    else reply.helmet();
    done();
  });
}
