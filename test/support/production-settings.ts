/** The required settings, without an SMS provider. Every service is at a closed loopback port. */
export const BASE_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1:1/rides',
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'http://127.0.0.1:1',
  SERVER_SECRET: 'server-secret-of-at-least-32-characters',
  METRICS_TOKEN: 'metrics-token-of-at-least-32-characters',
  SMTP_URL: 'smtp://127.0.0.1:1',
  EMAIL_FROM: 'Campus Ride <codes@rides.example>',
};

/** Exactly the settings that release 1.0.0 required. */
export const PRODUCTION_SETTINGS = {
  ...BASE_SETTINGS,
  KANNEL_URL: 'http://127.0.0.1:1/cgi-bin/sendsms',
  KANNEL_USERNAME: 'rides',
  KANNEL_PASSWORD: 'password',
  SMS_SENDER_ID: 'CampusRide',
  PAYSTACK_URL: 'http://127.0.0.1:1',
  PAYSTACK_SECRET_KEY: 'sk_test_key',
  TURN_URLS: 'turn:127.0.0.1:1',
  TURN_SECRET: 'turn-secret-of-at-least-32-characters',
};
