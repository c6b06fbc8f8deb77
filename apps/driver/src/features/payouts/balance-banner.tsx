import { Banner } from '@campus-ride/ui/components/states/banner';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { describeBalance } from './describe-balance';
import { useBalanceQuery } from './queries';

/** The link from Earnings to the balance screen. */
export function BalanceBanner(): ReactElement {
  const balance = useBalanceQuery().data;
  const description = balance && describeBalance(balance.balancePesewas);

  return (
    <Banner
      tone={balance && balance.balancePesewas < 0 ? 'warning' : 'primary'}
      icon={Wallet}
      title={description ? `${description.label}: ${description.amount}` : 'Balance and payouts'}
      message={balance?.payoutNumber === null ? 'Add a number to get paid.' : null}
      onPress={() => router.navigate('/balance')}
    />
  );
}
