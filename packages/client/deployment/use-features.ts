import type { Features } from '@campus-ride/domain/deployment/schemas';
import { useDeploymentQuery } from './queries';

// Until the deployment has loaded, nothing is hidden. The server refuses a feature that is off with its own error code.
const DEFAULT_FEATURES: Features = { hasMobileMoney: true, hasCalls: true };

export function useFeatures(): Features {
  return useDeploymentQuery().data?.features ?? DEFAULT_FEATURES;
}
