import { Banner } from '@campus-ride/ui/components/states/banner';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { formatCashInstruction } from './format-cash-instruction';
import { useCashCollections } from './use-cash-collections';

export function PostponedCashBanners(): ReactElement[] {
  const { postponedCollections, setPostponed } = useCashCollections();

  return postponedCollections.map((collection) => (
    <Banner
      key={collection.bookingId}
      icon={Banknote}
      title={formatCashInstruction(collection)}
      onPress={() => setPostponed(collection.bookingId, false)}
    />
  ));
}
