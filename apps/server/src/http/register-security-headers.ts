import helmet from '@fastify/helmet';
import type { FastifyReply } from 'fastify';
import type { AppConfig } from '../context.ts';
import type { App } from './fastify-app.ts';

/** A browser checks the service worker on every visit, and keeps its stored headers while it is unchanged. */
function isUnchangedServiceWorker({ request, statusCode }: FastifyReply): boolean {
  return request.headers['service-worker'] === 'script' && statusCode === 304;
}

export async function registerSecurityHeaders(app: App, config: AppConfig): Promise<void> {
  await app.register(helmet, {
    global: false,
    // Only Internet Explorer and Adobe's plug-ins read these.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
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
  app.addHook('onSend', (request, reply, payload, done) => {
    if (request.routeOptions.url?.startsWith('/api/')) {
      reply.header('x-content-type-options', 'nosniff');
    } else if (!isUnchangedServiceWorker(reply)) {
      reply.helmet();
      // Chromium otherwise adds three client hint headers, which the server never reads, to each of a page's requests.
      reply.header('permissions-policy', 'ch-ua=(), ch-ua-mobile=(), ch-ua-platform=()');
    }
    done(null, payload);
  });
}
