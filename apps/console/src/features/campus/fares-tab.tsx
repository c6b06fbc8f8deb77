import { FARE_KEYS, FARE_LABELS } from '@campus-ride/domain/campus-config/config-changes';
import type { CampusConfig } from '@campus-ride/domain/campus-config/schemas';
import type { FareBand } from '@campus-ride/domain/campuses/schemas';
import { Button, Group, SimpleGrid, Text, TextInput } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { CedisInput } from '../../components/cedis-input';
import { Section } from '../../components/section';
import { buildFareEdit, useFareForm, type FareForm, type ProductValues } from './fare-form';
import { IconButton } from './icon-button';
import { SaveBar } from './save-bar';

const BAND_TITLES = { short: 'Short trips', long: 'Long trips' };

const WORDING_BY_PRODUCT_KIND = {
  bundle: { title: 'Ride bundles', unit: 'rides' },
  pass: { title: 'Unlimited passes', unit: 'days' },
};

function BandFares({ form, band }: { form: FareForm; band: FareBand }): ReactElement {
  return (
    <Section
      title={BAND_TITLES[band]}
      description={`${band === 'short' ? 'Up to' : 'Over'} ${form.values.shortMaxKm} km by road`}
    >
      <SimpleGrid cols={2} verticalSpacing="sm">
        {FARE_KEYS.map((key) => (
          <CedisInput key={key} label={FARE_LABELS[key]} {...form.getInputProps(`${band}.${key}`)} />
        ))}
      </SimpleGrid>
    </Section>
  );
}

function ProductList({ form, kind }: { form: FareForm; kind: ProductValues['kind'] }): ReactElement {
  const { title, unit } = WORDING_BY_PRODUCT_KIND[kind];
  const addProduct = (): void =>
    form.insertListItem('products', { slug: randomId(`${kind}-`), kind, count: '', price: '' });

  return (
    <Section
      title={title}
      description="Riders keep what they have bought"
      actions={
        <Button variant="default" leftSection={<Plus size={16} />} onClick={addProduct}>
          Add {kind}
        </Button>
      }
    >
      {form.values.products.map(
        (product, index) =>
          product.kind === kind && (
            <Group
              key={product.slug}
              role="group"
              aria-label={`${product.count} ${unit}`}
              gap="xs"
              align="start"
              wrap="nowrap"
            >
              <TextInput
                aria-label={`Number of ${unit}`}
                inputMode="numeric"
                flex={1}
                rightSection={<Text c="dimmed">{unit}</Text>}
                rightSectionWidth={56}
                {...form.getInputProps(`products.${index}.count`)}
              />
              <CedisInput aria-label="Price" flex={1} {...form.getInputProps(`products.${index}.price`)} />
              <IconButton
                icon={Trash2}
                label={`Remove this ${kind}`}
                onClick={() => form.removeListItem('products', index)}
              />
            </Group>
          ),
      )}
    </Section>
  );
}

export function FaresTab({ config }: { config: CampusConfig }): ReactElement {
  const form = useFareForm(config);

  return (
    <>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <BandFares form={form} band="short" />
        <BandFares form={form} band="long" />
        <ProductList form={form} kind="bundle" />
        <ProductList form={form} kind="pass" />
        <Section title="What drivers earn" description="Commission also applies to pass seats">
          <TextInput label="Commission (%)" inputMode="decimal" {...form.getInputProps('commissionPercent')} />
          <SimpleGrid cols={2}>
            <CedisInput
              label="Pass seat, short trip"
              placeholder="Shared fare"
              {...form.getInputProps('short.passSeat')}
            />
            <CedisInput
              label="Pass seat, long trip"
              placeholder="Shared fare"
              {...form.getInputProps('long.passSeat')}
            />
          </SimpleGrid>
        </Section>
        <Section title="Rules" description="A seat is discounted when paid by wallet, or booked with notice">
          <SimpleGrid cols={{ base: 1, xs: 2 }} verticalSpacing="sm">
            <TextInput label="Longest short trip (km)" inputMode="decimal" {...form.getInputProps('shortMaxKm')} />
            <TextInput
              label="Notice for the discount (hours)"
              inputMode="decimal"
              {...form.getInputProps('advanceDiscountHours')}
            />
            <CedisInput label="Off-campus seat price" {...form.getInputProps('offCampusSeatPrice')} />
            <TextInput
              label="Fewest off-campus seats"
              inputMode="numeric"
              {...form.getInputProps('offCampusMinSeatCount')}
            />
            <TextInput label="Longest detour (minutes)" inputMode="decimal" {...form.getInputProps('maxDetourMin')} />
          </SimpleGrid>
        </Section>
      </SimpleGrid>
      <SaveBar config={config} form={form} buildEdit={buildFareEdit} />
    </>
  );
}
