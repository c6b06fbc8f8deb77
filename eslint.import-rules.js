import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';

// In each list of layers, the lowest is first. A feature imports only from lower layers, so features form no cycle.

const SERVER_LAYERS = [
  ['earnings', 'reports', 'routing', 'sms', 'wallet-records'],
  ['auth', 'campuses', 'notifications', 'pass-records'],
  ['drivers', 'pins'],
  ['booking-records'],
  ['calls', 'ledger', 'quotes', 'rides'],
  ['driver-state', 'ranking', 'refunds', 'saved-trips', 'tracking'],
  ['sos', 'user-socket', 'wallet'],
  ['group-records', 'passes'],
  ['offers', 'payments'],
  ['bookings', 'ride-monitoring'],
  ['cash', 'groups', 'routines'],
  ['driver-actions', 'profile'],
  ['operator'],
];

const RIDER_LAYERS = [
  ['auth', 'campuses', 'drivers', 'idempotency', 'off-campus', 'tracking', 'trip-plan'],
  ['bookings', 'pins'],
  ['calls', 'payments', 'stops'],
  ['passes'],
  ['profile', 'wallet'],
  ['groups', 'routines', 'saved-trips'],
  ['home', 'receipts', 'trip-options'],
  ['navigation', 'rides'],
];

const DRIVER_LAYERS = [
  ['auth', 'driver-state', 'earnings'],
  ['cash', 'position', 'profile'],
  ['duty', 'offers', 'waypoints'],
  ['drive'],
  ['navigation'],
];

const ALLOWED_WORKSPACE_IMPORTS = {
  'packages/domain': [],
  'packages/ui': ['packages/domain'],
  'packages/client': ['packages/domain', 'packages/ui'],
  'apps/server': ['packages/domain'],
  'apps/rider': ['packages/domain', 'packages/ui', 'packages/client'],
  'apps/driver': ['packages/domain', 'packages/ui', 'packages/client'],
};

function createLayerZones(featuresDirectory, layers) {
  return layers.flatMap((features, layerIndex) =>
    features.map((feature) => ({
      target: `${featuresDirectory}/${feature}`,
      from: featuresDirectory,
      except: [feature, ...layers.slice(0, layerIndex).flat()],
      message: `${feature} may import only from features in lower layers.`,
    })),
  );
}

function createWorkspaceZones() {
  const workspaces = Object.keys(ALLOWED_WORKSPACE_IMPORTS);
  return Object.entries(ALLOWED_WORKSPACE_IMPORTS).map(([target, allowed]) => ({
    target,
    from: [
      'dev',
      'test',
      'bench',
      ...workspaces.filter((workspace) => workspace !== target && !allowed.includes(workspace)),
    ],
    message: `${target} may import only from [${allowed.join(', ')}].`,
  }));
}

export const importRules = [
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      'import-x/no-cycle': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        { groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'], alphabetize: { order: 'asc' } },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(\\.|@campus-ride/).*\\b(utils|helpers)\\b', message: 'Name a module after its job.' }],
        },
      ],
    },
  },
  {
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...createWorkspaceZones(),
            ...createLayerZones('apps/server/src/features', SERVER_LAYERS),
            ...createLayerZones('apps/rider/src/features', RIDER_LAYERS),
            ...createLayerZones('apps/driver/src/features', DRIVER_LAYERS),
          ],
        },
      ],
    },
  },
];
