import type { SmsComposer } from '../device-types/device-services';

export function createSmsComposer(): SmsComposer {
  return {
    openComposer({ phone, text }): Promise<boolean> {
      window.open(`sms:${phone}?body=${encodeURIComponent(text)}`, '_self');
      return Promise.resolve(true);
    },
  };
}
