import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Switch } from '@campus-ride/ui/components/inputs/switch';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useStoredValue } from '../runtime/use-stored-value';
import { SAVE_DATA_SETTING } from './save-data-setting';

export function SaveDataRow(): ReactElement {
  const [isSavingData, setIsSavingData] = useStoredValue(SAVE_DATA_SETTING);

  return (
    <ListRow
      icon={Gauge}
      title="Save data"
      subtitle="Show text instead of the map"
      trailing={<Switch accessibilityLabel="Save data" value={isSavingData} onValueChange={setIsSavingData} />}
    />
  );
}
