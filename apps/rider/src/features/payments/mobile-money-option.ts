import { MOBILE_MONEY_NAMES } from '@campus-ride/domain/wallet/mobile-money-network';
import Smartphone from 'lucide-react-native/icons/smartphone';

/** Props of the `ListRow` that presents mobile money as a way to pay. */
export const MOBILE_MONEY_OPTION = {
  icon: Smartphone,
  title: 'Mobile money',
  subtitle: Object.values(MOBILE_MONEY_NAMES).join(', '),
};
