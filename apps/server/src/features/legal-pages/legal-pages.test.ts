import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

const PAGE_PATHS = ['/privacy', '/terms', '/delete-account'];

async function fetchPageText(app: TestApp, path: string) {
  const { body } = await app.fastify.inject(path);
  return body.replaceAll(/<[^>]+>/g, ' ').replaceAll(/\s+/g, ' ');
}

test.for(PAGE_PATHS)('%s shows the operator’s contact without a session', async (path, { app }) => {
  app.context.config.operator = { name: '<Legon> & Co', phone: '+233207654321', email: 'help@legon.example' };

  expect(await fetchPageText(app, path)).toContain('Contact &lt;Legon&gt; &amp; Co 020 765 4321 help@legon.example');
});

test.for(PAGE_PATHS)('%s has a value for every placeholder', async (path, { app }) => {
  expect(await fetchPageText(app, path)).not.toMatch(/undefined|null|NaN/);
});

test.for(['The car’s route 30 days', 'SOS and incidents 365 days', 'Notifications 90 days', 'for about 1 hour after'])(
  'the privacy page states "%s"',
  async (expected, { app }) => {
    expect(await fetchPageText(app, '/privacy')).toContain(expected);
  },
);

test('the privacy page names the incidents that open without a report', async ({ app }) => {
  expect(await fetchPageText(app, '/privacy')).toContain(
    'a car off its route, a car out of contact, a dispute or cash confirmed late',
  );
});

test('the deletion page states how long a plate stays in riders’ notifications', async ({ app }) => {
  expect(await fetchPageText(app, '/delete-account')).toContain('notifications that riders already have, for 90 days');
});

test.for([
  ['Paystack', 'paymentGateway'],
  ['microphone', 'voiceRelay'],
])('the privacy page mentions %s only with a %s', async ([term, adapterName], { app }) => {
  expect(await fetchPageText(app, '/privacy')).toContain(term);

  app.context[adapterName] = null;

  expect(await fetchPageText(app, '/privacy')).not.toContain(term);
});
