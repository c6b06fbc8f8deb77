import { getDeploymentEndpoint } from '@campus-ride/domain/deployment/endpoints';
import { useApiQuery } from '../../api/use-api-query';

/** False until the server has said that it has a payment gateway. */
export function useHasMobileMoney(): boolean {
  return useApiQuery(getDeploymentEndpoint, {}).data?.features.hasMobileMoney ?? false;
}
