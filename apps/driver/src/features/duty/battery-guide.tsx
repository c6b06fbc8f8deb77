import { useOpenSettings } from '@campus-ride/client/device/use-open-settings';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';

const HAS_FINISHED_GUIDE: StoredValue<boolean> = {
  key: 'hasFinishedBatteryGuide',
  schema: z.boolean(),
  defaultValue: false,
};

/** Guides a driver once to Android's battery setting. `isHidden` hides the banner, but leaves its open dialog. */
export function BatteryGuide({ isHidden }: { isHidden: boolean }): ReactElement | null {
  const openSettings = useOpenSettings();
  const [hasFinishedGuide, setHasFinishedGuide] = useStoredValue(HAS_FINISHED_GUIDE);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleSettingsPress(): void {
    setHasFinishedGuide(true);
    openSettings();
  }

  if (Platform.OS !== 'android' || hasFinishedGuide) return null;
  return (
    <>
      {!isHidden && (
        <Banner
          icon={BatteryWarning}
          title="Check your battery setting"
          message="Battery saving can stop your offers."
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <ModalSheet
          title="Keep getting offers"
          message="Your phone can close this app to save battery. In Settings, tap Battery, then choose Unrestricted or allow background activity."
          footer={
            <>
              <Button label="Open Settings" onPress={handleSettingsPress} />
              <Button variant="secondary" label="Don’t show again" onPress={() => setHasFinishedGuide(true)} />
            </>
          }
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
