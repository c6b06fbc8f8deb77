import type { TestApp } from '../create-test-app.ts';
import { renderApp, type RenderAppOptions } from './render-app';

/** Returns the fake device. */
export function renderRiderApp(app: TestApp, options?: RenderAppOptions) {
  return renderApp({ routeDirectory: 'apps/rider/src/app' }, app, options);
}
