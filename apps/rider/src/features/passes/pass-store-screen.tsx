import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ProductList } from './product-list';
import { PurchaseSheet } from './purchase-sheet';
import { useHasUnresolvedPurchase, usePassProductsQuery } from './queries';

export function PassStoreScreen(): ReactElement {
  return (
    <Screen navigation="back" title="Passes">
      <PassStore />
    </Screen>
  );
}

function PassStore(): ReactElement {
  const { hasMobileMoney } = useFeatures();
  const productsQuery = usePassProductsQuery();
  const hasUnresolvedPurchase = useHasUnresolvedPurchase();
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);
  const products = productsQuery.data;
  const selectedProduct = products?.find((product) => product.id === selectedProductId);

  if (hasUnresolvedPurchase && !selectedProduct) {
    return (
      <EmptyState
        illustration="offline"
        title="Checking your purchase"
        message="Your wallet may have paid already. We’ll tell you as soon as we can reach Campus Ride."
      />
    );
  }
  if (!products) {
    return (
      <QueryFallback
        query={productsQuery}
        skeleton={<ListSkeleton accessibilityLabel="Loading passes" rowCount={4} />}
      />
    );
  }
  if (products.length === 0) {
    return (
      <EmptyState
        illustration="pass"
        title="No passes on sale"
        message="Your campus isn’t selling passes yet. Paying by wallet still saves on shared rides."
        action={hasMobileMoney ? { label: 'Top up', onPress: (): void => router.replace('/top-up') } : undefined}
      />
    );
  }

  return (
    <>
      <ConnectionBanner />
      <ProductList products={products} onSelect={setSelectedProductId} />
      {selectedProduct && (
        <PurchaseSheet
          product={selectedProduct}
          onError={() => void productsQuery.refetch()}
          onClose={() => setSelectedProductId(null)}
        />
      )}
    </>
  );
}
