import * as SMS from 'expo-sms';
import type { SmsComposer } from '../device-types/device-services';

export function createSmsComposer(): SmsComposer {
  return {
    async openComposer({ phone, text }): Promise<boolean> {
      if (!(await SMS.isAvailableAsync())) return false;
      await SMS.sendSMSAsync(phone, text);
      return true;
    },
  };
}
