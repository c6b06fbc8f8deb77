import { expect, onTestFinished, test } from 'vitest';
import { startOutbox } from './outbox.ts';

async function startTestOutbox() {
  const outbox = await startOutbox(0);
  onTestFinished(() => outbox.close());
  return outbox;
}

test('listens on loopback only', async () => {
  const outbox = await startTestOutbox();

  expect(new URL(outbox.url).hostname).toBe('127.0.0.1');
});

test('shows a message as text', async () => {
  const outbox = await startTestOutbox();
  outbox.addMessage({ channel: 'SMS', to: '+233241234567', text: '<b>Ama</b> booked' });

  const response = await fetch(outbox.url);

  expect(await response.text()).toContain('&lt;b&gt;Ama&lt;/b&gt; booked');
});
