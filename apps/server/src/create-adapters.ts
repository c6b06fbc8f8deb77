import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { Agent } from 'undici';
import { createAfricasTalkingSmsSender } from './adapters/africas-talking-sms-sender.ts';
import { createCoturnVoiceRelay } from './adapters/coturn-voice-relay.ts';
import { createExpoPushSender } from './adapters/expo-push-sender.ts';
import { createKannelSmsSender } from './adapters/kannel-sms-sender.ts';
import { createPaystackPaymentGateway } from './adapters/paystack-payment-gateway.ts';
import { createSmtpEmailSender } from './adapters/smtp-email-sender.ts';
import type { Adapters, Clock } from './context.ts';
import type { SmsSender } from './features/sms/sms-sender.ts';
import type { Settings } from './settings.ts';

const PUSH_TIMEOUT_MS = 10 * SECOND_MS;

function createSmsSender({ africasTalking, kannel, ...settings }: Settings): SmsSender {
  if (africasTalking) {
    return createAfricasTalkingSmsSender({
      baseUrl: africasTalking.AFRICAS_TALKING_URL,
      username: africasTalking.AFRICAS_TALKING_USERNAME,
      apiKey: africasTalking.AFRICAS_TALKING_API_KEY,
      senderId: settings.SMS_SENDER_ID,
      reportToken: africasTalking.AFRICAS_TALKING_REPORT_TOKEN,
    });
  }

  if (!kannel || !settings.SMS_SENDER_ID) throw new Error('settings configure no SMS provider');
  return createKannelSmsSender({
    sendSmsUrl: kannel.KANNEL_URL,
    username: kannel.KANNEL_USERNAME,
    password: kannel.KANNEL_PASSWORD,
    senderId: settings.SMS_SENDER_ID,
    reportOrigin: kannel.KANNEL_REPORT_URL ?? settings.PUBLIC_URL,
    reportSecret: settings.SERVER_SECRET,
  });
}

export function createAdapters(settings: Settings, clock: Clock): Adapters {
  const { PAYSTACK_URL: baseUrl, PAYSTACK_SECRET_KEY: secretKey, turn } = settings;
  return {
    emailSender: createSmtpEmailSender({ url: settings.SMTP_URL, from: settings.EMAIL_FROM }),
    smsSender: createSmsSender(settings),
    paymentGateway: secretKey ? createPaystackPaymentGateway({ baseUrl, secretKey, clock }) : null,
    voiceRelay: turn ? createCoturnVoiceRelay({ urls: turn.TURN_URLS, secret: turn.TURN_SECRET }) : null,
    pushSender: createExpoPushSender({
      accessToken: settings.EXPO_ACCESS_TOKEN,
      httpAgent: new Agent({ headersTimeout: PUSH_TIMEOUT_MS, bodyTimeout: PUSH_TIMEOUT_MS }),
    }),
  };
}
