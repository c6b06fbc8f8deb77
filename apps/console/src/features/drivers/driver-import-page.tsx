import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { MAX_DRIVERS_FILE_BYTES, previewDriverImportEndpoint } from '@campus-ride/domain/console/drivers';
import { Button, FileButton } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download, FileSpreadsheet, Upload } from 'lucide-react';
import { useRef, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/get-error-message';
import { requestApi } from '../../api/request-api';
import { EmptyState } from '../../components/empty-state';
import { ErrorAlert } from '../../components/error-alert';
import { Page } from '../../components/page';
import { Section } from '../../components/section';
import { useCampus } from '../../session/session-context';
import { ImportPreview, type PreviewedFile } from './import-preview';
import { readBase64 } from './read-base64';

const BYTES_PER_MEGABYTE = 1_000_000;
const TEMPLATE_URL = `data:text/csv,${encodeURIComponent('Name,Email,Phone,Vehicle,Colour,Plate,Seats,Licence expiry,Insurance expiry\n')}`;
const SIZE_MESSAGE = `Choose a CSV file of up to ${MAX_DRIVERS_FILE_BYTES / BYTES_PER_MEGABYTE} MB.`;

async function fetchPreview(campusId: string, selectedFile: File): Promise<PreviewedFile> {
  const { name: fileName, size } = selectedFile;
  if (size > MAX_DRIVERS_FILE_BYTES) throw new ApiError('PAYLOAD_TOO_LARGE', `the file has ${size} bytes`);
  const file = { fileName, contentBase64: await readBase64(selectedFile) };
  return { file, preview: await requestApi(previewDriverImportEndpoint, { params: { campusId }, body: file }) };
}

export function DriverImportPage(): ReactElement {
  const campus = useCampus();
  const resetInputRef = useRef<() => void>(null);
  const previewMutation = useMutation({ mutationFn: (file: File) => fetchPreview(campus.id, file) });
  const { data: previewedFile, error } = previewMutation;

  function handleFile(file: File | null): void {
    if (file) previewMutation.mutate(file);
    // Otherwise, choosing the same file again after fixing it fires no event.
    resetInputRef.current?.();
  }

  const actions = (
    <>
      <Button
        component="a"
        href={TEMPLATE_URL}
        download="drivers.csv"
        variant="default"
        leftSection={<Download size={16} />}
      >
        Template
      </Button>
      <FileButton accept=".csv,.tsv,.txt" resetRef={resetInputRef} onChange={handleFile}>
        {(props) => (
          <Button
            {...props}
            variant={previewedFile ? 'default' : 'filled'}
            loading={previewMutation.isPending}
            leftSection={<Upload size={16} />}
          >
            Choose a file
          </Button>
        )}
      </FileButton>
    </>
  );

  return (
    <Page
      title="Import drivers"
      subtitle={`Into ${campus.name}. A row with a driver’s email updates that driver.`}
      actions={actions}
    >
      {error && (
        <ErrorAlert message={hasErrorCode(error, 'PAYLOAD_TOO_LARGE') ? SIZE_MESSAGE : getErrorMessage(error)} />
      )}
      {previewedFile ? (
        <ImportPreview {...previewedFile} />
      ) : (
        <Section>
          <EmptyState
            icon={FileSpreadsheet}
            title="Save your spreadsheet as CSV UTF-8"
            message="It needs the columns Name, Email, Phone, Vehicle, Colour and Plate. Seats, Licence expiry and Insurance expiry are optional. You’ll see a preview first."
          />
        </Section>
      )}
    </Page>
  );
}
