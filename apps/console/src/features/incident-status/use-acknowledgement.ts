import { acknowledgeIncidentEndpoint } from '@campus-ride/domain/console/incidents';
import { notifications } from '@mantine/notifications';
import { getChangeErrorMessage } from '../../api/get-error-message';
import { useApiMutation } from '../../api/use-api-mutation';

export function useAcknowledgement(): { acknowledgeIncident: (id: string) => void; isPending: boolean } {
  const { mutate, isPending } = useApiMutation(acknowledgeIncidentEndpoint);

  function acknowledgeIncident(id: string): void {
    mutate(
      { params: { id } },
      { onError: (error) => notifications.show({ color: 'danger', message: getChangeErrorMessage(error) }) },
    );
  }

  return { acknowledgeIncident, isPending };
}
