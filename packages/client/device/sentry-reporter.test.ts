import { waitFor } from '@testing-library/react-native';
import type * as SentryReporterModule from './sentry-reporter';

test('sends a scrubbed report', async () => {
  // Sentry starts an interval when it loads. Loading it under the test's fake timers lets Jest exit.
  const { createSentryReporter } = jest.requireActual<typeof SentryReporterModule>('./sentry-reporter');
  const fetchMock = jest.fn<Promise<Response>, [string, { body: string }]>(() => Promise.resolve(new Response()));
  Object.assign(globalThis, { fetch: fetchMock });
  const reporter = createSentryReporter('http://key@127.0.0.1/1');

  reporter.reportError(new Error('SMS to +233241234567 failed'));

  await waitFor(() => expect(fetchMock.mock.lastCall?.[1].body).toContain('"value":"SMS to [number] failed"'));
});
