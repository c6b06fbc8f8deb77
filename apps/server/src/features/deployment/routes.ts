import { getDeploymentEndpoint } from '@campus-ride/domain/deployment/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { getDeployment } from './get-deployment.ts';

export function registerDeploymentRoutes(app: App, context: AppContext): void {
  app.route({ ...getDeploymentEndpoint, handler: () => getDeployment(context) });
}
