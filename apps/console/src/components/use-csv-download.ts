import { notifications } from '@mantine/notifications';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage } from '../api/get-error-message';

interface CsvDownload {
  fileName: string;
  fetchCsv: () => Promise<{ csv: string }>;
}

async function downloadCsv({ fileName, fetchCsv }: CsvDownload): Promise<void> {
  const { csv } = await fetchCsv();
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export function useCsvDownload(): UseMutationResult<void, Error, CsvDownload> {
  return useMutation({
    mutationFn: downloadCsv,
    onError: (error) => notifications.show({ color: 'danger', message: getErrorMessage(error) }),
  });
}
