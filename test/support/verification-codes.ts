import type { TestApp } from './create-test-app.ts';

function getLastCode(messages: { to: string; text: string }[], recipient: string): string {
  const code = messages.findLast((message) => message.to === recipient)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`no code was sent to ${recipient}`);
  return code;
}

export function getLastEmailCode(app: TestApp, email: string) {
  return getLastCode(app.emailSender.messages, email);
}

export function getLastSmsCode(app: TestApp, phone: string) {
  return getLastCode(app.smsSender.messages, phone);
}

export function createIncorrectCode(code: string) {
  return code === '482913' ? '482914' : '482913';
}
