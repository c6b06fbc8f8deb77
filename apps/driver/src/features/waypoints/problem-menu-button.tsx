import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { IconButton } from '@campus-ride/ui/components/icon-button';
import { ListRow } from '@campus-ride/ui/components/list-row';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProblemDialog } from './problem-dialog';
import type { RideProblem } from './queries';

export function ProblemMenuButton({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const [openDialog, setOpenDialog] = useState<'menu' | RideProblem | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="floating"
        accessibilityLabel="Problem with this trip"
        onPress={() => setOpenDialog('menu')}
      />
      {openDialog === 'menu' && (
        <ModalSheet title="What’s the problem?" onClose={closeDialog}>
          <View>
            {waypoint.kind === 'pickup' && (
              <ListRow
                hasChevron
                hasDivider
                icon={UserX}
                title={`I can’t pick up ${waypoint.passengerName}`}
                subtitle="Pass the ride to another driver"
                onPress={() => setOpenDialog('cancelPickup')}
              />
            )}
            <ListRow
              hasChevron
              icon={Wrench}
              title="My car has broken down"
              subtitle="End the trip early, at no charge"
              onPress={() => setOpenDialog('breakdown')}
            />
          </View>
        </ModalSheet>
      )}
      {openDialog !== null && openDialog !== 'menu' && (
        <ProblemDialog problem={openDialog} waypoint={waypoint} onClose={closeDialog} />
      )}
    </>
  );
}
