import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

interface ReportRiderRowProps {
  bookingId: string;
  passengerName?: string;
  /** Closes the sheet that holds the row, which would otherwise cover the form. */
  onOpen: () => void;
}

export function ReportRiderRow({ bookingId, passengerName = 'the rider', onOpen }: ReportRiderRowProps): ReactElement {
  function openForm(): void {
    onOpen();
    router.navigate(`/report-rider/${bookingId}`);
  }

  return (
    <ListRow
      hasChevron
      icon={Flag}
      title={`Report ${passengerName}`}
      subtitle="Only the campus operator sees it"
      onPress={openForm}
    />
  );
}
