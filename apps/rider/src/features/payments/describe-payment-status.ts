import { formatPaymentSuccess } from '@campus-ride/domain/payments/format-payment-success';
import type { Payment } from '@campus-ride/domain/payments/schemas';
import type { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ComponentProps } from 'react';

interface StatusDescription extends Pick<ComponentProps<typeof IconCircle>, 'icon' | 'tone'> {
  title: string;
  message: string | null;
}

export function describePaymentStatus(payment: Payment): StatusDescription {
  const { status, amountPesewas, passTerms, declineReason, isAwaitingCode } = payment;
  if (isAwaitingCode) {
    const message = 'Your network needs a code to finish this payment. Enter it on the payment page.';
    return { icon: Smartphone, tone: 'warning', title: 'Enter your code', message };
  }

  switch (status) {
    case 'created':
      return {
        icon: Smartphone,
        tone: 'neutral',
        title: 'Finish your payment',
        message: 'Choose your network and number on the payment page. Nothing has been charged yet.',
      };
    case 'pending':
      return {
        icon: Clock,
        tone: 'warning',
        title: 'Payment pending',
        message:
          'Approve it on your phone. It will count as soon as your network confirms it, even if you close the app.',
      };
    case 'succeeded':
      return {
        icon: Check,
        tone: 'primary',
        title: 'Payment received',
        message: formatPaymentSuccess(amountPesewas, passTerms),
      };
    case 'declined':
      return { icon: CircleAlert, tone: 'danger', title: 'Payment declined', message: declineReason };
    case 'cancelled':
    case 'expired':
      return {
        icon: Clock,
        tone: 'neutral',
        title: status === 'cancelled' ? 'Payment cancelled' : 'This payment has expired',
        message: 'If you did approve it, it will still count when it reaches us.',
      };
  }
}
