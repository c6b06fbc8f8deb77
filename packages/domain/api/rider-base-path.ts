/**
 * The path of the rider web app, and its manifest's scope. A browser does not offer to install an app whose URLs are
 * in an installed app's scope, so the root would exclude the driver app.
 */
export const RIDER_BASE_PATH = '/rider';
