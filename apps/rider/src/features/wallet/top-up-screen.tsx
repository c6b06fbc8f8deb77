import { useIsOnline } from '@campus-ride/client/connection/use-is-online';
import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { TextFieldDefinition } from '@campus-ride/client/forms/text-fields';
import { useTextForm } from '@campus-ride/client/forms/use-text-form';
import { formatCedis, PESEWAS_PER_CEDI } from '@campus-ride/domain/money/format-cedis';
import { parseCedis } from '@campus-ride/domain/money/parse-cedis';
import { MAX_TOP_UP_PESEWAS, MIN_TOP_UP_PESEWAS, topUpAmountSchema } from '@campus-ride/domain/payments/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { TextField } from '@campus-ride/ui/components/inputs/text-field';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Headline } from '@campus-ride/ui/components/text/headline';
import { Screen } from '@campus-ride/ui/layout/screen';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { MOBILE_MONEY_OPTION } from '../payments/mobile-money-option';
import { useCheckout } from '../payments/use-checkout';
import { useWalletQuery } from '../payments/wallet-queries';
import { AmountPresets } from './amount-presets';
import { suggestTopUpAmount } from './suggest-top-up-amount';

const RANGE_TEXT = `${formatCedis(MIN_TOP_UP_PESEWAS)} to ${formatCedis(MAX_TOP_UP_PESEWAS)}`;

const AMOUNT_FIELD: TextFieldDefinition = {
  schema: z.string().refine((text) => parseTopUpAmount(text) !== undefined),
  invalidMessage: `Enter an amount from ${RANGE_TEXT}.`,
  inputProps: {
    label: 'Amount',
    prefix: 'GH₵',
    isLarge: true,
    hint: `From ${RANGE_TEXT}`,
    inputMode: 'decimal',
    enterKeyHint: 'done',
    maxLength: 20,
    selectTextOnFocus: true,
  },
};

export function TopUpScreen(): ReactElement {
  return useFeatures().hasMobileMoney ? <TopUpForm /> : <Redirect href="/wallet" />;
}

function TopUpForm(): ReactElement {
  const { shortfallPesewas } = useLocalSearchParams<{ shortfallPesewas?: string }>();
  const suggestedPesewas = suggestTopUpAmount(Number(shortfallPesewas));
  const { inputProps, submitForm } = useTextForm(AMOUNT_FIELD, formatAmountInput(suggestedPesewas));
  const { data: wallet } = useWalletQuery();
  const checkout = useCheckout();
  const isOnline = useIsOnline();
  const amountPesewas = parseTopUpAmount(inputProps.value ?? '');

  function handleSubmit(): void {
    submitForm(() => {
      if (amountPesewas && !checkout.isStarting) checkout.startCheckout({ purpose: 'topUp', amountPesewas });
    });
  }

  const footer = (
    <>
      {checkout.error && <Banner tone="danger" title={getErrorMessage(checkout.error)} />}
      <TapGuard>
        <Button
          label={amountPesewas ? `Top up ${formatCedis(amountPesewas)}` : 'Top up'}
          isLoading={checkout.isStarting}
          disabledReason={isOnline ? null : 'You’re offline. Connect to top up.'}
          onPress={handleSubmit}
        />
      </TapGuard>
    </>
  );

  return (
    <Screen navigation="back" footer={footer}>
      <Headline
        variant="title"
        title="Top up your wallet"
        subtitle={wallet && `Your balance is ${formatCedis(wallet.balancePesewas)}.`}
      />
      <TextField {...inputProps} onSubmitEditing={handleSubmit} />
      <AmountPresets
        selectedPesewas={amountPesewas}
        onSelect={(preset) => inputProps.onChangeText?.(formatAmountInput(preset))}
      />
      <ListRow {...MOBILE_MONEY_OPTION} />
    </Screen>
  );
}

function parseTopUpAmount(text: string): number | undefined {
  return topUpAmountSchema.safeParse(parseCedis(text)).data;
}

function formatAmountInput(amountPesewas: number): string {
  return String(amountPesewas / PESEWAS_PER_CEDI);
}
