import type { DeletionPreview } from '@campus-ride/domain/profile/schemas';
import { renderSignedIn } from '@campus-ride/test-support/native/render-signed-in';
import { screen } from '@testing-library/react-native';
import { DeleteAccountScreen } from './delete-account-screen';

const EMPTY_PREVIEW = {
  phone: '+233241234567',
  walletBalancePesewas: 0,
  refundPesewas: 0,
  passes: [],
  driverBalancePesewas: null,
};

function renderPreview(changes: Partial<DeletionPreview>) {
  const cachedQuery = { queryKey: ['wallet', 'deletionPreview'], data: { ...EMPTY_PREVIEW, ...changes } };
  return renderSignedIn(<DeleteAccountScreen />, { cachedQuery });
}

test('lists the unused passes', async () => {
  await renderPreview({
    passes: [
      { kind: 'bundle', ridesLeft: 3 },
      { kind: 'pass', dayCount: 7 },
    ],
  });

  expect(screen.getByText('You’ll lose 3 bundle rides and your 7-day pass')).toBeVisible();
});

test('promises a refund that is net of debts', async () => {
  await renderPreview({ walletBalancePesewas: 2000, refundPesewas: 1200 });

  expect(screen.getByText(/We’ll refund GH₵12 by mobile money/)).toBeVisible();
});

test('tells a driver that commission on cash is still owed', async () => {
  await renderPreview({ driverBalancePesewas: -80 });

  expect(screen.getByText('You owe the operator GH₵0.80')).toBeVisible();
});
