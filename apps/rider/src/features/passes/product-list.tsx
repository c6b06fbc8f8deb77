import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { ASSUMED_RIDES_PER_DAY, calculatePassSaving } from '@campus-ride/domain/passes/calculate-pass-saving';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { PassProduct } from '@campus-ride/domain/passes/schemas';
import { Card } from '@campus-ride/ui/components/containers/card';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { Headline } from '@campus-ride/ui/components/text/headline';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnfinishedPaymentsQuery } from '../payments/queries';
import { UnfinishedPaymentRow } from '../payments/unfinished-payment-row';
import { ProductTicket } from './product-ticket';

const SECTIONS = [
  { kind: 'bundle', title: 'Ride bundles', detail: 'Never expire' },
  { kind: 'pass', title: 'Day passes', detail: 'Unlimited rides' },
];

interface ProductListProps {
  products: PassProduct[];
  onSelect: (productId: string) => void;
}

export function ProductList({ products, onSelect }: ProductListProps): ReactElement {
  const farePesewas = useCampus().fareTable.short.sharedSoloPesewas;
  const sections = SECTIONS.filter(({ kind }) => products.some((product) => product.kind === kind));

  return (
    <>
      <Headline
        variant="title"
        title="Ride more, pay less"
        subtitle="Covers your shared seat on any trip. Extra seats or your own car cost the difference."
      />
      {sections.map(({ kind, title, detail }) => (
        <View key={kind} style={styles.section}>
          <SectionHeader title={title} detail={detail} />
          {products
            .filter((product) => product.kind === kind)
            .map((product) => (
              <ProductCard
                key={product.id}
                product={product}
                farePesewas={farePesewas}
                onPress={() => onSelect(product.id)}
              />
            ))}
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {`Savings compare with short shared rides at ${formatCedis(farePesewas)}, and assume ${ASSUMED_RIDES_PER_DAY} rides a day on a day pass.`}
      </Text>
    </>
  );
}

interface ProductCardProps {
  product: PassProduct;
  farePesewas: number;
  onPress: () => void;
}

/** A product whose purchase is pending shows that payment instead, so that it is not bought twice. */
function ProductCard({ product, farePesewas, onPress }: ProductCardProps): ReactElement {
  const { isNarrow, isTextLarge } = useLayout();
  const { data: payments = [] } = useUnfinishedPaymentsQuery();
  const pendingPayment = payments.find(({ status, productId }) => status === 'pending' && productId === product.id);
  if (pendingPayment) {
    return (
      <Card style={styles.card}>
        <UnfinishedPaymentRow payment={pendingPayment} />
      </Card>
    );
  }

  const name = formatPassName(product);
  const unitPrice = formatUnitPrice(product);
  const price = formatCedis(product.pricePesewas);
  const savingPesewas = calculatePassSaving(product, farePesewas);
  const saving = savingPesewas > 0 ? `Save ${formatCedis(savingPesewas)}` : null;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={!isNarrow && <ProductTicket kind={product.kind} />}
        title={name}
        subtitle={unitPrice}
        trailing={
          <View style={[styles.price, isTextLarge && styles.stackedPrice]}>
            <Text variant="subheading">{price}</Text>
            {saving ? <Badge tone="primary" label={saving} /> : null}
          </View>
        }
        accessibilityLabel={[name, unitPrice, price, saving].filter(Boolean).join(', ')}
        onPress={onPress}
      />
    </Card>
  );
}

function formatUnitPrice(product: PassProduct): string {
  return product.kind === 'bundle'
    ? `${formatCedis(Math.round(product.pricePesewas / product.rideCount))} a ride`
    : `${formatCedis(Math.round(product.pricePesewas / product.dayCount))} a day`;
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  card: { paddingVertical: spacing.xxs, paddingLeft: spacing.md },
  price: { alignItems: 'flex-end', gap: spacing.xs },
  stackedPrice: { alignItems: 'flex-start' },
});
