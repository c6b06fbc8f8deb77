import { scrubErrorEvent } from './scrub-error-event';

test.each([
  ['code 482913 failed', 'code [number] failed'],
  ['pickup code 4821', 'pickup code [number]'],
  ['sending to +233241234567', 'sending to [number]'],
  ['sending to 024 123 4567', 'sending to [number]'],
  ['at 5.6508,-0.1869', 'at [coordinate],[coordinate]'],
  ['user ama@example.edu.gh', 'user [email]'],
  ['Bearer eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzdWIiOiIxIn0.c2ln-bmF0_dXJl', 'Bearer [token]'],
  ['GET /t/q3Zr8w_Lk2-Xv9NfB1aTgA', 'GET /t/[token]'],
  ["Cannot read property 'name' of undefined", "Cannot read property 'name' of undefined"],
])('reports the exception "%s" as "%s"', (message, expected) => {
  const event = scrubErrorEvent({ type: undefined, exception: { values: [{ value: message }] } });

  expect(event.exception?.values).toEqual([{ value: expected }]);
});

test('drops the fields that can hold user data', () => {
  const event = scrubErrorEvent({
    type: undefined,
    release: '1.0.0',
    request: { url: 'https://rides.example/options?lat=5.6508' },
    breadcrumbs: [{ message: '0241234567' }],
    extra: { code: '482913' },
    user: { ip_address: '192.0.2.1' },
  });

  expect(event).toEqual({ release: '1.0.0' });
});
