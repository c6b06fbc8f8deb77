import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactElement } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { formatPayerName } from '../driver-state/format-payer-name';
import { useDriverState } from '../driver-state/use-driver-state';
import { useUnansweredCollections } from './unanswered-collections';

interface WithdrawnCashBannerProps {
  collection: CashCollection;
  /** Hides the banner, but leaves its open dialog. */
  isHidden: boolean;
}

/** A reconnection can show that a wallet paid, after the driver took the cash but before they confirmed it. */
export function WithdrawnCashBanners({ isHidden }: { isHidden: boolean }): ReactElement[] {
  const dueChargeIds = useDriverState().cashCollections.flatMap(({ cashChargeIds }) => cashChargeIds);
  const { collections } = useUnansweredCollections();

  return collections
    .filter(({ cashChargeIds }) => cashChargeIds.some((chargeId) => !dueChargeIds.includes(chargeId)))
    .map((collection) => (
      <WithdrawnCashBanner key={collection.bookingId} collection={collection} isHidden={isHidden} />
    ));
}

function WithdrawnCashBanner({ collection, isHidden }: WithdrawnCashBannerProps): ReactElement {
  const { actionQueue } = useDriverRuntime();
  const { markAnswered } = useUnansweredCollections();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { bookingId, cashChargeIds, cashDuePesewas } = collection;
  const title = `Did you take ${formatCedis(cashDuePesewas)} from ${formatPayerName(collection)}?`;

  function submitAnswer(isReceived: boolean): void {
    if (isReceived) actionQueue.enqueueAction({ type: 'confirmCash', bookingId, cashChargeIds });
    markAnswered(bookingId);
  }

  return (
    <>
      {!isHidden && (
        <Banner
          tone="warning"
          icon={Banknote}
          title={title}
          message="The cash due changed while you had no signal."
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <ModalSheet
          title={title}
          message="If you did, keep the cash. If a wallet paid too, we’ll pay it back."
          footer={
            <>
              <Button label="Yes, I took it" onPress={() => submitAnswer(true)} />
              <Button variant="secondary" label="No, I didn’t" onPress={() => submitAnswer(false)} />
            </>
          }
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
