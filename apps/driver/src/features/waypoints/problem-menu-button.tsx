import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { ModalHost } from '@campus-ride/ui/layout/modal-host';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProblemDialog } from './problem-dialog';
import type { RideProblem } from './queries';

const MENU_TITLE = 'What’s the problem?';

export function ProblemMenuButton({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="floating"
        accessibilityLabel="Problem with this trip"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalHost accessibilityLabel={MENU_TITLE} onClose={closeMenu}>
          <ProblemMenu waypoint={waypoint} onClose={closeMenu} />
        </ModalHost>
      )}
    </>
  );
}

function ProblemMenu({ waypoint, onClose }: { waypoint: DriverWaypoint; onClose: () => void }): ReactElement {
  const [problem, setProblem] = useState<RideProblem | null>(null);

  if (problem !== null) return <ProblemDialog problem={problem} waypoint={waypoint} onClose={onClose} />;
  return (
    <ModalSheet title={MENU_TITLE} onClose={onClose}>
      <View>
        {waypoint.kind === 'pickup' && (
          <ListRow
            hasChevron
            hasDivider
            icon={UserX}
            title={`I can’t pick up ${waypoint.passengerName}`}
            subtitle="Pass the ride to another driver"
            onPress={() => setProblem('cancelPickup')}
          />
        )}
        <ListRow
          hasChevron
          icon={Wrench}
          title="My car has broken down"
          subtitle="End the trip early, at no charge"
          onPress={() => setProblem('breakdown')}
        />
      </View>
    </ModalSheet>
  );
}
