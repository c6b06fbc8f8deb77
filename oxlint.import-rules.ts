import { readdirSync } from 'node:fs';

// In each list of layers, the lowest is first. A feature imports only from lower layers, so features form no cycle.

const SERVER_LAYERS = [
  ['call-records', 'deployment', 'earnings', 'payment-records', 'routing', 'sms', 'wallet-records'],
  ['campuses', 'notifications', 'pass-records'],
  ['audit-log', 'auth', 'debt-records'],
  ['data-export', 'drivers', 'pins', 'staff'],
  ['announcements', 'booking-records'],
  ['calendar-records', 'calls', 'ledger', 'quotes', 'reports', 'rides'],
  ['driver-state', 'incident-records', 'ranking', 'refunds', 'saved-trips'],
  ['ride-checks', 'user-socket', 'wallet'],
  ['group-records', 'passes', 'tracking'],
  ['debts', 'guest-sms', 'incidents', 'offers', 'payments'],
  ['bookings', 'chargebacks', 'payouts', 'ride-monitoring', 'sos'],
  ['cash', 'gateway-webhooks', 'groups', 'messages', 'routines'],
  ['driver-actions', 'service-calendar', 'support'],
  ['booking-management', 'driver-management', 'live', 'money-management', 'profile', 'road-closures'],
  ['account-management', 'campus-management', 'staff-bookings'],
  ['legal-pages'],
];

const RIDER_LAYERS = [
  ['auth', 'dismissals', 'drivers', 'help', 'off-campus', 'profile', 'service-calendar', 'tracking', 'trip-plan'],
  ['bookings', 'pins'],
  ['calls', 'campuses', 'guests', 'messages', 'payments', 'ride-checks', 'stops'],
  ['debts', 'passes'],
  ['wallet'],
  ['groups', 'routines', 'saved-trips'],
  ['action-items', 'receipts', 'trip-options'],
  ['home', 'rides'],
  ['navigation'],
];

const DRIVER_LAYERS = [
  ['auth', 'driver-state', 'payouts', 'reports'],
  ['earnings', 'help', 'messages', 'position', 'profile'],
  ['cash', 'duty', 'waypoints'],
  ['offers'],
  ['drive'],
  ['navigation'],
];

const CONSOLE_LAYERS = [
  ['audit-log', 'campus', 'drivers', 'incident-status', 'money', 'new-booking', 'reports', 'sign-in', 'staff'],
  ['rides'],
  ['incidents', 'live', 'riders'],
  ['search'],
];

const ALLOWED_WORKSPACE_IMPORTS = {
  'packages/domain': [],
  'packages/ui': ['packages/domain'],
  'packages/client': ['packages/domain', 'packages/ui'],
  'apps/server': ['packages/domain'],
  'apps/rider': ['packages/domain', 'packages/ui', 'packages/client'],
  'apps/console': ['packages/domain', 'packages/ui', 'packages/client'],
  'apps/driver': ['packages/domain', 'packages/ui', 'packages/client'],
};

const VAGUE_NAME_PATTERN = {
  regex: '^(\\.|@campus-ride/).*\\b(utils|helpers)\\b',
  message: 'Name a module after its job.',
};

function createWorkspacePattern(workspace: string) {
  const allowed = ALLOWED_WORKSPACE_IMPORTS[workspace];
  const forbiddenNames = Object.keys(ALLOWED_WORKSPACE_IMPORTS)
    .filter((other) => other !== workspace && !allowed.includes(other))
    .map((other) => other.split('/')[1]);
  const packageRegex = `@campus-ride/(${[...forbiddenNames, 'test-support'].join('|')})/`;
  const pathRegex = '(\\.\\./)+(dev|test|bench|apps|packages|domain|ui|client|(server|rider|driver|console)/src)/';
  return {
    regex: `^(${packageRegex}|${pathRegex})`,
    message: `${workspace} may import only from [${allowed.join(', ')}].`,
  };
}

/** A later override replaces the patterns of an earlier one, so each lists all that apply to its directory. */
function createOverride(directory: string, patterns: object[]) {
  return {
    files: [`${directory}/**`],
    excludeFiles: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: [VAGUE_NAME_PATTERN, ...patterns] }] },
  };
}

function createLayerOverrides(workspace: string, layers: string[][]) {
  const featuresDirectory = `${workspace}/src/features`;
  const features = readdirSync(new URL(featuresDirectory, import.meta.url));

  return features.map((feature) => {
    const layerIndex = layers.findIndex((layer) => layer.includes(feature));
    const allowed = [feature, ...layers.slice(0, Math.max(layerIndex, 0)).flat()];
    const layerPattern = {
      regex: `^(\\.\\./)+(${features.filter((other) => !allowed.includes(other)).join('|')})/`,
      message: `${feature} may import only from features in lower layers.`,
    };
    return createOverride(`${featuresDirectory}/${feature}`, [createWorkspacePattern(workspace), layerPattern]);
  });
}

export const importOverrides = [
  createOverride('**', []),
  ...Object.keys(ALLOWED_WORKSPACE_IMPORTS).map((workspace) =>
    createOverride(workspace, [createWorkspacePattern(workspace)]),
  ),
  ...createLayerOverrides('apps/server', SERVER_LAYERS),
  ...createLayerOverrides('apps/rider', RIDER_LAYERS),
  ...createLayerOverrides('apps/driver', DRIVER_LAYERS),
  ...createLayerOverrides('apps/console', CONSOLE_LAYERS),
];
