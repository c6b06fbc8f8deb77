import { createDataExportLinkEndpoint } from '@campus-ride/domain/privacy/endpoints';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../errors/get-error-message';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { openDownload } from './open-download';

export function DownloadDataRow({ hasDivider }: { hasDivider?: boolean }): ReactElement {
  const { api, apiUrl } = useAppRuntime();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { path } = await api.request(createDataExportLinkEndpoint, {});
      await openDownload(apiUrl + path);
    },
    meta: { isSave: false },
  });
  const description = isPending ? 'Getting your file ready…' : 'Your details, rides and payments';

  return (
    <ListRow
      hasChevron
      hasDivider={hasDivider}
      icon={Download}
      title="Download my data"
      subtitle={error ? getErrorMessage(error) : description}
      subtitleColor={error ? 'danger' : undefined}
      isDisabled={isPending}
      onPress={() => mutate()}
    />
  );
}
